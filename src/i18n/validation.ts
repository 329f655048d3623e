import {LIMITS, parseAmount, type Currency} from '@nightjar/domain';
import type {TFunction} from 'i18next';
import {formatAmountInput} from '../utils/formatMoney';

/** Each function returns the message for a field, or undefined when its text is valid. */
export function validateLength(
  t: TFunction,
  text: string,
  limit: number,
): string | undefined {
  return text.trim().length > limit
    ? t('validation.tooLong', {limit})
    : undefined;
}

export function validateName(
  t: TFunction,
  text: string,
  limit: number = LIMITS.displayNameLength,
): string | undefined {
  return text.trim() === ''
    ? t('validation.nameRequired')
    : validateLength(t, text, limit);
}

export function validateAmountLimit(
  t: TFunction,
  amount: number,
  currency: Currency,
): string | undefined {
  return amount > LIMITS.amount
    ? t('validation.amountTooLarge', {
        limit: formatAmountInput(LIMITS.amount, currency, t('formats.locale')),
      })
    : undefined;
}

export function validateAmount(
  t: TFunction,
  text: string,
  currency: Currency,
): string | undefined {
  const amount = parseAmount(text, currency);
  return amount === null
    ? t('validation.amount', {
        example: formatAmountInput(1250, currency, t('formats.locale')),
      })
    : validateAmountLimit(t, amount, currency);
}

export function validateOptionalAmount(
  t: TFunction,
  text: string,
  currency: Currency,
): string | undefined {
  return text.trim() === '' ? undefined : validateAmount(t, text, currency);
}
