import {ENGLISH_KEYWORDS} from './english';
import {FRENCH_KEYWORDS} from './french';
import {GERMAN_KEYWORDS} from './german';
import {HUNGARIAN_KEYWORDS} from './hungarian';
import {ITALIAN_KEYWORDS} from './italian';
import {KEYWORD_TAGS, type KeywordTag} from './types';

export interface KeywordMatch {
  tags: Set<KeywordTag>;
  /** `exact`: only keywords. `partial`: other words too. `fuzzy`: only keywords, after one correction. */
  quality: 'exact' | 'partial' | 'fuzzy';
}

/** All tables apply at once, because receipts mix languages. */
const KEYWORD_TABLES = [
  ENGLISH_KEYWORDS,
  FRENCH_KEYWORDS,
  GERMAN_KEYWORDS,
  ITALIAN_KEYWORDS,
  HUNGARIAN_KEYWORDS,
];

const MAX_PHRASE_WORD_COUNT = 4;
const MIN_WORD_LENGTH = 3;
const MIN_FUZZY_LENGTH = 5;
const MAX_FUZZY_LENGTH = 20;
/** Beside unknown words, a shorter near match is more often a dish: "Summer roll" is not "Summe". */
const MIN_PARTIAL_FUZZY_LENGTH = 7;

const CONFUSABLE_CHARACTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  5: 's',
  8: 'b',
  l: 'i',
  m: 'n',
  q: 'g',
  v: 'u',
  w: 'u',
};

/** Splits `text` into words, without case, accents or the distinctions that OCR confuses. */
function foldWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .split(/[^a-z0158]+/)
    .filter(word => /[a-z]/.test(word))
    .map(word =>
      word
        .replace(/\d{2,}/g, '')
        .replace(
          /./g,
          character => CONFUSABLE_CHARACTERS[character] ?? character,
        ),
    );
}

/** Lists `word` with `?` replacing or inserted at each index. Words within one edit share a pattern. */
function listEditPatterns(word: string): string[] {
  return [...word, ''].flatMap((_, index) => [
    `${word.slice(0, index)}?${word.slice(index + 1)}`,
    `${word.slice(0, index)}?${word.slice(index)}`,
  ]);
}

const TAG_BY_KEYWORD = new Map(
  KEYWORD_TABLES.flatMap(table =>
    KEYWORD_TAGS.flatMap(tag =>
      table[tag].map(phrase => [foldWords(phrase).join(''), tag] as const),
    ),
  ),
);

const TAG_BY_EDIT_PATTERN = new Map(
  [...TAG_BY_KEYWORD]
    .filter(([keyword]) => keyword.length >= MIN_FUZZY_LENGTH)
    .flatMap(([keyword, tag]) =>
      listEditPatterns(keyword).map(pattern => [pattern, tag] as const),
    )
    // Of two keywords that share a pattern, the one listed first takes precedence.
    .reverse(),
);

/** Ignores spaces, so that "SUB TOTAL", "SUBTOTAL" and "SU BTOTAL" are one phrase. */
function findLongestPhrase(
  words: readonly string[],
  start: number,
): {tag: KeywordTag; wordCount: number} | null {
  const maxWordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - start);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const tag = TAG_BY_KEYWORD.get(
      words.slice(start, start + wordCount).join(''),
    );
    if (tag) {
      return {tag, wordCount};
    }
  }
  return null;
}

/** Returns the tags of two keywords that lost the space between them. */
function findCompoundTags(word: string): KeywordTag[] {
  for (
    let index = MIN_WORD_LENGTH;
    index <= word.length - MIN_WORD_LENGTH;
    index++
  ) {
    const firstTag = TAG_BY_KEYWORD.get(word.slice(0, index));
    const secondTag = TAG_BY_KEYWORD.get(word.slice(index));
    if (firstTag && secondTag) {
      return [firstTag, secondTag];
    }
  }
  return [];
}

function findFuzzyTag(word: string): KeywordTag | undefined {
  if (word.length > MAX_FUZZY_LENGTH) {
    return undefined;
  }
  return listEditPatterns(word)
    .map(pattern => TAG_BY_EDIT_PATTERN.get(pattern))
    .find(Boolean);
}

function joinSpacedLetters(text: string): string {
  return text.replace(/\b(?:[a-z]\s){3,}[a-z]\b/gi, letters =>
    letters.replace(/\s/g, ''),
  );
}

export function matchKeywords(label: string): KeywordMatch {
  const words = foldWords(joinSpacedLetters(label));
  const tags = new Set<KeywordTag>();
  const unknownWords: string[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    const phrase = findLongestPhrase(words, index);
    const wordTags = phrase ? [phrase.tag] : findCompoundTags(word);
    wordTags.forEach(tag => tags.add(tag));
    if (wordTags.length === 0 && word.length >= MIN_WORD_LENGTH) {
      unknownWords.push(word);
    }
    index += phrase?.wordCount ?? 1;
  }

  if (unknownWords.length === 0) {
    return {tags, quality: 'exact'};
  }
  const fuzzyTag =
    findFuzzyTag(words.join('')) ?? findFuzzyTag(unknownWords.join(''));
  if (fuzzyTag) {
    return {tags: tags.add(fuzzyTag), quality: 'fuzzy'};
  }
  unknownWords
    .filter(word => word.length >= MIN_PARTIAL_FUZZY_LENGTH)
    .flatMap(word => findFuzzyTag(word) ?? [])
    .forEach(tag => tags.add(tag));
  return {tags, quality: 'partial'};
}
