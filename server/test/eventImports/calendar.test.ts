import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {formatInterval, readEvents} from '../support/eventFiles';

const WEEKLY_EVENT = 'DTSTART:20270319T200000 RRULE:FREQ=WEEKLY;COUNT=3';
const MOVED_OCCURRENCE =
  'RECURRENCE-ID:20270326T200000 DTSTART:20270327T180000';

/** Each argument is one event's space-separated properties. */
function buildCalendar(...events) {
  const lines = events.flatMap(properties => [
    'BEGIN:VEVENT',
    'UID:jazz@example.com',
    'SUMMARY:Jazz',
    ...properties.split(' '),
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR'].join(
    '\r\n',
  );
}

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'with TZ=%s',
  timeZone => {
    it.each([
      [
        'TZID',
        ['DTSTART;TZID=Europe/Paris:20270701T200000 DURATION:PT2H'],
        ['2027-07-01T18:00/2027-07-01T20:00'],
      ],
      ['a UTC time', ['DTSTART:20270701T200000Z'], ['2027-07-01T20:00']],
      ['a floating time', ['DTSTART:20270701T200000'], ['2027-07-01T19:00']],
      [
        'an all-day event',
        ['DTSTART;VALUE=DATE:20270701 DTEND;VALUE=DATE:20270703'],
        ['2027-06-30T23:00/2027-07-02T23:00'],
      ],
      [
        'RRULE across a clock change',
        [WEEKLY_EVENT],
        ['2027-03-19T20:00', '2027-03-26T20:00', '2027-04-02T19:00'],
      ],
      [
        'EXDATE',
        [`${WEEKLY_EVENT} EXDATE:20270319T200000,20270402T200000`],
        ['2027-03-26T20:00'],
      ],
      [
        'an all-day RRULE with EXDATE',
        [
          'DTSTART;VALUE=DATE:20270327 RRULE:FREQ=DAILY;UNTIL=20270329 EXDATE;VALUE=DATE:20270327',
        ],
        [
          '2027-03-28T00:00/2027-03-28T23:00',
          '2027-03-28T23:00/2027-03-29T23:00',
        ],
      ],
      [
        'a floating UNTIL',
        ['DTSTART:20270501T200000 RRULE:FREQ=DAILY;UNTIL=20270502T200000'],
        ['2027-05-01T19:00', '2027-05-02T19:00'],
      ],
      [
        'a moved occurrence',
        [WEEKLY_EVENT, MOVED_OCCURRENCE],
        ['2027-03-19T20:00', '2027-03-27T18:00', '2027-04-02T19:00'],
      ],
      [
        'occurrences without their series',
        [
          MOVED_OCCURRENCE,
          'RECURRENCE-ID:20270402T200000 DTSTART:20270402T200000',
        ],
        ['2027-03-27T18:00', '2027-04-02T19:00'],
      ],
    ])('reads %s', async (_name, calendarEvents, expectedIntervals) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const {events} = await readEvents(buildCalendar(...calendarEvents));
      expect(events.map(formatInterval)).toEqual(expectedIntervals);
    });
  },
);

it('expands an endless rule for 180 days', async () => {
  const {events} = await readEvents(
    buildCalendar('DTSTART:20200101T200000 RRULE:FREQ=DAILY'),
  );
  expect(events).toHaveLength(180);
});

it('keeps the id of a moved occurrence', async () => {
  const listIds = async calendar =>
    (await readEvents(calendar)).events.map(event => event.id);
  expect(await listIds(buildCalendar(MOVED_OCCURRENCE, WEEKLY_EVENT))).toEqual(
    await listIds(buildCalendar(WEEKLY_EVENT)),
  );
});

it.each([
  ['jazz@example.com', 1],
  ['7', 2],
])(
  'gives two files with the UID %s %i distinct ids',
  async (uid, expectedCount) => {
    const readId = async start => {
      const calendar = buildCalendar(`DTSTART:${start}`).replace(
        'jazz@example.com',
        uid,
      );
      return (await readEvents(calendar)).events[0].id;
    };
    const ids = [
      await readId('20270319T200000'),
      await readId('20270320T200000'),
    ];
    expect(new Set(ids).size).toBe(expectedCount);
  },
);

it('reads the venue from LOCATION and GEO', async () => {
  const {events} = await readEvents(
    buildCalendar(
      'DTSTART:20270319T200000 LOCATION:Cellar\\,Soho GEO:51.52;-0.12',
    ),
  );
  expect(events).toMatchObject([
    {venueName: 'Cellar', address: 'Soho', lat: 51.52, lng: -0.12},
  ]);
});

it.each([
  ['DTSTART:20270319T200000 STATUS:CANCELLED', 'cancelled'],
  ['DTSTART:tomorrow', 'DTSTART'],
  ['DTSTART;TZID=Nowhere:20270319T200000', 'TZID'],
  ['DTSTART:20270319T200000 RDATE:20270320T200000', 'RDATE'],
  ['DTSTART:20270319T200000 RRULE:FREQ=SECONDLY', 'RRULE'],
])('rejects %s', async (properties, expectedReason) => {
  const {rejections} = await readEvents(buildCalendar(properties));
  expect(rejections[0].reason).toContain(expectedReason);
});

it('rejects a truncated calendar', async () => {
  await expect(
    readEvents(buildCalendar(WEEKLY_EVENT).slice(0, -30)),
  ).rejects.toThrow('incomplete');
});
