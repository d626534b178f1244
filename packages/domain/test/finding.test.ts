import { expect, test } from 'vitest';
import { dateHabitsOf, lastNameKey, matcherFor, otherSpellingOf, patientSearchKey, wordsToFind } from '../src';

function match(query, { locale = 'en-GB', fullName = 'Jörg Müller', mrn = 'QC-157', dob = '1980-01-06' } = {}) {
  const personWords = wordsToFind(['EE60.1', 'Hypertrophic scar', otherSpellingOf(fullName)]);
  const chartWords = wordsToFind(['Planned septo-rhinoplasty', '鼻形成術']);
  return matcherFor(query, dateHabitsOf(locale))(patientSearchKey({ fullName, mrn }), { dob, personWords, chartWords });
}

test.each([
  ['en-GB', ['06/01/1980', '6/1/80', '6 Jan 1980', '6th January', '06011980', '19800106', '1980-01-06', '06/01/19']],
  ['en-US', ['1/6/1980', '01-06-80', 'Jan 6, 1980', 'january 6', '6 Jan 1980', '01061980']],
  ['de-DE', ['6.1.1980', '06. 01. 1980', '6. Januar 1980', '6.1.', 'müller 6.1.80', 'Müller, 1980']],
  ['fr-FR', ['6 janv. 1980', '06 01 1980']],
  ['es-ES', ['6 de enero de 1980']],
  ['ja-JP', ['1980/01/06', '1980年1月6日', '１９８０／１／６']],
])('a date of birth is found as %s writes it', (locale, queries) => {
  expect(queries.filter((query) => match(query, { locale }) === null)).toEqual([]);
  expect(queries.filter((query) => match(query, { locale, dob: '1981-06-01' }) !== null)).toEqual([]);
});

test('day and month are never swapped, unless only the other order is a date', () => {
  expect(match('01/06/1980')).toBeNull();
  expect(match('06/01/1980', { locale: 'en-US' })).toBeNull();
  expect(match('25/01/1980', { locale: 'en-US', dob: '1980-01-25' })).toBe('identity');
  expect(match('schmidt 06/01/1980')).toBeNull();
});

test('an MRN that looks like a date is still an MRN', () => {
  expect(match('12-03-44', { mrn: '12-03-44' })).toBe('identity');
  expect(match('may 12', { fullName: 'May Sample', mrn: '1234' })).toBe('identity');
});

test('a name is found in either spelling', () => {
  for (const query of ['Mueller', 'muller', 'joerg MÜLLER']) expect(match(query)).not.toBeNull();
  expect(match('Müller', { fullName: 'Joerg Mueller' })).toBe('identity');
  expect(match('Mueller', { fullName: 'Ann Muller' })).toBeNull();
});

test('a diagnosis, its code or a procedure is a weaker match, and a short word must start one', () => {
  for (const query of ['rhinoplasty', 'plasty', 'rhi', 'ee60.1', 'EE60', 'müller scar', '形成']) {
    expect(match(query), query).toBe('care');
  }
  expect(match('ann')).toBeNull();
});

test('the last name is the last word, or the one before a comma', () => {
  expect(['Zoë van Sample', 'Sample, Zoë'].map(lastNameKey)).toEqual(['sample zoe van', 'sample zoe']);
});
