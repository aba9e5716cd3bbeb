/** How a period reads, in the app, the mail and on paper alike. */
import { type Language, LANGUAGE_DETAILS } from './languages.ts';
import { swedishDayAndTime } from './swedish-time.ts';
import { lastDay, type Period } from './validity.ts';
import { wordsIn } from './words.ts';

export interface PeriodWords {
  /** Fri 15 Jan 2027, 00:00 */
  from: string;
  /** Sun 17 Jan 2027, 24:00. Midnight belongs to the day that it ends, which is the last one covered. */
  to: string;
  /** Fri 15 Jan – Sun 17 Jan 2027. It has times unless the period is whole days. */
  whole: string;
}

const PARTS = {
  weekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
} as const;

// Making a formatter is slow on a phone.
const formatters: Record<string, Intl.DateTimeFormat> = {};

function partOf(day: string, part: keyof typeof PARTS, language: Language): string {
  const formatter = (formatters[language + part] ??= new Intl.DateTimeFormat(
    LANGUAGE_DETAILS[language].locale,
    { ...PARTS[part], timeZone: 'UTC' },
  ));
  return formatter.format(new Date(day));
}

export function periodWords(period: Period, language: Language): PeriodWords {
  const [first = '', opens] = swedishDayAndTime(period.validFrom).split(' ');
  const last = lastDay(period);
  const closes = swedishDayAndTime(period.validTo).slice(11).replace('00:00', '24:00');
  const short = (day: string): string =>
    `${partOf(day, 'weekday', language)} ${partOf(day, 'dayAndMonth', language)}`;
  const long = (day: string): string => `${short(day)} ${day.slice(0, 4)}`;
  const [from, to] = [`${long(first)}, ${opens}`, `${long(last)}, ${closes}`];

  const isWholeDays = opens === '00:00' && closes === '24:00';
  if (first === last) {
    const hours = isWholeDays ? wordsIn(language, 'common')('allDay') : `${opens}–${closes}`;
    return { from, to, whole: `${long(first)}, ${hours}` };
  }
  const start = first.slice(0, 4) === last.slice(0, 4) ? short(first) : long(first);
  const whole = isWholeDays ? `${start} – ${long(last)}` : `${start}, ${opens} – ${to}`;
  return { from, to, whole };
}
