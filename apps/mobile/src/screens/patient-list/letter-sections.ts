import type { Listing } from '@clinic-photos/sync';

export const PATIENT_ROW_HEIGHT = 76;
export const LETTER_ROW_HEIGHT = 28;

const OTHER_SCRIPTS = '#';
export const LETTERS: readonly string[] = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_SCRIPTS];

export interface LetterSection {
  letter: string;
  /** The index of its heading among the list's rows. */
  row: number;
}

/** A letter's heading, or a patient. */
export type ListRow = string | Listing;

export interface SectionedList {
  rows: readonly ListRow[];
  sections: readonly LetterSection[];
}

type KeyOf = (listing: Listing) => string;

function firstIndexFrom(patients: readonly Listing[], keyOf: KeyOf, initial: string): number {
  let low = 0;
  let high = patients.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keyOf(patients[middle] as Listing) < initial) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Puts letter headings between patients who are in the order of these keys, with "#" last. */
export function sectionByLetter(patients: readonly Listing[], keyOf: KeyOf): SectionedList {
  // "{" is the character after "z".
  const bounds = [...'abcdefghijklmnopqrstuvwxyz{'].map((initial) => firstIndexFrom(patients, keyOf, initial));
  const groups: (readonly ListRow[])[] = [];
  const sections: LetterSection[] = [];
  let row = 0;
  LETTERS.forEach((letter, index) => {
    const members =
      letter === OTHER_SCRIPTS
        ? patients.slice(0, bounds[0]).concat(patients.slice(bounds[index]))
        : patients.slice(bounds[index], bounds[index + 1]);
    if (members.length === 0) return;
    sections.push({ letter, row });
    groups.push([letter], members);
    row += members.length + 1;
  });
  return { rows: ([] as ListRow[]).concat(...groups), sections };
}

/** Rows grow by `textScale`, the user's text size. */
export function rowLayout(
  { rows, sections }: SectionedList,
  index: number,
  textScale: number,
): { length: number; offset: number } {
  const headingsAbove = sections.filter((section) => section.row < index).length;
  return {
    length: textScale * (typeof rows[index] === 'string' ? LETTER_ROW_HEIGHT : PATIENT_ROW_HEIGHT),
    offset: textScale * (headingsAbove * LETTER_ROW_HEIGHT + (index - headingsAbove) * PATIENT_ROW_HEIGHT),
  };
}

/** The letter's section, or the nearest one after it where no name starts with it. */
export function sectionFor({ sections }: SectionedList, letter: string): LetterSection | undefined {
  return sections.find((section) => LETTERS.indexOf(section.letter) >= LETTERS.indexOf(letter)) ?? sections.at(-1);
}
