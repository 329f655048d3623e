import {buildNight} from '../../test/fixtures';
import {buildCalendarFile} from './calendar';

it('writes the start in UTC', () => {
  expect(buildCalendarFile(buildNight(), 'Payday')).toContain(
    'DTSTART:20270128T200000Z',
  );
});

it('escapes the title', () => {
  expect(buildCalendarFile(buildNight(), 'Pie; mash\nEND:VEVENT')).toContain(
    'SUMMARY:Pie\\; mash\\nEND:VEVENT',
  );
});
