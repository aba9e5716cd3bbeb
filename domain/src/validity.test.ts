import { assert, constantFrom, integer, oneof, property, record } from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { addDays, HOUR_MS, swedishDay } from './swedish-time.ts';
import { daysCovered, isClosed, licenseState, permitPeriod, startDateRange } from './validity.ts';

const noLength = { durationHours: null, durationDays: null, season: null };
const hours = (durationHours) => ({ ...noLength, kind: 'hours', durationHours });
const days = (durationDays) => ({ ...noLength, kind: 'days', durationDays });
const season = (from, to) => ({ ...noLength, kind: 'season', season: { from, to } });

const stockholm = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Stockholm',
  dateStyle: 'short',
  timeStyle: 'short',
});
const onClocks = (period) =>
  period && [period.validFrom, period.validTo].map((iso) => stockholm.format(new Date(iso)));

/** Mostly within a day of a clock change, New Year or a leap day. */
const paidAt = oneof(
  integer({ min: Date.parse('2027-01-01') / 1000, max: Date.parse('2031-01-01') / 1000 }),
  ...['2027-03-28', '2027-10-31', '2028-01-01', '2028-02-29'].map((day) =>
    integer({ min: -86_400, max: 86_400 }).map((offset) => Date.parse(day) / 1000 + offset),
  ),
).map((seconds) => new Date(seconds * 1000));

const purchase = record({
  paidAt,
  daysAhead: oneof(constantFrom(0, 1), integer({ min: 0, max: 365 })),
}).map(({ paidAt, daysAhead }) => ({
  paidAt,
  startDate: addDays(swedishDay(paidAt), daysAhead),
}));

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Europe/Stockholm', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a machine in %s',
  (zone) => {
    test('hours are elapsed hours, from the payment today or else from midnight', () => {
      vi.stubEnv('TZ', zone);
      return assert(
        property(purchase, integer({ min: 24, max: 8760 }), ({ paidAt, startDate }, length) => {
          const period = permitPeriod(hours(length), { startDate }, paidAt);
          expect(Date.parse(period.validTo) - Date.parse(period.validFrom)).toBe(length * HOUR_MS);
          const isToday = startDate === swedishDay(paidAt);
          expect(onClocks(period)[0]).toBe(
            isToday ? stockholm.format(paidAt) : `${startDate} 00:00`,
          );
        }),
      );
    });

    test('calendar days end at midnight and touch that many days', () => {
      vi.stubEnv('TZ', zone);
      return assert(
        property(purchase, integer({ min: 1, max: 30 }), ({ paidAt, startDate }, length) => {
          const period = permitPeriod(days(length), { startDate }, paidAt);
          expect(onClocks(period)[1]).toBe(`${addDays(startDate, length)} 00:00`);
          expect(daysCovered(period)).toHaveLength(length);
        }),
      );
    });
  },
);

test('a season starts no sooner than the payment and covers only its own days', () => {
  const dayOfYear = oneof(
    constantFrom('01-01', '02-28', '02-29', '03-01', '12-31'),
    integer({ min: 0, max: 365 }).map((day) => addDays('2028-01-01', day).slice(5)),
  );
  return assert(
    property(purchase, dayOfYear, dayOfYear, ({ paidAt, startDate }, from, to) => {
      const period = permitPeriod(season(from, to), { startDate }, paidAt);
      // A season of only 29 February has no days in three years out of four.
      if (from === '02-29' && to === '02-29') return;
      expect(Date.parse(period.validFrom)).toBeGreaterThanOrEqual(paidAt.getTime());
      const covered = daysCovered(period);
      expect(covered.filter((day) => !isClosed([{ from, to }], day))).toEqual([]);
      expect(covered.at(-1) >= startDate).toBe(true);
    }),
  );
});

const EARLY = '2027-01-10T12:00:00Z';

// prettier-ignore
test.each([
  ['24 hours into summer time', hours(24), '2027-03-28', EARLY, ['2027-03-28 00:00', '2027-03-29 01:00']],
  ['24 hours into winter time', hours(24), '2027-10-31', EARLY, ['2027-10-31 00:00', '2027-10-31 23:00']],
  ['a payment that comes after midnight', hours(24), '2027-06-01', '2027-06-01T22:05:00Z', ['2027-06-02 00:05', '2027-06-03 00:05']],
  ['a day paid for after it ended', days(1), '2027-06-01', '2027-06-01T22:05:00Z', ['2027-06-02 00:05', '2027-06-03 00:00']],
  ['a season still to come', season('05-01', '09-30'), '2027-01-10', EARLY, ['2027-05-01 00:00', '2027-10-01 00:00']],
  ['a season that has begun', season('12-01', '04-15'), '2027-01-10', EARLY, ['2027-01-10 13:00', '2027-04-16 00:00']],
  ['the next season over New Year', season('12-01', '04-15'), '2027-04-16', EARLY, ['2027-12-01 00:00', '2028-04-16 00:00']],
  ['a season until 29 February, in a year without it', season('12-01', '02-29'), '2027-02-01', EARLY, ['2027-01-10 13:00', '2027-03-01 00:00']],
  ['a season until 29 February, in a leap year', season('12-01', '02-29'), '2027-12-05', EARLY, ['2027-12-01 00:00', '2028-03-01 00:00']],
  ['a season from 29 February, in a year without it', season('02-29', '05-31'), '2027-02-01', EARLY, ['2027-03-01 00:00', '2027-06-01 00:00']],
  ['a season that ended before the money came', season('05-01', '09-30'), '2027-09-30', '2027-09-30T22:00:00Z', null],
])('%s', (...[, product, startDate, paid, expected]) => {
  expect(onClocks(permitPeriod(product, { startDate }, new Date(paid)))).toEqual(expected);
});

test('a chosen hour holds unless the payment is later', () => {
  const start = (startHour) =>
    permitPeriod(
      hours(24),
      { startDate: '2027-06-01', startHour },
      new Date('2027-06-01T10:30:15.9Z'),
    ).validFrom;
  expect(start(18)).toBe('2027-06-01T16:00:00.000Z');
  expect(start(6)).toBe('2027-06-01T10:30:15.000Z');
});

test('a license is active from the instant of validFrom until just before validTo', () => {
  const period = { validFrom: '2027-06-01T10:00:00Z', validTo: '2027-06-02T10:00:00Z' };
  const instants = Object.values(period).flatMap((iso) => [Date.parse(iso) - 1, Date.parse(iso)]);
  const states = (status) =>
    instants.map((ms) => licenseState({ ...period, status }, new Date(ms)));
  expect(states('paid')).toEqual(['upcoming', 'active', 'active', 'expired']);
  expect(states('revoked')).toEqual(Array(4).fill('revoked'));
});

test('a start date is from today in Sweden through 365 days ahead', () => {
  expect(startDateRange(new Date('2027-06-01T22:00:00Z'))).toEqual({
    first: '2027-06-02',
    last: '2028-06-01',
  });
});

test('closed periods include both ends, and may run over New Year', () => {
  const closed = [
    { from: '04-25', to: '05-25' },
    { from: '12-30', to: '01-02' },
  ];
  const dates = ['01-02', '01-03', '04-24', '04-25', '05-25', '05-26', '12-29', '12-30'];
  expect(dates.filter((date) => isClosed(closed, `2027-${date}`))).toEqual([
    '01-02',
    '04-25',
    '05-25',
    '12-30',
  ]);
});
