import type {Currency} from '@nightjar/domain';
import {hasDecimals} from './amounts';

export type Replacement = [pattern: RegExp, replacement: string];

const SYMBOL_REPLACEMENTS: Replacement[] = [
  [/[−–—﹣]/g, '-'],
  [/×/g, 'x'],
  [/￡/g, '£'],
  [/‚/g, ','],
  [/[〔（]/g, '('],
  [/[〕）]/g, ')'],
  // A misread "1 x".
  [/^[Il|](?= ?[xX]\s)/, '1'],
];

const FORINT_REPLACEMENTS: Replacement[] = [
  // A VAT code, such as "C00", at either end.
  [/^[A-E][0O][\dO]\s|^[A-E]00|(?<=[\s\d])[A-E][0Oo][\dOoD]$/, ''],
  [/\s$/, ''],
  // Misread group separators: "1:290", "Összesen: 1  290", "1  090".
  [/(\s\d{1,3})[:;'-](?=\d{3}(?: ?Ft)?$)/, '$1 '],
  [/(:\s\d{1,3}(?=\t\d{3}\b)|\d(?=\t0\d\d\b))\t/, '$1 '],
];

const DECIMAL_REPLACEMENTS: Replacement[] = [
  // Misread separators: "4;50", "4.,50".
  [/(\d)(?: ?; ?|[.,]{2}|·)(?=\d\d(?!\d))/g, '$1.'],
  // Whole prices: "14,-", "£14", "14 €".
  [/(\d)[.,]-{1,2}(?=\s|$)/g, '$1.00'],
  [/[£$€] ?\d{1,2}$|(?<![\d.,])\s\d{1,2}(?= ?€$)/, '$&.00'],
  // Thousands grouped by a space: "1 250,00".
  [/([\t£$€:] ?\d{1,2}) (?=\d{3}[.,]\d\d)/g, '$1'],
  // In the price column, a trailing l is a tax code and not litres.
  [/(\t\S*\d[.,]\d\d) [lL]$/, '$1'],
];

const MISREAD_DOLLAR_PATTERN = /\bS(?=\d+\.\d\d)/g;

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

export function applyReplacements(
  text: string,
  replacements: readonly Replacement[],
): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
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

/** Rewrites a row so that its amounts have the form that `findAmounts` expects. */
export function normalizeText(text: string, currency: Currency): string {
  const unified = applyReplacements(
    currency === 'USD' ? text.replace(MISREAD_DOLLAR_PATTERN, '$$') : text,
    SYMBOL_REPLACEMENTS,
  );
  return hasDecimals(currency)
    ? applyReplacements(
        unified.replace(DECIMAL_LOOKALIKE_PATTERN, restoreDigits),
        DECIMAL_REPLACEMENTS,
      )
    : separateUnitPrice(
        applyReplacements(unified, FORINT_REPLACEMENTS).replace(
          WHOLE_LOOKALIKE_PATTERN,
          restoreDigits,
        ),
      );
}
