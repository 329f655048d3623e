import {
  CITIES,
  computeSubtotal,
  MINUTE_MS,
  type CityId,
  type Rsvp,
} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import type {WriteContext} from '../../src/context';
import type {Created} from '../../src/http/schemas';
import {setClaim} from '../../src/modules/bills/claims';
import {newBillSchema} from '../../src/modules/bills/schemas';
import {createBill} from '../../src/modules/bills/service';
import {joinNight} from '../../src/modules/members/service';
import {getNight, listMembers} from '../../src/modules/memberships/queries';
import {sendTextMessage} from '../../src/modules/messages/service';
import {createNight} from '../../src/modules/nights/service';
import {recordPayment} from '../../src/modules/payments/service';
import {loadSettlement} from '../../src/modules/payments/settlement';
import {createRound} from '../../src/modules/stops/rounds';
import type {NewStop} from '../../src/modules/stops/schemas';
import {createStop} from '../../src/modules/stops/service';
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

export const EVENING_HOUR = 20;

/** `EVENING_HOUR` in `city`, `dayOffset` days from `now`. */
export function getEveningTime(
  now: number,
  dayOffset: number,
  city: CityId = 'london',
): number {
  const {timeZone} = CITIES[city];
  return dayjs
    .tz(
      `${dayjs(now).tz(timeZone).add(dayOffset, 'day').format('YYYY-MM-DD')} ${EVENING_HOUR}:00`,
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

/** The same user, acting `minutes` after the night's start. */
export function shiftTime(
  context: WriteContext,
  nightId: string,
  minutes: number,
): WriteContext {
  return {
    ...context,
    now: getNight(context.db, nightId).startsAt + minutes * MINUTE_MS,
  };
}

export function seedMessage(
  sender: WriteContext,
  nightId: string,
  minutes: number,
  body: string,
): Created {
  return sendTextMessage(shiftTime(sender, nightId, minutes), {
    id: randomUUID(),
    nightId,
    body,
  });
}

/** With `roundAmount`, the author also buys a round there. */
export function seedStop(
  author: WriteContext,
  nightId: string,
  minutes: number,
  stop: Omit<NewStop, 'id' | 'at'>,
  roundAmount?: number,
): void {
  const at = shiftTime(author, nightId, minutes).now;
  const {id} = createStop(author, nightId, {...stop, id: randomUUID(), at});
  if (roundAmount !== undefined) {
    createRound(author, id, {
      id: randomUUID(),
      buyerId: author.userId,
      amount: roundAmount,
      currency: 'GBP',
      drinks: 5,
      isOnBill: false,
      boughtAt: at,
    });
  }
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
