import { foldText, searchWords } from './keys';

/** How a locale writes a date whose year comes last. */
export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateHabits {
  order: DateOrder;
  /** Twelve lists of names, January's first. */
  months: readonly (readonly string[])[];
}

/** What a patient can be found by, besides their `patientSearchKey`. The words are from `wordsToFind`. */
export interface Findable {
  dob: string;
  /** The diagnosis, and the name's other spelling. */
  personWords: string;
  /** Episode titles and sites. */
  chartWords: string;
}

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
/** A shorter word matches only the start of a word, or "ann" would find every planned operation. */
const MATCHES_ANYWHERE_FROM = 4;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Müller as Mueller. */
function spelledOut(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüåø]/g, (letter) => SPELLED_OUT[letter] ?? letter);
}

/** The distinct words of some texts, each after a space, in both spellings. */
export function wordsToFind(texts: readonly (string | null | undefined)[]): string {
  const joined = texts.filter(Boolean).join(' ');
  const words = new Set(searchWords(`${joined} ${joined.replace(/[-/]/g, ' ')} ${spelledOut(joined)}`));
  return [...words].map((word) => ` ${word}`).join('');
}

/** The name, where its other spelling differs; else null. */
export function otherSpellingOf(fullName: string): string | null {
  return /[äöüåø]/i.test(fullName.normalize('NFC')) ? spelledOut(fullName) : null;
}

/** Sorts by the word before a comma, or else the last one. */
export function lastNameKey(fullName: string): string {
  const words = searchWords(fullName);
  return (fullName.includes(',') ? words : [...words.slice(-1), ...words.slice(0, -1)]).join(' ');
}

const twoDigits = (number: string | number): string => String(number).padStart(2, '0');

/** Two digits may be a short year, or the start of one that is still being typed. */
function birthPattern(year = '', month: string | number, day: string): RegExp {
  const years = year.length === 2 ? `(${year}..|..${year})` : year.padEnd(4, '.');
  return new RegExp(`^${years}-${twoDigits(month)}-${twoDigits(day)}$`);
}

function fromNumbers(first: string, second: string, year: string | undefined, order: DateOrder): RegExp {
  const isMonthFirst = Number(second) > 12 || (order === 'monthFirst' && Number(first) <= 12);
  return isMonthFirst ? birthPattern(year, first, second) : birthPattern(year, second, first);
}

function fromName(name: string, day: string, year: string | undefined, { months }: DateHabits): RegExp | null {
  const typed = foldText(name);
  const month = months.findIndex((names) => names.some((known) => foldText(known).startsWith(typed)));
  return month < 0 ? null : birthPattern(year, month + 1, day);
}

type DateReader = (parts: string[], habits: DateHabits) => RegExp | null;
const standingAlone = (form: string): RegExp => new RegExp(`(?:^|\\s)${form}(?=[\\s,]|$)`, 'iu');
const APART = '(?:[./-] ?| )';
const DATE_FORMS: [RegExp, DateReader][] = [
  [
    standingAlone(`(\\d{4})(?:${APART}|[年년] ?)(\\d\\d?)(?:${APART}|[月월] ?)(\\d\\d?)[.日일]?`),
    ([year, month = '', day = '']) => birthPattern(year, month, day),
  ],
  [
    standingAlone(`(\\d\\d?)${APART}(\\d\\d?)(?:${APART}(\\d{1,4})|[./-])?`),
    ([first = '', second = '', year], { order }) => fromNumbers(first, second, year, order),
  ],
  [
    standingAlone(`(\\d\\d?)(?:st|nd|rd|th|er)?${APART}?(?:de )?(\\p{L}{3,})\\.?(?:,?${APART}?(?:de )?(\\d{1,4}))?`),
    ([day = '', name = '', year], habits) => fromName(name, day, year, habits),
  ],
  [
    standingAlone(`(\\p{L}{3,})\\.? (\\d\\d?)(?:st|nd|rd|th)?(?:,? (\\d{1,4}))?`),
    ([name = '', day = '', year], habits) => fromName(name, day, year, habits),
  ],
  [
    standingAlone('((?:19|20)\\d\\d)(0[1-9]|1[0-2])(\\d\\d)'),
    ([year, month = '', day = '']) => birthPattern(year, month, day),
  ],
  [
    standingAlone('(\\d\\d)(\\d\\d)(\\d{4})'),
    ([first = '', second = '', year], { order }) => fromNumbers(first, second, year, order),
  ],
  [standingAlone('((?:19|20)\\d\\d)'), ([year]) => new RegExp(`^${year}`)],
];

function birthDateIn(query: string, habits: DateHabits): { born: RegExp; rest: string } | null {
  for (const [form, read] of DATE_FORMS) {
    const [written, ...parts] = form.exec(query) ?? [];
    const born = written && read(parts, habits);
    if (born) return { born, rest: query.replace(written, ' ') };
  }
  return null;
}

/** How a patient matches a search, the better first. */
export type SearchMatch = 'identity' | 'care' | null;

type Matcher = (searchKey: string, about: Findable) => SearchMatch;

const hasWord = (about: Findable, word: string): boolean =>
  about.personWords.includes(word) || about.chartWords.includes(word);

function wordMatcher(query: string): Matcher {
  const others = searchWords(spelledOut(query));
  const wanted = searchWords(query).map((word, at) => ({
    word,
    other: others[at] === word ? undefined : others[at],
    inWords: word.length >= MATCHES_ANYWHERE_FROM || UNSPACED_SCRIPT.test(word) ? word : ` ${word}`,
  }));
  return (searchKey, about) => {
    let match: SearchMatch = 'identity';
    for (const { word, other, inWords } of wanted) {
      if (searchKey.includes(word) || (other && searchKey.includes(other))) continue;
      if (!hasWord(about, inWords) && !(other && hasWord(about, other))) return null;
      match = 'care';
    }
    return match;
  };
}

/** Every word must match. What looks like a date may be a date of birth, and may as well be an MRN. */
export function matcherFor(query: string, habits: DateHabits): Matcher {
  const asWords = wordMatcher(query);
  const date = birthDateIn(query.normalize('NFKC').replace(/\s+/g, ' '), habits);
  if (!date) return asWords;
  const besidesDate = wordMatcher(date.rest);
  return (key, about) => (date.born.test(about.dob) && besidesDate(key, about)) || asWords(key, about);
}

/** The habits of a locale, or of this device's. English month names are always understood, since the app shows them. */
export function dateHabitsOf(locale?: string): DateHabits {
  const sample = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(Date.UTC(2001, 10, 22));
  const namers = [locale, 'en'].map((name) => new Intl.DateTimeFormat(name, { month: 'long', timeZone: 'UTC' }));
  return {
    order: sample.indexOf('11') < sample.indexOf('22') ? 'monthFirst' : 'dayFirst',
    months: Array.from({ length: 12 }, (_, month) => namers.map((namer) => namer.format(Date.UTC(2001, month)))),
  };
}
