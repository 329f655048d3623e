import {getNightState, MINUTE_MS} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import type {WriteContext} from '../../src/context';
import {inviteUsers} from '../../src/modules/invites/service';
import {markHome, setLateMinutes} from '../../src/modules/members/whereabouts';
import {
  getNight,
  listActiveNightIds,
} from '../../src/modules/memberships/queries';
import {markAsRead} from '../../src/modules/messages/history';
import {setReaction} from '../../src/modules/messages/service';
import {
  getEveningTime,
  seedEqualBill,
  seedItemisedBill,
  seedMessage,
  seedNight,
  seedStop,
  settleTransfers,
  shiftTime,
} from './builders';
import type {SeedCrew} from './crew';
import type {SendSeedPhoto} from './photos';

export function hasLiveNight({db, userId, now}: WriteContext): boolean {
  return listActiveNightIds(db, userId).some(
    nightId => getNightState(getNight(db, nightId), now) === 'live',
  );
}

export function seedLiveNight(crew: SeedCrew, sendPhoto: SendSeedPhoto): void {
  const {Maya, Theo, Priya, Jonas, Zara, Leo, Nina, Sam} = crew;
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
  seedStop(
    Theo,
    nightId,
    0,
    {
      placeName: 'Ronnie Scott’s',
      venueType: 'club',
      address: '47 Frith Street',
      lat: 51.5134,
      lng: -0.1316,
      drinks: 1,
    },
    4250,
  );
  seedStop(
    Maya,
    nightId,
    105,
    {
      placeName: 'Pizza Pilgrims',
      venueType: 'restaurant',
      address: '11 Dean Street',
      lat: 51.515,
      lng: -0.1332,
      drinks: 2,
      foods: 1,
    },
    3400,
  );
  seedStop(Maya, nightId, 195, {
    placeName: 'The French House',
    venueType: 'pub',
    address: '49 Dean Street',
    lat: 51.5127,
    lng: -0.1318,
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
  seedLiveChat(crew, nightId, sendPhoto);
}

function seedLiveChat(
  {Maya, Theo, Priya, Jonas, Zara}: SeedCrew,
  nightId: string,
  sendPhoto: SendSeedPhoto,
): void {
  seedMessage(Theo, nightId, 88, 'Table’s booked for a quarter to 🍕');
  setLateMinutes(shiftTime(Jonas, nightId, 91), {
    id: randomUUID(),
    nightId,
    minutes: 15,
  });
  const {revision} = seedMessage(
    Maya,
    nightId,
    95,
    'We’ll order for you. Nduja?',
  );
  markAsRead(Maya, nightId, revision);
  const messageId = sendPhoto(shiftTime(Priya, nightId, 122), nightId, 'pizza');
  [Maya, Theo, Zara].forEach(member =>
    setReaction(member, {messageId, emoji: '😍', isActive: true}),
  );
  [Jonas, Theo].forEach(member =>
    setReaction(member, {messageId, emoji: '🍕', isActive: true}),
  );
  seedMessage(Zara, nightId, 141, 'French House next?');
  seedMessage(Zara, nightId, 142, 'It’s two minutes from here');
}

function seedLastWeekend(
  {Maya, Theo, Priya, Jonas, Nina}: SeedCrew,
  sendPhoto: SendSeedPhoto,
): void {
  const nightId = seedNight(Maya, {
    title: 'South Bank wander',
    startsAt: getEveningTime(Maya.now, -5),
    variant: 6,
    answers: {going: [Theo, Priya, Jonas, Nina]},
  });
  const getIds = (...members: WriteContext[]): string[] =>
    members.map(member => member.userId);
  seedStop(
    Theo,
    nightId,
    0,
    {
      placeName: 'The Anchor',
      venueType: 'pub',
      drinks: 1,
      attendeeIds: getIds(Maya, Theo, Priya, Nina),
    },
    2880,
  );
  seedStop(Maya, nightId, 75, {
    placeName: 'Borough tapas',
    drinks: 2,
    foods: 3,
  });
  seedStop(
    Maya,
    nightId,
    180,
    {placeName: 'Founder’s Arms', venueType: 'pub', drinks: 1},
    3400,
  );
  seedStop(Priya, nightId, 255, {
    placeName: 'Bar Italia',
    venueType: 'cafe',
    attendeeIds: getIds(Priya, Jonas),
  });
  seedEqualBill(Maya, nightId, 'Borough tapas', 16450);
  sendPhoto(shiftTime(Nina, nightId, 170), nightId, 'river');
  sendPhoto(shiftTime(Theo, nightId, 235), nightId, 'fireworks');
  [Nina, Theo, Maya, Priya, Jonas].forEach((member, index) =>
    markHome(shiftTime(member, nightId, 262 + index * 20), {
      id: randomUUID(),
      nightId,
    }),
  );
  settleTransfers(Maya, nightId);
  markAsRead(Maya, nightId, Number.MAX_SAFE_INTEGER);
}

export function seedOtherNights(
  crew: SeedCrew,
  sendPhoto: SendSeedPhoto,
): void {
  const {Maya, Theo, Priya, Jonas, Zara, Leo, Nina} = crew;
  const {now} = Maya;
  seedLastWeekend(crew, sendPhoto);
  const earlierNights = [
    {title: 'Quiz night', dayOffset: -13, variant: 17, total: 6300, drinks: 2},
    {
      title: 'Dumplings and karaoke',
      dayOffset: -19,
      variant: 26,
      total: 16350,
      drinks: 4,
    },
    {
      title: 'Leo’s leaving do',
      dayOffset: -26,
      variant: 9,
      total: 11400,
      drinks: 3,
    },
  ];
  for (const {title, dayOffset, variant, total, drinks} of earlierNights) {
    const nightId = seedNight(Leo, {
      title,
      variant,
      startsAt: getEveningTime(now, dayOffset),
      answers: {going: [Maya, Zara]},
    });
    seedStop(Leo, nightId, 0, {placeName: 'The usual spot', drinks});
    seedEqualBill(Leo, nightId, 'Dinner', total);
    settleTransfers(Leo, nightId);
  }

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
