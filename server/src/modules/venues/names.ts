import {normalizeSearchText} from '../../searchText';

const STOP_WORD_PATTERN = /^(the|and|et|und)$/;
const GENERIC_WORD_PATTERN =
  /^(l[ae]s?|il|d[aeiu]|del|des|al|au|zu[mr]|bar|pub|club|caff?e|restaurant|brasserie|ristorante|trattoria|h?osteria|pizzeria|etterem|kavehaz|sorozo|vendeglo)$/;

function getNameWords(name: string): string[] {
  return normalizeSearchText(name)
    .split(' ')
    .filter(word => !STOP_WORD_PATTERN.test(word));
}

/** Equal for "The Dog & Duck" and "Dog and Duck". */
export function getNameKey(name: string): string {
  return getNameWords(name).join('') || name;
}

function containsDistinctiveWords(name: string, shortName: string): boolean {
  const words = getNameWords(name);
  const distinctiveWords = getNameWords(shortName).filter(
    word => !GENERIC_WORD_PATTERN.test(word),
  );
  return (
    distinctiveWords.length > 0 &&
    distinctiveWords.every(word => words.includes(word))
  );
}

/** True for "Ronnie Scott's" and "Ronnie Scott's Jazz Club". */
export function areNamesSimilar(left: string, right: string): boolean {
  return (
    getNameKey(left) === getNameKey(right) ||
    containsDistinctiveWords(left, right) ||
    containsDistinctiveWords(right, left)
  );
}
