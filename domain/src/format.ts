import { type Language, LANGUAGE_DETAILS } from './languages.ts';

/** A `Date`, an ISO timestamp, or a day as `YYYY-MM-DD`. */
type Moment = Date | string;

/** Dates and times are Sweden's, wherever the phone is. The examples are the English ones. */
export interface Format {
  /** 6 Jan 2027 */
  date: (moment: Moment) => string;
  /** Wednesday, 6 January 2027 */
  fullDate: (moment: Moment) => string;
  /** 6 Jan */
  dayAndMonth: (moment: Moment) => string;
  /** January 2027 */
  month: (moment: Moment) => string;
  /** January */
  monthName: (moment: Moment) => string;
  /** Wed */
  weekday: (moment: Moment) => string;
  /** 14:05 */
  time: (moment: Moment) => string;
  /** 6 Jan 2027, 14:05 */
  dateTime: (moment: Moment) => string;
  /** 1,250.5 */
  number: (value: number, maxDecimals?: number) => string;
  /** The point in 1.5 */
  decimalMark: string;
  /** 850 m, 4.2 km, 37 km */
  distance: (metres: number) => string;
  /** 340 kB, 2.4 MB */
  fileSize: (bytes: number) => string;
}

function createFormat(locale: string): Format {
  function inSweden(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
    // Making a formatter is slow on a phone, so each waits for its first use.
    let formatter: Intl.DateTimeFormat | undefined;
    return (moment) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'Europe/Stockholm' });
      return formatter.format(new Date(moment));
    };
  }
  const date = inSweden({ day: 'numeric', month: 'short', year: 'numeric' });
  const time = inSweden({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const number = (value: number, maximumFractionDigits = 2): string =>
    value.toLocaleString(locale, { maximumFractionDigits });

  return {
    date,
    time,
    number,
    decimalMark: number(1.5).charAt(1),
    fullDate: inSweden({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    dayAndMonth: inSweden({ day: 'numeric', month: 'short' }),
    month: inSweden({ month: 'long', year: 'numeric' }),
    monthName: inSweden({ month: 'long' }),
    weekday: inSweden({ weekday: 'short' }),
    dateTime: (moment) => `${date(moment)}, ${time(moment)}`,
    distance: (metres) =>
      metres < 995
        ? `${Math.round(metres / 10) * 10}\u00a0m`
        : `${number(metres / 1000, metres < 10_000 ? 1 : 0)}\u00a0km`,
    fileSize: (bytes) =>
      bytes <= 999_000
        ? `${Math.ceil(bytes / 1000)}\u00a0kB`
        : `${number(bytes / 1_000_000, 1)}\u00a0MB`,
  };
}

const formats: Partial<Record<Language, Format>> = {};

export function formatIn(language: Language): Format {
  return (formats[language] ??= createFormat(LANGUAGE_DETAILS[language].locale));
}
