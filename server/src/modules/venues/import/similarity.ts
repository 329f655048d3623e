import {getAbbreviatedWords, getNameKey} from '../names';
import type {VenueFields} from '../schemas';

type NamedAddress = Pick<VenueFields, 'name' | 'address'>;

const ARTICLE_PATTERN = /^(l[ae]s?|il|d[aeiu]|de[lrs]|die|das|a[ilu]|zu[mr])$/;
const VENUE_WORD_PATTERN =
  /^(bar|pub|irish|club|caff?e|restaurant|brasserie|bisz?trot?|wirtshaus|ristorante|trattoria|h?osteria|pizzeria|enoteca|gelateria|etterem|kavehaz|cukraszda|sorozo|vendeglo)$/;
/** Equates "Theatre" with "Theater", and "Nothin’" with "Nothing". */
const STEM_LENGTH = 5;

function getDistinctiveStems(name: string): string[] {
  return getAbbreviatedWords(name)
    .filter(
      word => !ARTICLE_PATTERN.test(word) && !VENUE_WORD_PATTERN.test(word),
    )
    .map(word => word.slice(0, STEM_LENGTH));
}

/** Numbers of up to three digits, which excludes postcodes. */
function getHouseNumbers(address: string): string[] {
  return address.match(/\b\d{1,3}(?=[a-z]?\b)/gi) ?? [];
}

function isSubset(items: string[], superset: string[]): boolean {
  return items.length > 0 && items.every(item => superset.includes(item));
}

/**
 * True when the names differ only in articles and words such as "bar". A name
 * that extends the other ("Ronnie Scott's Jazz Club") also needs the same
 * house number or, if one is unknown, the same first word.
 */
export function areVenuesSimilar(
  left: NamedAddress,
  right: NamedAddress,
): boolean {
  if (getNameKey(left.name) === getNameKey(right.name)) {
    return true;
  }
  const leftStems = getDistinctiveStems(left.name);
  const rightStems = getDistinctiveStems(right.name);
  if (!isSubset(leftStems, rightStems) && !isSubset(rightStems, leftStems)) {
    return false;
  }
  if (leftStems.length === rightStems.length) {
    return true;
  }
  const leftNumbers = getHouseNumbers(left.address);
  const rightNumbers = getHouseNumbers(right.address);
  return leftNumbers.length > 0 && rightNumbers.length > 0
    ? leftNumbers.some(number => rightNumbers.includes(number))
    : leftStems[0] === rightStems[0];
}
