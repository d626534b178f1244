import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { FOLDER_INDEX_COLUMNS, isSystemFile, mrnKey, type Phase, sharesName } from '@clinic-photos/domain';
import { type DiskFile, diskFile } from './develop';
import type { Holder } from './run';
import { splitText } from './tables';

export type IndexRow = Record<(typeof FOLDER_INDEX_COLUMNS)[number], string>;

export interface Listing {
  files: DiskFile[];
  unread: { path: string; why: string }[];
}

/** Every file below a folder. A link is not followed, since it may lead to another patient's. */
export async function listFolder(
  root: string,
  below = '',
  listing: Listing = { files: [], unread: [] },
): Promise<Listing> {
  const unreadable = (path: string) => (): undefined =>
    void listing.unread.push({ path, why: 'This could not be read.' });
  for (const entry of (await readdir(join(root, below), { withFileTypes: true }).catch(unreadable(below))) ?? []) {
    const path = below + entry.name;
    if (isSystemFile(entry.isDirectory() ? `${path}/` : path)) continue;
    if (entry.isDirectory()) await listFolder(root, `${path}/`, listing);
    else if (!entry.isFile()) listing.unread.push({ path, why: 'This is a link, or not a file.' });
    else {
      const size = (await stat(join(root, path)).catch(unreadable(path)))?.size;
      if (size !== undefined) listing.files.push(diskFile(join(root, path), path, size));
    }
  }
  return listing;
}

const FILLER = /\b(mrn|id|no|nr|patient|pt)\b/gi;
const MOST_WORDS_IN_MRN = 6;

/** The patient whose MRN is in a folder's name. Whatever else the name says has to name them too, as a number may be anything. */
export function patientOfFolder(name: string, holders: ReadonlyMap<string, Holder>): Holder | string {
  const text = name.normalize('NFKC').replaceAll('_', ' ');
  const words = [...text.matchAll(/[\p{L}\p{N}]+/gu)].map(({ 0: word, index }) => ({
    from: index,
    to: index + word.length,
  }));
  const spans = words.flatMap(({ from }, at) =>
    words.slice(at, at + MOST_WORDS_IN_MRN).flatMap(({ to }) => {
      const holder = holders.get(mrnKey(text.slice(from, to)));
      return holder ? { from, to, holder, rest: `${text.slice(0, from)} ${text.slice(to)}`.replace(FILLER, '') } : [];
    }),
  );
  const named = spans.filter(
    (span) => !spans.some((other) => other !== span && other.from <= span.from && other.to >= span.to),
  );
  const fitting = named.filter(
    ({ holder: { patient, details }, rest }) =>
      !/[\p{L}\p{N}]/u.test(rest) || sharesName(rest, `${patient.fullName} ${details.fullName}`),
  );
  const [holder, other] = new Set(fitting.map((span) => span.holder));
  if (holder && other) return `The folder’s name has two MRNs, ${holder.details.mrn} and ${other.details.mrn}.`;
  if (holder) return holder.patient.deleted ? 'This patient has been deleted. Restore them in the app.' : holder;
  const stranger = named[0]?.holder.details;
  return stranger
    ? `${stranger.mrn} is the MRN of ${stranger.fullName}, whom the rest of the folder’s name does not name.`
    : 'The folder’s name has no MRN of this clinic. Rename it, or import its patient first.';
}

const PHASE_WORDS: [Phase, string][] = [
  ['pre', 'before|pre ?(?:op|operative|treatment)?'],
  ['intra', 'during|intra ?op(?:erative)?'],
  ['post', 'after|post ?(?:op|operative|treatment)?'],
  ['followup', 'follow ?up'],
];
const plain = (name: string): string =>
  name
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
const isPhase = (name: string): boolean =>
  PHASE_WORDS.some(([, words]) => new RegExp(`^(${words})$`).test(plain(name)));

/** The sub-folder that is a file's episode. Folders such as Before and After are phases of one. */
export function episodeFolderOf(path: string): string {
  const [folder = '', ...below] = path.split('/');
  return below.length === 0 || isPhase(folder) ? '' : folder;
}

/** The phase that a file's name says, or the nearest of its folders. "Post-auricular flap" says none. */
export function phaseInPath(path: string): Phase | undefined {
  for (const name of path
    .replace(/\.\w+$/, '')
    .split('/')
    .reverse()) {
    const bare = plain(name).replace(/\d+|\b(photos?|img|days?|weeks?|months?|years?|front|left|right|side)\b/g, '');
    const [phase] = PHASE_WORDS.find(([, words]) => new RegExp(`^\\s*(${words})\\s*$`).test(bare)) ?? [];
    if (phase) return phase;
  }
  return undefined;
}

const INDEX_NAME = /^index(?: \((\d+)\))?\.csv$/;
export const isIndex = ({ path }: DiskFile): boolean => INDEX_NAME.test(path);

/** The rows of the index that the bridge keeps in a patient's folder. It begins a new one where someone has edited the last. */
export async function readIndex(files: readonly DiskFile[]): Promise<IndexRow[] | null> {
  const numberOf = ({ path }: DiskFile): number => Number(INDEX_NAME.exec(path)?.[1] ?? 1);
  const [latest] = files.filter(isIndex).sort((first, second) => numberOf(second) - numberOf(first));
  if (!latest) return null;
  const [headings = [], ...rows] = splitText((await readFile(latest.place, 'utf8')).trim(), ',').rows;
  if (!FOLDER_INDEX_COLUMNS.every((column) => headings.includes(column))) return null;
  const unguarded = (cell = ''): string => cell.replace(/^'(?=\s*[=+\-@＝＋－＠])/, '');
  return rows.map(
    (cells) => Object.fromEntries(headings.map((heading, at) => [heading, unguarded(cells[at])])) as IndexRow,
  );
}
