import moment from 'moment';

const STORED = 'YYYY-MM-DD';
const MAX_TYPED_LENGTH = 60;
const YEARS = { first: 2000, last: 2099 };

const WITH_MONTH_NAME = ['MMM', 'MMMM'].flatMap((month) => [`D ${month}`, `${month} D`]);
const WITHOUT_YEAR = [...WITH_MONTH_NAME, 'D M', 'M D'];
const WITH_YEAR = [
  ...WITHOUT_YEAR.flatMap((day) => [`${day} YYYY`, `${day} YY`]),
  ...['YYYY M D', 'YYYY MMM D', 'YYYY MMMM D', 'YY M D', 'YYYYMMDD'],
];

export type TypedDay =
  | { ok: true; day: string }
  | { ok: false; problem: 'empty' | 'invalid' | 'noYear' }
  | { ok: false; problem: 'ambiguous'; readings: string[] };

/** Leaves words and numbers one space apart, with no time of day, ordinal or leading zero. */
function plainSpelling(typed: string): string {
  return typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[t\s]\d{1,2}:\d\d.*$/, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/\b(?:of|the)\b/g, '')
    .replace(/sept(?![a-z])/, 'sep')
    .replace(/[a-z]+/g, ' $& ')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .trim();
}

/** Every day that the text can mean. A weekday in front has to agree with it. */
function readingsOf(text: string, formats: string[]): string[] {
  const days = formats
    .flatMap((format) => [format, `ddd ${format}`, `dddd ${format}`])
    .map((format) => moment(text, format, 'en', true))
    .filter((day) => day.isValid() && day.year() >= YEARS.first && day.year() <= YEARS.last);
  return [...new Set(days.map((day) => day.format(STORED)))];
}

/** Reads a date in any spelling that can mean only one day. */
export function readTypedDay(typed: string): TypedDay {
  if (typed.trim() === '') return { ok: false, problem: 'empty' };
  if (typed.length > MAX_TYPED_LENGTH) return { ok: false, problem: 'invalid' };
  const text = plainSpelling(typed);
  const readings = readingsOf(text, WITH_YEAR);
  const [day] = readings;
  if (readings.length > 1) return { ok: false, problem: 'ambiguous', readings };
  if (day !== undefined) return { ok: true, day };
  return { ok: false, problem: readingsOf(text, WITHOUT_YEAR).length > 0 ? 'noYear' : 'invalid' };
}

/** "6 Jan 2027". A day has no time zone, so it reads the same on every device. */
export function writeDay(day: string): string {
  return moment(day, STORED).format('D MMM YYYY');
}
