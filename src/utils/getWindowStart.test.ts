import {buildCity} from '../../test/fixtures';
import {getWindowStart} from './getWindowStart';

it.each([
  ['now', 'london', '2027-01-28T18:04Z', '2027-01-28T18:04Z'],
  ['tonight', 'london', '2027-01-28T18:00Z', '2027-01-28T20:00Z'],
  ['tonight', 'london', '2027-01-28T21:30Z', '2027-01-28T21:30Z'],
  ['tonight', 'new-york', '2027-01-29T00:30Z', '2027-01-29T01:00Z'],
  ['tomorrow', 'london', '2027-03-27T12:00Z', '2027-03-28T19:00Z'],
  ['weekend', 'london', '2027-01-30T19:59Z', '2027-01-30T20:00Z'],
  ['weekend', 'london', '2027-01-30T20:00Z', '2027-02-06T20:00Z'],
  ['weekend', 'london', '2027-01-31T10:00Z', '2027-02-06T20:00Z'],
  ['weekend', 'budapest', '2027-10-27T12:00Z', '2027-10-30T18:00Z'],
])('resolves %s in %s at %s to %s', (window, cityId, now, expectedStart) => {
  expect(getWindowStart(window, buildCity(cityId), Date.parse(now))).toBe(
    Date.parse(expectedStart),
  );
});
