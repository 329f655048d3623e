import {buildCity} from '../../test/fixtures';
import {getSuggestedStart, isAllDay} from './events';

const PARIS = buildCity('paris');
const ALL_DAY_EVENT = {
  startsAt: '2027-01-29T23:00:00Z',
  endsAt: '2027-01-30T23:00:00Z',
};

it('treats an event from one local midnight to the next as all-day', () => {
  expect(isAllDay(ALL_DAY_EVENT, PARIS)).toBe(true);
});

it('does not treat a club night that starts at midnight as all-day', () => {
  expect(
    isAllDay({...ALL_DAY_EVENT, endsAt: '2027-01-30T05:00:00Z'}, PARIS),
  ).toBe(false);
});

it('suggests 18:00 local time for an all-day event', () => {
  expect(getSuggestedStart(ALL_DAY_EVENT, PARIS)).toBe(
    Date.parse('2027-01-30T17:00:00Z'),
  );
});
