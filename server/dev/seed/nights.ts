import {getNightState, MINUTE_MS} from '@nightjar/domain';
import type {WriteContext} from '../../src/context';
import {inviteUsers} from '../../src/modules/invites/service';
import {
  getNight,
  listActiveNightIds,
} from '../../src/modules/memberships/queries';
import {
  getEveningTime,
  seedEqualBill,
  seedItemisedBill,
  seedNight,
  settleTransfers,
} from './builders';
import type {SeedCrew} from './crew';

export function hasLiveNight({db, userId, now}: WriteContext): boolean {
  return listActiveNightIds(db, userId).some(
    nightId => getNightState(getNight(db, nightId), now) === 'live',
  );
}

export function seedLiveNight({
  Maya,
  Theo,
  Priya,
  Jonas,
  Zara,
  Leo,
  Nina,
  Sam,
}: SeedCrew): void {
  const startsAt = Maya.now - (Maya.now % (15 * MINUTE_MS)) - 150 * MINUTE_MS;
  const nightId = seedNight(Maya, {
    title: 'Payday in Soho',
    startsAt,
    variant: 1,
    answers: {
      going: [Theo, Priya, Jonas, Zara],
      maybe: [Leo, Nina],
      cant: [Sam],
    },
  });
  seedEqualBill(Theo, nightId, 'Ronnie Scott’s', 6000);
  seedItemisedBill(Priya, nightId, {
    title: 'Pizza Pilgrims',
    tip: 930,
    items: [
      {name: 'Margherita', price: 1100, qty: 2, claimants: [Maya, Zara]},
      {name: 'Nduja pizza', price: 1400, qty: 2, claimants: [Theo, Jonas]},
      {name: 'Burrata', price: 900, qty: 1, claimants: [Maya, Priya]},
      {name: 'House red', price: 2700, qty: 1, claimants: [Maya, Theo, Priya]},
      {name: 'Tiramisu', price: 700, qty: 1, claimants: []},
    ],
  });
}

export function seedOtherNights({
  Maya,
  Theo,
  Priya,
  Jonas,
  Zara,
  Leo,
  Nina,
}: SeedCrew): void {
  const {now} = Maya;
  const pastNightId = seedNight(Theo, {
    title: 'South Bank wander',
    startsAt: getEveningTime(now, -5),
    variant: 13,
    answers: {going: [Maya, Priya, Jonas, Nina]},
  });
  seedEqualBill(Maya, pastNightId, 'Dinner', 16450);
  settleTransfers(Maya, pastNightId);

  seedNight(Zara, {
    title: 'Rooftop sundowner',
    startsAt: getEveningTime(now, 2),
    variant: 14,
    answers: {going: [Maya, Theo, Leo], maybe: [Priya]},
  });
  seedNight(Maya, {
    title: 'Ruin bar weekend',
    city: 'budapest',
    startsAt: getEveningTime(now, 16, 'budapest'),
    variant: 2,
    answers: {going: [Jonas, Priya], none: [Theo]},
  });
  const birthdayId = seedNight(Nina, {
    title: 'Thirty and thriving',
    startsAt: getEveningTime(now, 9),
    variant: 25,
    answers: {going: [Leo, Zara]},
  });
  inviteUsers(Nina, birthdayId, [Maya.userId, Theo.userId]);
}
