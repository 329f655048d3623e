export const PAYMENT_PROVIDERS = [
  'paypal',
  'monzo',
  'revolut',
  'venmo',
] as const;
export type PaymentProvider = (typeof PAYMENT_PROVIDERS)[number];

export type PaymentHandles = Partial<Record<PaymentProvider, string>>;

/** A handle becomes one path segment of a payment link. */
export const PAYMENT_HANDLE_PATTERN = /^\w[\w.-]{0,49}$/;
