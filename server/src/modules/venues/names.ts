import {normalizeSearchText} from '../../searchText';

const STOP_WORDS = new Set(['the', 'and', 'et', 'und']);
const ABBREVIATIONS = new Map([
  ['company', 'co'],
  ['saint', 'st'],
  ['street', 'st'],
]);

/** The normalized words of `text`, without stop words unless it has no others. */
export function getSearchWords(text: string): string[] {
  const words = normalizeSearchText(text)
    .split(' ')
    .filter(word => word !== '');
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Repeats each word that follows an apostrophe, so that "argent" finds "Tour d’Argent". */
export function buildSearchText(name: string): string {
  const elidedWords = name.match(/(?<=\p{L}['’])\p{L}{2,}/gu) ?? [];
  return normalizeSearchText([name, ...elidedWords].join(' '));
}

export function getAbbreviatedWords(name: string): string[] {
  return getSearchWords(name).map(word => ABBREVIATIONS.get(word) ?? word);
}

/** Equal for "The Dog & Duck" and "Dog and Duck". */
export function getNameKey(name: string): string {
  return getAbbreviatedWords(name).join('') || name;
}
