import type {Currency} from '@nightjar/domain';
import {
  CURRENCY_MARKER,
  findAmounts,
  findDamagedAmount,
  hasDecimals,
} from './amounts';
import {normalizeText} from './normalizeText';
import type {TextRow} from './rows';

/** Whether a number is the row's price. Arithmetic may overrule `likely` and `unlikely`. */
export type Confidence = 'certain' | 'likely' | 'unlikely';

export interface RowFields {
  /** The text without amounts and explicit quantity. */
  label: string;
  amount: number | null;
  confidence: Confidence;
  /** Set only by a multiplication sign or a unit, as in `2 x` and `2 db`. */
  quantity: number | null;
  unitPrice: number | null;
}

type AmountFields = Pick<RowFields, 'label' | 'amount' | 'confidence'>;

const COUNT = '([1-9]\\d{0,2})(?:[.,]0{1,3})?';
const PIECE_UNIT = '(?:db|adag|stk|pz)\\b\\.?';

/** Matches the text before a unit price: `2 x`, `(2 @`, `n.2 *`, `2,000 db`. */
const MULTIPLIER_PATTERN = new RegExp(
  `(?:^|[\\s(]|\\bn\\.)${COUNT}\\s?(?:(?:${PIECE_UNIT}\\s?)?[x*@àá]|${PIECE_UNIT}|(?:a|at|je)\\s)\\s?$`,
  'i',
);
const WEIGHT_PATTERN = /\d+[.,]? ?\d*\S?\s?(?:kg|lb)\s?[x*@]?\s?$/i;
const PER_UNIT_PATTERN = /^ ?(?:\/ ?[a-z]{1,4}|each|ea)\b/i;

const QUANTITY_PATTERNS = [
  new RegExp(`^\\W*${COUNT}\\s?(?:[x*](?=\\s|$)|${PIECE_UNIT})`, 'i'),
  new RegExp(`^${COUNT} ?x(?=[A-Z])`),
  new RegExp(`\\s\\(?${COUNT} ?(?:x|${PIECE_UNIT})\\)?\\s*$`, 'i'),
  new RegExp(`\\s\\(?x ?${COUNT}\\)?\\s*$`, 'i'),
];

const CURRENCY_MARKER_PATTERN = new RegExp(CURRENCY_MARKER, 'gi');
const WORD_PATTERN = /[a-zÀ-ž]{4}|[a-zÀ-ž]{2}.*\s.*[a-zÀ-ž]{3}/i;

/** `0,33` and `0,51` (a misread `0,5l`) are usually glass sizes. */
const VOLUME_ENDING_PATTERN = /[a-zÀ-ž.] 0[.,](?:[1-5][01]|25|33|75)\W*$/i;

export function hasName(label: string): boolean {
  return /[a-zÀ-ž][.&/']?[a-zÀ-ž]/i.test(label);
}

/** Removes `2 x 6.50` or `0,5 kg x 699 Ft/kg` from `text`. */
function extractMultiplication(
  text: string,
  currency: Currency,
): Pick<RowFields, 'label' | 'quantity' | 'unitPrice'> | null {
  for (const {value, textBefore, textAfter} of findAmounts(text, currency)) {
    const isRate = PER_UNIT_PATTERN.test(textAfter);
    const match =
      MULTIPLIER_PATTERN.exec(textBefore) ??
      (isRate ? WEIGHT_PATTERN.exec(textBefore) : null);
    if (match) {
      return {
        label:
          textBefore.slice(0, match.index) +
          textAfter.replace(PER_UNIT_PATTERN, '').replace(/^ ?\)/, ''),
        quantity: match[1] ? Number(match[1]) : null,
        unitPrice: match[1] ? value : null,
      };
    }
  }
  return null;
}

function extractAmount(
  {text, endsBeforePriceColumn}: TextRow,
  currency: Currency,
): AmountFields {
  const last = findAmounts(text, currency).pop();
  const damaged =
    hasDecimals(currency) && !endsBeforePriceColumn
      ? findDamagedAmount(text)
      : null;
  const isFollowedByPrice =
    last &&
    damaged &&
    (damaged.hasSeparator || VOLUME_ENDING_PATTERN.test(damaged.textBefore)) &&
    findDamagedAmount(last.textAfter);
  if (
    last &&
    !isFollowedByPrice &&
    !WORD_PATTERN.test(last.textAfter.replace(CURRENCY_MARKER_PATTERN, ''))
  ) {
    const fields = {label: last.textBefore, amount: last.value};
    const isParenthesised =
      /\( ?$/.test(last.textBefore) && /^ ?\)/.test(last.textAfter);
    const resemblesOtherNumber =
      !hasDecimals(currency) || VOLUME_ENDING_PATTERN.test(text);
    if (
      isParenthesised ||
      PER_UNIT_PATTERN.test(last.textAfter) ||
      (endsBeforePriceColumn && resemblesOtherNumber)
    ) {
      return {...fields, confidence: 'unlikely'};
    }
    return {
      ...fields,
      confidence: endsBeforePriceColumn ? 'likely' : 'certain',
    };
  }

  if (damaged) {
    return {
      label: damaged.textBefore,
      amount: damaged.value,
      confidence: damaged.hasSeparator ? 'likely' : 'unlikely',
    };
  }
  return {
    label: text,
    amount: last && hasDecimals(currency) ? last.value : null,
    confidence: 'unlikely',
  };
}

/** Removes a unit price column from the end of `label`, keeping a quantity column that follows it. */
function extractUnitPrice(
  {label, amount}: AmountFields,
  currency: Currency,
): Pick<RowFields, 'label' | 'unitPrice'> {
  const last = findAmounts(label, currency).pop();
  if (
    amount === null ||
    !last ||
    hasName(last.textAfter) ||
    VOLUME_ENDING_PATTERN.test(label) ||
    (!hasDecimals(currency) && amount % last.value !== 0)
  ) {
    return {label, unitPrice: null};
  }
  return {
    label:
      last.textBefore.replace(/(?:\s[aàá]|\t[a-z]|[@(])?\s*$/i, '') +
      last.textAfter.replace(/[^\dx\s]/g, ''),
    unitPrice: last.value,
  };
}

function extractQuantity(label: string): Pick<RowFields, 'label' | 'quantity'> {
  const match = QUANTITY_PATTERNS.map(pattern => pattern.exec(label)).find(
    Boolean,
  );
  return match
    ? {label: label.replace(match[0], ''), quantity: Number(match[1])}
    : {label, quantity: null};
}

export function parseRowFields(row: TextRow, currency: Currency): RowFields {
  const text = normalizeText(row.text, currency);
  const multiplication = extractMultiplication(text, currency);
  const amountFields = extractAmount(
    {...row, text: multiplication?.label ?? text},
    currency,
  );
  const {label: description, unitPrice} = extractUnitPrice(
    amountFields,
    currency,
  );
  const {label, quantity} = extractQuantity(description);
  return {
    ...amountFields,
    label: label.trim(),
    quantity: quantity ?? multiplication?.quantity ?? null,
    unitPrice: multiplication?.unitPrice ?? unitPrice,
  };
}
