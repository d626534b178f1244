import { calendarDateOf, daysBetween, latestDateOnEarth, localInstant } from '../dates';
import { instantSchema } from '../fields';
import type { PatientDetails } from '../patient-details';
import type { DateSource } from '../records/media';

/** When a file was made. `source` is null where the camera or the study says so itself. */
export interface FileDate {
  instant: string;
  source: DateSource | null;
}

export const DATE_SOURCE_NAMES: Record<DateSource, string> = {
  name: 'from the name',
  saved: 'when last saved',
  typed: 'typed',
};

/** The date that an imported file has where nothing but the day is known. */
export const hasNoTime = (instant: string): boolean => instant.includes('T00:00:00');

const WRITTEN =
  /^(\d{4})\D?(\d\d)\D?(\d\d)(?:\D(\d\d)\D(\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?\s*(?:(Z|UTC|GMT)|([+-]\d\d):?(\d\d)?)?)?/;

/**
 * The instant of a date and perhaps a time and an offset, such as EXIF's `2027:01:06 23:30:00+09:00`.
 * With no offset it is read on this device's clock. Null where it is missing or impossible.
 */
export function statedInstant(written: string | null | undefined): string | null {
  const parts = WRITTEN.exec(written?.trim() ?? '');
  if (!parts) return null;
  const [, year, month, day, hour = '00', minute = '00', second = '00', utc, zoneHours, zoneMinutes = '00'] = parts;
  const wallClock = `${year}-${month}-${day}T${hour}:${minute}:${second}.000`;
  const isInstant = (zone: string): boolean => instantSchema.safeParse(wallClock + zone).success;
  if (!isInstant('Z') || wallClock < '1900') return null;
  // UTC says nothing of where it was taken, and this device's zone is the best guess at its day.
  if (utc) return localInstant(Date.parse(`${wallClock}Z`));
  const offset = `${zoneHours}:${zoneMinutes}`;
  return wallClock + (isInstant(offset) ? offset : localInstant(Date.parse(wallClock)).slice(-6));
}

const MONTHS =
  'jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?'.split(
    ' ',
  );
const MONTH_WORDS = MONTHS.map((month) => new RegExp(`^${month}$`, 'i'));
const twoDigits = (number: number): string => String(number).padStart(2, '0');

/** From 1 to 12 for an English month, in full or short, and otherwise 0. */
export const monthNamed = (word: string): number => MONTH_WORDS.findIndex((month) => month.test(word)) + 1;

const YEAR_FIRST =
  /(?:^|\D)((?:19|20)\d\d)([-_. ]?)(\d\d)\2(\d\d)(?:(?:[-_ T]| at | um |, )?(\d\d|\d(?=[.:]))[-_.:]?(\d\d)[-_.:]?(\d\d)(?:\d{3})?\s?([AP]M)?)?(?!\d)/gi;
const YEAR_LAST = /(?:^|\D)(\d\d?)([-_. ])(\d\d?)\2((?:19|20)\d\d)(?!\d)/g;
const DAY_THEN_WORD = /(?:^|\D)(\d\d?)[-_. ]*([a-z]{3,9})[-_., ]*((?:19|20)\d\d)(?!\d)/gi;
const WORD_THEN_DAY = /(?:^|[^a-z])([a-z]{3,9})[-_. ]*(\d\d?)[-_., ]+((?:19|20)\d\d)(?!\d)/gi;

/** Every reading of the dates in one name. 03-04-2026 has two. */
function readingsOf(name: string): string[] {
  const dayOf = (year = '', month: number, day: number): string => `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const all = (pattern: RegExp): string[][] => [...name.matchAll(pattern)];
  // A Pixel phone names its photos in UTC.
  const zone = name.startsWith('PXL_') ? 'Z' : '';
  return [
    ...all(YEAR_FIRST).map(([, year, , month, day, hour, minute, second, half]) => {
      const date = dayOf(year, Number(month), Number(day));
      const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
      return statedInstant(`${date} ${twoDigits(hours)}:${minute}:${second}${zone}`) ?? statedInstant(date);
    }),
    ...[
      ...all(YEAR_LAST).flatMap(([, first, , second, year]) => [
        dayOf(year, Number(second), Number(first)),
        dayOf(year, Number(first), Number(second)),
      ]),
      ...all(DAY_THEN_WORD).map(([, day, word = '', year]) => dayOf(year, monthNamed(word), Number(day))),
      ...all(WORD_THEN_DAY).map(([, word = '', day, year]) => dayOf(year, monthNamed(word), Number(day))),
    ].map(statedInstant),
  ].filter((instant) => instant !== null);
}

/** The date in a file's name, or else in its nearest folder's. A name that can be read as two days gives none. */
export function instantInPath(path: string): string | null {
  for (const name of path.split('/').reverse()) {
    const readings = readingsOf(name);
    if (readings[0]) return new Set(readings.map(calendarDateOf)).size === 1 ? readings[0] : null;
  }
  return null;
}

const PREGNANCY_DAYS = 300;

/** Cameras start again from a New Year's midnight, most often those of 1970, 1980 and 2000, and then run on. */
function looksNeverSet({ instant, source }: FileDate): boolean {
  if (source === 'typed' || (source === 'name' && hasNoTime(instant))) return false;
  return instant < '1990' || /^(\d{4}-01-01T0[0-5]|2000-01|1999-12-31)/.test(instant);
}

/** Why a file's date cannot be taken without asking, in words that follow the date. Null where it can. */
export function dateDoubt(
  date: FileDate,
  patient: Pick<PatientDetails, 'dob' | 'mrn'> | null,
  now: number,
): string | null {
  const day = calendarDateOf(date.instant);
  if (day > latestDateOnEarth(now)) return 'is in the future';
  if (looksNeverSet(date)) return 'looks like that of a clock that was never set';
  if (!patient) return null;
  if (daysBetween(day, patient.dob) > (date.source === 'typed' ? PREGNANCY_DAYS : 0))
    return 'is before the patient’s birth';
  if (date.source !== 'name') return null;
  if (day === patient.dob && hasNoTime(date.instant)) return 'is the patient’s date of birth';
  return patient.mrn.replace(/\D/g, '').includes(day.replaceAll('-', '')) ? 'is the patient’s MRN' : null;
}

/** The first of a file's dates that can be believed, or else the first, which `dateDoubt` will question. */
export function bestDate(dates: readonly (FileDate | null)[], now: number): FileDate | null {
  const found = dates.filter((date) => date !== null);
  return found.find((date) => !dateDoubt(date, null, now)) ?? found[0] ?? null;
}

/** The same time of day on another day, which keeps a sitting's photos in their order. */
export function movedToDay(date: FileDate | null, day: string): FileDate | null {
  const instant = statedInstant(`${day} ${date?.instant.slice(11, 19) ?? ''}`);
  return instant ? { instant, source: 'typed' } : null;
}

/** Puts files that share an instant a millisecond apart, so that a series or a letter's pages stay in order. */
export function instantSpacer(): (instant: string) => string {
  const counts = new Map<string, number>();
  return (instant) => {
    const earlier = counts.get(instant) ?? 0;
    counts.set(instant, earlier + 1);
    return new Date(Date.parse(`${instant.slice(0, 23)}Z`) + earlier).toISOString().slice(0, 23) + instant.slice(23);
  };
}
