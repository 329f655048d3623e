import {
  CITIES,
  computeSubtotal,
  type CityId,
  type Rsvp,
} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import type {WriteContext} from '../../src/context';
import {setClaim} from '../../src/modules/bills/claims';
import {newBillSchema} from '../../src/modules/bills/schemas';
import {createBill} from '../../src/modules/bills/service';
import {joinNight} from '../../src/modules/members/service';
import {getNight, listMembers} from '../../src/modules/memberships/queries';
import {createNight} from '../../src/modules/nights/service';
import {recordPayment} from '../../src/modules/payments/service';
import {loadSettlement} from '../../src/modules/payments/settlement';
import {dayjs} from '../../src/time';
import {generateSeedId} from './crew';

interface NightOptions {
  title: string;
  startsAt: number;
  variant: number;
  city?: CityId;
  answers: Partial<Record<Rsvp, WriteContext[]>>;
}

interface SeedItem {
  name: string;
  price: number;
  qty: number;
  claimants: WriteContext[];
}

/** 20:00 in `city`, `dayOffset` days from `now`. */
export function getEveningTime(
  now: number,
  dayOffset: number,
  city: CityId = 'london',
): number {
  const {timeZone} = CITIES[city];
  return dayjs
    .tz(
      `${dayjs(now).tz(timeZone).add(dayOffset, 'day').format('YYYY-MM-DD')} 20:00`,
      timeZone,
    )
    .valueOf();
}

export function seedNight(
  host: WriteContext,
  {title, startsAt, variant, answers, city = 'london'}: NightOptions,
): string {
  const now = Math.min(host.now, dayjs(startsAt).subtract(3, 'hour').valueOf());
  const {id} = createNight(
    {...host, now},
    {id: generateSeedId(variant), window: 'custom', title, startsAt, city},
  );
  for (const rsvp of ['going', 'maybe', 'cant', 'none'] as const) {
    answers[rsvp]?.forEach(member => joinNight({...member, now}, id, rsvp));
  }
  return id;
}

export function seedEqualBill(
  payer: WriteContext,
  nightId: string,
  title: string,
  total: number,
): void {
  seedBill(payer, nightId, {title, total, mode: 'equal'});
}

export function seedItemisedBill(
  payer: WriteContext,
  nightId: string,
  {title, tip, items}: {title: string; tip: number; items: SeedItem[]},
): void {
  const itemsWithIds = items.map(item => ({...item, id: randomUUID()}));
  seedBill(payer, nightId, {
    title,
    tip,
    mode: 'itemised',
    items: itemsWithIds,
    total: computeSubtotal(items) + tip,
  });
  for (const {id, claimants} of itemsWithIds) {
    claimants.forEach(claimant =>
      setClaim(claimant, id, claimant.userId, true),
    );
  }
}

export function settleTransfers(context: WriteContext, nightId: string): void {
  for (const transfer of loadSettlement(
    context.db,
    nightId,
    listMembers(context.db, nightId),
  ).transfers) {
    recordPayment({...context, userId: transfer.senderId}, nightId, {
      ...transfer,
      id: randomUUID(),
      seenPaymentCount: 0,
    });
  }
}

function seedBill(payer: WriteContext, nightId: string, fields: object): void {
  const {currency} = CITIES[getNight(payer.db, nightId).city];
  createBill(
    payer,
    nightId,
    newBillSchema.parse({
      id: randomUUID(),
      payerId: payer.userId,
      currency,
      ...fields,
    }),
  );
}
