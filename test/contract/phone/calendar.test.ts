// The calendar adapter, on events as the patched library sends them.

import library from 'react-native-calendar-events';
import { DAY, HOUR } from '../../../src/domain/time';
import { createPhoneCalendar } from '../../../src/services/calendar/phoneCalendar';

jest.mock('react-native-calendar-events', () => ({
  findCalendars: jest.fn(),
  fetchAllEvents: jest.fn(),
}));
const findCalendars = library.findCalendars as jest.Mock;
const fetchAllEvents = library.fetchAllEvents as jest.Mock;

const NINE = Date.UTC(2027, 0, 8, 9);
const iso = (instant: number) => new Date(instant).toISOString();

const WORK = { id: '3', title: 'Work', source: 'Exchange', color: '#1BADF8' };
const SHARED = {
  id: '41',
  calendar: WORK,
  title: 'Dentist',
  location: '2 Mill Lane',
  startDate: iso(NINE),
  endDate: iso(NINE + HOUR),
  allDay: false,
  declined: false,
  availability: 'busy',
  attendees: [],
  alarms: [],
};
const ANDROID = { ...SHARED, description: null };
const IOS = {
  ...SHARED,
  notes: '',
  url: '',
  timeZone: 'Europe/London',
  recurrence: '',
  recurrenceRule: { frequency: '', interval: '', occurrence: '', endDate: '' },
  occurrenceDate: iso(NINE),
  isDetached: false,
  cancelled: false,
};

const calendar = createPhoneCalendar();

function read(...events: object[]) {
  fetchAllEvents.mockResolvedValue(events);
  return calendar.events(['3'], NINE, NINE + DAY);
}

beforeEach(() => {
  jest.resetAllMocks();
  findCalendars.mockResolvedValue([
    WORK,
    { id: '4', title: null, source: null },
  ]);
});

describe.each([
  [
    'iOS',
    IOS,
    '',
    (at: number) => ({ startDate: iso(at), occurrenceDate: iso(at) }),
  ],
  ['Android', ANDROID, null, (at: number) => ({ startDate: iso(at) })],
])('an event from %s', (_system, event, noText, startingAt) => {
  it('is read into the shared shape', async () => {
    expect(await read(event)).toEqual([
      {
        id: '41',
        calendarId: '3',
        title: 'Dentist',
        location: '2 Mill Lane',
        coordinates: null,
        startsAt: NINE,
        endsAt: NINE + HOUR,
        allDay: false,
        cancelled: false,
        declined: false,
      },
    ]);
  });

  it('may be blank, all-day or declined', async () => {
    const flags = { allDay: true, declined: true };

    expect(
      await read({ ...event, ...flags, title: noText, location: noText })
    ).toMatchObject([{ ...flags, title: '', location: '' }]);
  });

  it('keeps its id when it is moved', async () => {
    expect(await read({ ...event, ...startingAt(NINE + HOUR) })).toMatchObject([
      { id: '41' },
    ]);
  });

  it('has an id for each repeat, in order of time', async () => {
    const daily = { ...event, recurrence: 'daily' };
    const found = await read({ ...daily, ...startingAt(NINE + DAY) }, daily);

    expect(found.map(({ id }) => id)).toEqual([
      `41@${NINE}`,
      `41@${NINE + DAY}`,
    ]);
  });
});

describe('on iOS', () => {
  it('follows a repeat that was moved by itself', async () => {
    const moved = { ...IOS, isDetached: true, startDate: iso(NINE + HOUR) };

    expect(await read(moved)).toMatchObject([
      { id: `41@${NINE}`, startsAt: NINE + HOUR },
    ]);
  });

  it('marks a cancelled event', async () => {
    expect(await read({ ...IOS, cancelled: true })).toMatchObject([
      { cancelled: true },
    ]);
  });

  it.each([
    [
      { latitude: 51.5, longitude: 0 },
      { lat: 51.5, lon: 0 },
    ],
    [{ latitude: 0, longitude: 0 }, null],
    [{ latitude: -180, longitude: -180 }, null],
    [undefined, null],
  ])('reads the coordinates %j as %j', async (coords, coordinates) => {
    const structuredLocation = { title: 'Surgery', radius: 0, coords };

    expect(await read({ ...IOS, structuredLocation })).toMatchObject([
      { coordinates },
    ]);
  });
});

it('lists calendars with their accounts', async () => {
  expect(await calendar.calendars()).toEqual([
    { id: '3', title: 'Work', account: 'Exchange' },
    { id: '4', title: '', account: '' },
  ]);
});

it('asks only for calendars that exist, with milliseconds in the dates', async () => {
  fetchAllEvents.mockResolvedValue([]);
  await calendar.events(['3', 'gone', ''], NINE, NINE + DAY);

  expect(fetchAllEvents).toHaveBeenCalledWith(
    '2027-01-08T09:00:00.000Z',
    '2027-01-09T09:00:00.000Z',
    ['3']
  );
});

it.each([[[]], [['gone']]])(
  'finds no events in the calendars %j',
  async ids => {
    fetchAllEvents.mockResolvedValue([IOS]);

    expect(await calendar.events(ids, NINE, NINE + DAY)).toEqual([]);
  }
);

it('rejects a failed or garbled read, so that it never looks like a deletion', async () => {
  await expect(read({ ...ANDROID, calendar: null })).rejects.toThrow();
  await expect(
    read({ ...ANDROID, startDate: '٢٠٢٧-٠١-٠٨T٠٩:٠٠:٠٠.٠٠٠Z' })
  ).rejects.toThrow();

  findCalendars.mockRejectedValue(new Error('unauthorized'));
  await expect(read(ANDROID)).rejects.toThrow('unauthorized');
});
