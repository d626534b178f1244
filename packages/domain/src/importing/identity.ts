import type { DicomSummary } from '../dicom';
import { mrnKey } from '../mrn';
import type { PatientDetails } from '../patient-details';
import { foldText } from '../search';

export type StatedIdentity = Pick<DicomSummary, 'patientId' | 'patientName' | 'birthDate'>;

/** What scanners and anonymisers write in place of a name, and titles. */
const NO_NAME = /^(anonym\w*|anon|unknown|patient|none|noname|dr|mr|mrs|ms|prof)$/;
const NO_BIRTH_DATE = /^(1[0-8]\d\d|1900)-/;

/** Müller is also written Mueller and Muller. */
function wordsOf(name: string): string[] {
  const words = foldText(name.replace(/[\^,.]|(?<=\p{L})-/gu, ' ')).split(/\s+/);
  return words.filter((word) => word && !NO_NAME.test(word)).map((word) => word.replace(/([aou])e/g, '$1'));
}

/** In any order, and with a middle name left out or cut to its initial. A relative shares only some of the words. */
function isSameName(first: string[], second: string[]): boolean {
  const [fewer = [], more = []] = [first, second].sort((a, b) => a.length - b.length);
  const isAlike = (a: string, b: string): boolean => a === b || a === b[0] || b === a[0];
  if (fewer.some((word) => word.length > 1 && more.includes(word))) {
    if (fewer.every((word) => more.some((other) => isAlike(word, other)))) return true;
  }
  // Many names are written with or without their spaces.
  const turns = more.map((_word, at) => [...more.slice(at), ...more.slice(0, at)].join(''));
  return turns.includes(fewer.join(''));
}

/** Whether the text has any word of this name. */
export function sharesName(text: string, fullName: string): boolean {
  const said = wordsOf(text.replace(/[^\p{L}\p{M}'’]+/gu, ' '));
  const own = wordsOf(fullName);
  return own.some((word) => word.length > 1 && said.includes(word)) || isSameName(said, own);
}

/** What a DICOM file says of its patient that is not true of this one, such as "patient ID 123 and the name Doe Jane". */
export function identityMismatch(
  { patientId, patientName, birthDate }: StatedIdentity,
  { mrn, fullName, dob }: Pick<PatientDetails, 'mrn' | 'fullName' | 'dob'>,
): string | null {
  const spellings = (patientName ?? '').split('=').filter((name) => wordsOf(name).length > 0);
  const isOtherName = spellings.length > 0 && !spellings.some((name) => isSameName(wordsOf(name), wordsOf(fullName)));
  const differences = [
    patientId && mrnKey(patientId) !== mrnKey(mrn) && `patient ID ${patientId}`,
    isOtherName && `the name ${spellings.join(' ').replace(/\^+/g, ' ').trim()}`,
    birthDate && birthDate !== dob && !NO_BIRTH_DATE.test(birthDate) && `the birth date ${birthDate}`,
  ].filter(Boolean);
  return differences.join(', ').replace(/, (the [^,]*)$/, ' and $1') || null;
}
