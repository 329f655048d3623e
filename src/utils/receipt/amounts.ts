import {CURRENCY_EXPONENTS, LIMITS, type Currency} from '@nightjar/domain';

export interface AmountMatch {
  /** In minor units; negative if printed with a minus sign. */
  value: number;
  textBefore: string;
  textAfter: string;
}

export const CURRENCY_MARKER =
  '(?:[£$€]|(?:euros?|eur|gbp|usd|huf|ft)(?![a-z]))';

// PREFIX and SUFFIX each capture a minus sign; a hyphenated word or a leader has none.
const PREFIX = `(?:${CURRENCY_MARKER}\\s?)?((?<![\\w-])-)?(?:${CURRENCY_MARKER}\\s?)?`;
/** Rejects dates, times, percentages, volumes and weights. */
const NOT_A_MEASURE = '(?![.,/-]?\\d|: ?\\d| ?%| ?(?:[cdm]?l|ltr|kg|lb|oz)\\b)';
const SUFFIX = `${NOT_A_MEASURE}(-(?!-))?(?:\\s?${CURRENCY_MARKER})?`;

/** `1,250.00`, `17, 50`, `.99` */
const DECIMAL_NUMBER =
  '(?<!\\d[.,]?)((?:[1-9]\\d{0,2}(?:[.,]\\d{3})+|\\d{1,7}) ?[.,]\\s?\\d\\d|(?<=[\\s£$€-])\\.\\d\\d)';
/** `1 290`, `1.290,00`, `990,-` */
const WHOLE_NUMBER =
  '(?<![a-z\\d/#]|\\d[.,:-])([1-9]\\d{0,2}(?:(?: ?[.,] ?| )\\d{3})+|[1-9]\\d{1,6}|0)(?:[.,](?:00|-))?(?!g)';

const DECIMAL_AMOUNT_PATTERN = new RegExp(
  PREFIX + DECIMAL_NUMBER + SUFFIX,
  'gi',
);
const WHOLE_AMOUNT_PATTERN = new RegExp(PREFIX + WHOLE_NUMBER + SUFFIX, 'gi');

export function hasDecimals(currency: Currency): boolean {
  return CURRENCY_EXPONENTS[currency] > 0;
}

export function findAmounts(text: string, currency: Currency): AmountMatch[] {
  const pattern = hasDecimals(currency)
    ? DECIMAL_AMOUNT_PATTERN
    : WHOLE_AMOUNT_PATTERN;
  return [...text.matchAll(pattern)]
    .map(match => {
      const [matchedText, leadingMinus, number = '', trailingMinus] = match;
      const magnitude = Number(number.replace(/\D/g, ''));
      return {
        value: leadingMinus || trailingMinus ? -magnitude : magnitude,
        textBefore: text.slice(0, match.index),
        textAfter: text.slice(match.index + matchedText.length),
      };
    })
    .filter(({value}) => Math.abs(value) <= LIMITS.amount);
}

/** Matches a decimal price that ends `text` with a digit lost or added (`5.9`, `9,201`) or no separator (`450`). */
export function findDamagedAmount(
  text: string,
): (AmountMatch & {hasSeparator: boolean}) | null {
  const match =
    /(?:^|\s)[£$€]? ?([1-9]\d{0,2})(?:[.,](\d{1,3})|[ :-]?(\d\d))(?: ?[A-E€])?$|[£$€] ?(\d{1,3})[.,](\d)\S?$/.exec(
      text,
    );
  const hasSeparator = /[.,]/.test(match?.[0] ?? '');
  // Without a separator, only a column or a currency symbol distinguishes a price from a house number.
  if (!match || (!hasSeparator && /^ [^£$€]*$/.test(match[0]))) {
    return null;
  }
  const [units, fraction = ''] = match.slice(1).filter(Boolean);
  return {
    value: Number(units + fraction.padEnd(2, '0').slice(0, 2)),
    textBefore: text.slice(0, match.index),
    textAfter: '',
    hasSeparator,
  };
}
