import {
  PAYMENT_PROVIDERS,
  type Money,
  type PaymentHandles,
  type PaymentProvider,
} from '@nightjar/domain';
import {formatAmountInput} from './formatMoney';
import {buildUrl} from './urls';

export const PAYMENT_PROVIDER_NAMES: Record<PaymentProvider, string> = {
  paypal: 'PayPal',
  monzo: 'Monzo',
  revolut: 'Revolut',
  venmo: 'Venmo',
};

export interface PaymentLink {
  providerName: string;
  url: string;
}

/** Reads a handle from `name`, `@name` or a pasted link such as `https://paypal.me/name/5`. */
export function extractPaymentHandle(text: string): string {
  const linkHandle = text.match(
    /\.(?:me|com)\/(?:u\/|paypalme\/)?([^/?#\s]+)/i,
  )?.[1];
  return (linkHandle ?? text.trim()).replace(/^@/, '');
}

/** The recipient's links that can take the currency of `money`. */
export function listPaymentLinks(
  handles: PaymentHandles,
  money: Money,
  note: string,
): PaymentLink[] {
  return PAYMENT_PROVIDERS.flatMap(provider => {
    const handle = handles[provider];
    const url = handle
      ? buildPaymentUrl(provider, encodeURIComponent(handle), money, note)
      : null;
    return url === null
      ? []
      : [{providerName: PAYMENT_PROVIDER_NAMES[provider], url}];
  });
}

function buildPaymentUrl(
  provider: PaymentProvider,
  handle: string,
  money: Money,
  note: string,
): string | null {
  const {currency} = money;
  const amount = formatAmountInput(money.amount, currency, 'en');
  switch (provider) {
    case 'paypal':
      return `https://paypal.me/${handle}/${amount}${currency}`;
    case 'monzo':
      return currency === 'GBP'
        ? buildUrl(`https://monzo.me/${handle}/${amount}`, {d: note})
        : null;
    case 'revolut':
      // The unit of Revolut's amount parameter is undocumented, and a wrong guess is a 100× error.
      return `https://revolut.me/${handle}`;
    case 'venmo':
      return currency === 'USD'
        ? buildUrl(`https://venmo.com/${handle}`, {txn: 'pay', amount, note})
        : null;
  }
}
