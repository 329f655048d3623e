/** Parses a coordinate as spreadsheets write it. Returns NaN for any other text. */
export function parseDegrees(text: string): number {
  const numberText = text
    .normalize('NFKC')
    .replace(',', '.')
    .replace(/^[−–]/, '-')
    .replace(/°$/, '');
  return /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(numberText)
    ? Number(numberText)
    : NaN;
}
