import { assert, date, property } from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  daysThrough,
  HOUR_MS,
  isDay,
  swedishDay,
  swedishInstant,
} from './swedish-time.ts';

const stockholm = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Stockholm',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('the day of any instant is the one in the time zone database', () =>
  assert(
    property(
      date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true }),
      (instant) => {
        expect(swedishDay(instant)).toBe(stockholm.format(instant).slice(0, 10));
      },
    ),
  ));

test('every day for twenty years begins at Stockholm’s midnight', () => {
  const wrong = daysThrough('2026-01-01', '2045-12-31').filter((day) => {
    const midnight = swedishInstant(day);
    return (
      stockholm.format(midnight) !== `${day} 00:00` ||
      swedishDay(midnight) !== day ||
      swedishDay(new Date(midnight.getTime() - 1)) !== addDays(day, -1)
    );
  });
  expect(wrong).toEqual([]);
});

test.each(['2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31', '2030-03-31'])(
  'each hour of %s is the first instant at which clocks show it or a later one',
  (day) => {
    for (let hour = 0; hour < 24; hour += 1) {
      const wanted = `${day} ${String(hour).padStart(2, '0')}:00`;
      const instantMs = swedishInstant(day, hour).getTime();
      expect(stockholm.format(instantMs) >= wanted, wanted).toBe(true);
      expect(stockholm.format(instantMs - HOUR_MS) < wanted, wanted).toBe(true);
    }
  },
);

test('days are counted across a leap day and New Year', () => {
  expect(daysThrough('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysThrough('2027-01-03', '2027-01-01')).toEqual([]);
});

test('only days that exist, written in full, are days', () => {
  const texts = ['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-5', '2027-01-05T00:00', ''];
  expect([...texts, '2028-02-29'].filter(isDay)).toEqual(['2028-02-29']);
});
