import { foldText, type IcdEntry } from '@clinic-photos/domain';

interface IndexedEntry {
  entry: IcdEntry;
  code: string;
  /** The title's words, each after a space, so that a word's start can be found as text. */
  words: string;
  /** The same in the common spelling. */
  respelt: string;
}

function wordsOf(text: string): string[] {
  return foldText(text.replace(/[’']s\b|[-–/,()]/g, ' '))
    .split(/\s+/)
    .filter(Boolean);
}

/** WHO spells as in Britain, so "nevus", "edema" and "tumor" are folded to meet "naevus", "oedema" and "tumour". */
function respell(text: string): string {
  return text.replace(/[ao]e/g, 'e').replace(/our/g, 'or').replace(/iz/g, 'is');
}

function indexed(entry: IcdEntry): IndexedEntry {
  const words = ` ${wordsOf(entry.title).join(' ')} `;
  return { entry, code: foldText(entry.code), words, respelt: respell(words) };
}

/** Finds diagnoses by the start of their code, or by the starts of words of their title in any order. */
export class IcdIndex {
  private readonly entries: IndexedEntry[];

  constructor(entries: readonly IcdEntry[]) {
    // A shorter title is the more general diagnosis, and so the likelier one.
    this.entries = entries.map(indexed).sort((first, second) => first.respelt.length - second.respelt.length);
  }

  search(query: string): IcdEntry[] {
    const typed = wordsOf(query);
    if (typed.length === 0) return [];
    const found = new Set([...this.byCode(query), ...this.byWords(typed)]);
    return [...found].map(({ entry }) => entry);
  }

  /** Every code has a digit, which keeps "ea" for "ear". A title may follow the code, as when it was pasted. */
  private byCode(query: string): IndexedEntry[] {
    const [start = ''] = foldText(query).trim().split(/\s+/);
    if (start.length < 2 || !/\d/.test(start)) return [];
    return this.entries
      .filter(({ code }) => code.startsWith(start))
      .sort((first, second) => (first.code < second.code ? -1 : 1));
  }

  /** Titles that hold the words whole come first: "burn" before "burning". */
  private byWords(typed: string[]): IndexedEntry[] {
    const starts = [...new Set(typed)].map((word) => [` ${word}`, respell(` ${word}`)] as const);
    // A word that is still being typed, such as "tumou", may end in the middle of what is respelt.
    const matches = this.entries.filter(({ words, respelt }) =>
      starts.every(([asTyped, common]) => respelt.includes(common) || words.includes(asTyped)),
    );
    return [
      ...matches.filter(({ respelt }) => starts.every(([, common]) => respelt.includes(`${common} `))),
      ...matches,
    ];
  }
}
