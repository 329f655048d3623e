import {DAY_MS, getRescheduledStopTime, HOUR_MS} from '.';

it.each([
  ['a bar moves by an hour', null, -HOUR_MS, '2027-01-28T19:00:00Z'],
  [
    'an event keeps its time within the day',
    'Hamlet',
    -HOUR_MS,
    '2027-01-28T20:00:00Z',
  ],
  ['an event follows to another day', 'Hamlet', DAY_MS, '2027-01-29T20:00:00Z'],
])(
  'when a night is rescheduled, %s',
  (_name, eventTitle, shiftMs, expected) => {
    const stop = {at: '2027-01-28T20:00:00Z', eventTitle};

    expect(getRescheduledStopTime(stop, shiftMs)).toBe(Date.parse(expected));
  },
);
