import { MAX_IMPORT_FILES, mrnKey } from '@clinic-photos/domain';
import type { MediaDetails } from '@clinic-photos/domain';
import { InputError } from '@clinic-photos/sync';
import type { NewFile, RecordWriter } from '@clinic-photos/sync';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { errorMessage } from '@/components/error-message';
import { untilSaved } from '@/engine/unsaved-work';
import type { PickedFile } from '@/platform/file-picker';
import { DAMAGED_PICTURE, inspectFile } from './inspect';
import type { Findings } from './inspect';

const MAX_NAME_LENGTH = 255;

type Progress =
  | { state: 'checking' }
  | { state: 'refused'; problem: string }
  | { state: 'ready' | 'importing' | 'imported'; findings: Findings };

export type Item = { key: number; file: PickedFile } & Progress;
export type ReadyItem = Extract<Item, { findings: Findings }>;

/** `capturedAt` is for the files that have no date of their own. */
export type Filing = Pick<MediaDetails, 'patientId' | 'episodeId' | 'phase' | 'capturedAt'>;

export const isReady = (item: Item): item is ReadyItem => item.state === 'ready';
const isWaiting = ({ state }: Item): boolean => state === 'checking' || state === 'ready';

/** The patient ID in a DICOM file, where it is not this MRN. */
export function foreignPatientId(findings: Findings, mrn: string): string | null {
  const id = findings.kind === 'dicom' ? findings.summary.patientId : null;
  return id && mrnKey(id) !== mrnKey(mrn) ? id : null;
}

function nameToKeep({ name }: PickedFile): string | null {
  return [...name.normalize('NFC').trim()].slice(-MAX_NAME_LENGTH).join('') || null;
}

async function prepare({ file, findings }: ReadyItem, filing: Filing, position: number): Promise<NewFile> {
  // Files that share a date and have no time are a millisecond apart, so that a series or a letter's pages stay in order.
  const capturedAt = (findings.capturedAt ?? filing.capturedAt).replace(
    'T00:00:00.000',
    `T00:00:00.${String(position).padStart(3, '0')}`,
  );
  const details = { ...filing, kind: findings.kind, capturedAt, fileName: nameToKeep(file) };
  if (findings.kind === 'document') return { details, content: file, thumbnail: null };
  if (findings.kind === 'dicom') {
    const { tags: dicomTags, width, height } = findings.summary;
    return { details: { ...details, dicomTags, width, height }, content: file, thumbnail: null };
  }
  const { jpeg, thumbnail, width, height } = await file.toPhoto(findings).catch((cause: unknown) => {
    // The app's own errors carry a cause and a message for the doctor. A decoder's do neither.
    throw cause instanceof Error && cause.cause ? cause : new Error(DAMAGED_PICTURE, { cause });
  });
  return { details: { ...details, width, height }, content: jpeg, thumbnail };
}

/** The files chosen for one import. They are handled one at a time, which bounds the memory, and each fails alone. */
export class Batch {
  readonly items = createStore<readonly Item[]>(() => []);
  private readonly inTurn = pLimit(1);
  private nextKey = 0;

  /** Resolves once each file is ready or refused. */
  async add(files: readonly PickedFile[]): Promise<void> {
    if (this.items.getState().filter(isWaiting).length + files.length > MAX_IMPORT_FILES) {
      for (const file of files) file.release();
      throw new InputError(`Up to ${MAX_IMPORT_FILES} files can be imported at once. Choose fewer.`);
    }
    const added = files.map((file): Item => ({ key: this.nextKey++, file, state: 'checking' }));
    this.items.setState((items) => [...items, ...added], true);
    await this.eachInTurn(added, async (item) => {
      if (!this.items.getState().includes(item)) return;
      await inspectFile(item.file).then(
        (findings) => this.advance(item, { state: 'ready', findings }),
        (error: unknown) => this.refuse(item, error),
      );
    });
  }

  remove({ key, file }: Item): void {
    file.release();
    this.items.setState((items) => items.filter((item) => item.key !== key), true);
  }

  /** Lets go of the files whose import has not begun, so that no plain copy outlives the screen. */
  dropWaiting(): void {
    for (const item of this.items.getState().filter(isWaiting)) this.remove(item);
  }

  /** Resolves to the number imported. Their places are reserved first, so a lock or a sign-out stops nothing. */
  save(ready: readonly ReadyItem[], write: RecordWriter, filing: Filing): Promise<number> {
    const reserved = ready.map((item, position) => ({ item, position, slot: write.reserveFile() }));
    for (const item of ready) this.advance(item, { state: 'importing', findings: item.findings });
    const saves = this.eachInTurn(reserved, async ({ item, position, slot }) => {
      try {
        await slot.add(await prepare(item, filing, position));
      } catch (error) {
        slot.cancel();
        this.refuse(item, error);
        return false;
      }
      this.advance(item, { state: 'imported', findings: item.findings });
      item.file.release();
      return true;
    });
    return untilSaved(saves.then((saved) => saved.filter(Boolean).length));
  }

  private eachInTurn<Input, Result>(
    inputs: readonly Input[],
    work: (input: Input) => Promise<Result>,
  ): Promise<Result[]> {
    return Promise.all(inputs.map((input) => this.inTurn(work, input)));
  }

  private refuse(item: Item, error: unknown): void {
    this.advance(item, { state: 'refused', problem: errorMessage(error) });
    item.file.release();
  }

  private advance({ key, file }: Item, progress: Progress): void {
    this.items.setState((items) => items.map((item) => (item.key === key ? { key, file, ...progress } : item)), true);
  }
}
