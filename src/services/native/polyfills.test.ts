import {getRandomValues} from 'node:crypto';
import {buildCalendarFile} from '../../utils/calendar';

it('a calendar file is built where the engine has only getRandomValues', () => {
  Object.defineProperty(globalThis, 'crypto', {value: {getRandomValues}});
  require('./polyfills');
  const night = {
    id: 'night',
    revision: 1,
    startsAt: '2027-01-28T20:00:00Z',
    stops: [],
  };

  expect(buildCalendarFile(night, 'Payday')).toContain('SUMMARY:Payday');
});
