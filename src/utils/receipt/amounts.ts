import {CURRENCY_EXPONENTS, LIMITS, type Currency} from '@nightjar/domain';

export interface AmountMatch {
  /** In minor units; negative if printed with a minus sign. */
  value: number;
  textBefore: string;
  textAfter: string;
}

export const CURRENCY_MARKER =
  '(?:[£$€]|(?:euros?|eur|gbp|usd|huf|ft)(?![a-z]))';

const PREFIX = `(?:${CURRENCY_MARKER}\\s?)?((?<![\\w-])-)?(?:${CURRENCY_MARKER}\\s?)?`;
const NOT_A_MEASURE = '(?![.,/-]?\\d|: ?\\d| ?%| ?(?:[cdm]?l|ltr|kg|lb|oz)\\b)';
const SUFFIX = `${NOT_A_MEASURE}(-(?!-))?(?:\\s?${CURRENCY_MARKER})?`;

const DECIMAL_NUMBER =
  '(?<!\\d[.,]?)((?:[1-9]\\d{0,2}(?:[.,]\\d{3})+|\\d{1,7}) ?[.,]\\s?\\d\\d|(?<=[\\s£$€-])\\.\\d\\d)';
const WHOLE_NUMBER =
  '(?<![a-z\\d/#]|\\d[.,:-])([1-9]\\d{0,2}(?:(?: ?[.,] ?| )\\d{3})+|[1-9]\\d{1,6}|0)(?:[.,](?:00|-))?(?!g)';

const DECIMAL_AMOUNT_PATTERN = new RegExp(
  PREFIX + DECIMAL_NUMBER + SUFFIX,
  'gi',
);
const WHOLE_AMOUNT_PATTERN = new RegExp(PREFIX + WHOLE_NUMBER + SUFFIX, 'gi');

/** Excludes litres, as in `0,5l`. */
const DECIMAL_LOOKALIKE_PATTERN =
  /(?<![A-Za-zÀ-ž\d])[\dOoIlSBZ]{1,4}[.,][\dOoDIlSBZ]{2}(?<!(?:^| )[01O][.,].l)(?![A-Za-z\d])/g;
const WHOLE_LOOKALIKE_PATTERN =
  /(?<=\s)(?:[\dIl] )?[\dOIlS][\dOoIlSB]{2,}(?=\s?Ft|$)/g;
const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  I: '1',
  l: '1',
  Z: '2',
  S: '5',
  B: '8',
};

export function hasDecimals(currency: Currency): boolean {
  return CURRENCY_EXPONENTS[currency] > 0;
}

function restoreDigits(token: string): string {
  return /\d/.test(token)
    ? token.replace(/[a-z]/gi, letter => DIGIT_BY_LOOKALIKE[letter] ?? letter)
    : token;
}

/** In `2 Fröccs 450 900`, the quantity shows that the space is no group separator. */
function separateUnitPrice(text: string): string {
  const match = /^(.*\s)(\d{3}) (\d{3}(?: ?Ft)?)$/.exec(text);
  if (!match) {
    return text;
  }
  const [, label = '', unitPrice = '', rowTotal = ''] = match;
  const counts = [
    1,
    ...(label.match(/\d+/g) ?? []).map(Number).filter(Boolean),
  ];
  return counts.includes(parseInt(rowTotal, 10) / Number(unitPrice))
    ? `${label}${unitPrice}\t${rowTotal}`
    : text;
}

/** Unifies symbols, restores digits that were read as letters, and completes `14,-` and `£14`. */
export function normalizeNumbers(text: string, currency: Currency): string {
  const unified = text
    .replace(/[−–—﹣]/g, '-')
    .replace(/×/g, 'x')
    .replace(/￡/g, '£')
    .replace(/‚/g, ',')
    .replace(/[〔（]/g, '(')
    .replace(/[〕）]/g, ')')
    .replace(/^[Il|](?= ?[xX]\s)/, '1');
  if (!hasDecimals(currency)) {
    return separateUnitPrice(
      unified.replace(WHOLE_LOOKALIKE_PATTERN, restoreDigits),
    );
  }
  return unified
    .replace(DECIMAL_LOOKALIKE_PATTERN, restoreDigits)
    .replace(/(\d)(?: ?; ?|[.,]{2}|·)(?=\d\d(?!\d))/g, '$1.')
    .replace(/(\d)[.,]-{1,2}(?=\s|$)/g, '$1.00')
    .replace(/([\t£$€:] ?\d{1,2}) (?=\d{3}[.,]\d\d)/g, '$1')
    .replace(/[£$€] ?\d{1,2}$|(?<![\d.,])\s\d{1,2}(?= ?€$)/, '$&.00');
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
