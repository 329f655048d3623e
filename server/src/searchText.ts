/** Letters that Unicode normalization does not decompose. */
const LATIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
};

/** Lower-case words without accents or punctuation, so that "cafe de lodeon" matches "Café de l’Odéon". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßœæøł]/g, letter => LATIN_SPELLINGS[letter] ?? letter)
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
