import {createI18n} from '.';
import {buildCity, buildNight, USER} from '../../test/fixtures';
import {buildReminders} from './notifications';

function getReminderTimes(night) {
  const reminders = buildReminders(
    createI18n('en'),
    night,
    buildCity(night.city),
    USER,
  );
  return Object.fromEntries(
    reminders.map(({id, time}) => [
      id.split(':').at(-1),
      new Date(time).toISOString(),
    ]),
  );
}

it('schedules the start, home and recap reminders in the city’s time', () => {
  expect(
    getReminderTimes(
      buildNight({city: 'berlin', startsAt: '2027-01-28T19:00:00.000Z'}),
    ),
  ).toEqual({
    start: '2027-01-28T18:00:00.000Z',
    home: '2027-01-29T01:00:00.000Z',
    recap: '2027-01-29T09:00:00.000Z',
  });
});

it('schedules nothing for a cancelled night', () => {
  expect(getReminderTimes(buildNight({state: 'cancelled'}))).toEqual({});
});

it('drops "Home safe?" once the user is home', () => {
  const night = buildNight();
  night.members[0].homeAt = '2027-01-28T23:00:00.000Z';

  expect(getReminderTimes(night)).not.toHaveProperty('home');
});
