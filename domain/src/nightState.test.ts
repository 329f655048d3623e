import {getNightState} from '.';

const NIGHT = {
  startsAt: Date.parse('2027-10-30T18:00Z'),
  startedAt: null,
  endedAt: null,
  cancelledAt: null,
};

it.each([
  ['planning', '2027-10-30T17:59Z'],
  ['live', '2027-10-30T18:00Z'],
  ['live', '2027-10-31T05:59Z'],
  ['ended', '2027-10-31T06:00Z'],
])('is %s at %s by the clock', (expectedState, now) => {
  expect(getNightState(NIGHT, Date.parse(now))).toBe(expectedState);
});

it.each([
  ['live', 'startedAt'],
  ['ended', 'endedAt'],
  ['cancelled', 'cancelledAt'],
])('is %s before startsAt when %s is set', (expectedState, field) => {
  const now = Date.parse('2027-10-30T17:00Z');

  expect(getNightState({...NIGHT, [field]: now}, now)).toBe(expectedState);
});
