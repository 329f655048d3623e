import type {PaymentHandles} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import type {TransactionContext, WriteContext} from '../../src/context';
import {findUserByEmail, insertUser} from '../../src/modules/users/queries';

export const SEED_NAMES = [
  'Maya',
  'Theo',
  'Priya',
  'Jonas',
  'Zara',
  'Leo',
  'Nina',
  'Sam',
] as const;
export type SeedName = (typeof SEED_NAMES)[number];

/** Each member's context, for calling services as that member. */
export type SeedCrew = Record<SeedName, WriteContext>;

const PAYMENT_HANDLES: Partial<Record<SeedName, PaymentHandles>> = {
  Priya: {monzo: 'nightjar-example-priya', paypal: 'nightjar-example-priya'},
  Theo: {revolut: 'nightjar-example-theo'},
};

export function getSeedEmail(name: SeedName): string {
  return `${name.toLowerCase()}@example.com`;
}

/** The app derives colours and artwork from an id's last four digits, so `variant` fixes a seeded record's look. */
export function generateSeedId(variant: number): string {
  return `${randomUUID().slice(0, -4)}${variant.toString(16).padStart(4, '0')}`;
}

export function seedCrew(context: TransactionContext): SeedCrew {
  const entries = SEED_NAMES.map((displayName, index) => {
    const email = getSeedEmail(displayName);
    const user =
      findUserByEmail(context.db, email) ??
      insertUser(context.db, {
        id: generateSeedId(index),
        email,
        displayName,
        birthDate: '1998-06-14',
        homeCity: 'london',
        paymentHandles: PAYMENT_HANDLES[displayName],
        createdAt: context.now,
      });
    return [displayName, {...context, userId: user.id}];
  });
  return Object.fromEntries(entries) as SeedCrew;
}
