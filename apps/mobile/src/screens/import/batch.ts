import {
  DAMAGED_PICTURE,
  discTester,
  groupFiles,
  importedDetails,
  ImportProblem,
  inspectFile,
  instantSpacer,
  isSystemFile,
  kindOf,
  MAX_IMPORT_FILES,
  movedToDay,
  sideOfView,
  THUMBNAIL_LONG_EDGE,
} from '@clinic-photos/domain';
import type { Inspector, MediaDetails, Patient, PictureFacts } from '@clinic-photos/domain';
import { InputError, StorageFullError } from '@clinic-photos/sync';
import type { Bytes, NewFile, RecordWriter } from '@clinic-photos/sync';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { errorMessage } from '@/components/error-message';
import { untilSaved } from '@/engine/unsaved-work';
import { formatCount } from '@/format/numbers';
import { loadDicomLibraries } from '@/platform/dicom-libraries';
import type { PickedFile } from '@/platform/file-picker';
import { PHOTOS_AT_ONCE, type PreparedPhoto } from '@/platform/photo';
import { loadPictures, MAX_MEGAPIXELS } from '@/platform/pictures';
import type { Entry, Filing, Group, Item, Plan } from './plan';

const INSPECTOR: Inspector = { maxMegapixels: MAX_MEGAPIXELS, loadPictures, loadDicomLibraries };

export interface Refused {
  path: string;
  problem: string;
}

export interface BatchState {
  groups: readonly Group[];
  refused: readonly Refused[];
  lastListId?: string;
  /** The doctor has made choices that leaving would lose. */
  isEdited: boolean;
  isSaving: boolean;
  imported: number;
  /** Why the last import stopped short. */
  stoppedBy: string | null;
}

export type ReadyPlan = Plan & { filing: Filing; patient: Patient };

function develop(file: PickedFile, picture: PictureFacts, longEdge?: number): Promise<PreparedPhoto> {
  return file.toPhoto(picture, longEdge).catch((cause: unknown) => {
    // The app's own errors carry a cause and a message for the doctor. A decoder's do neither.
    const isOurs = cause instanceof ImportProblem || (cause instanceof Error && cause.cause);
    throw isOurs ? cause : new ImportProblem(DAMAGED_PICTURE, { cause });
  });
}

function detailsOf(
  { item, date, view }: Entry,
  { filing, patient, list }: ReadyPlan,
  capturedAt: string,
): MediaDetails {
  const { episode, phase, site } = filing;
  const { rotation, flipped } = item;
  return {
    ...importedDetails(item.path, item.findings),
    ...{ patientId: patient.id, episodeId: episode.id, phase, capturedAt, dateSource: date?.source },
    ...{ ...site, side: sideOfView(view?.id ?? '') ?? site.side, rotation, flipped },
    ...(view && { view: view.id, shotListId: list?.id }),
  };
}

async function prepare({ file, findings }: Item, details: MediaDetails): Promise<NewFile> {
  if (findings.kind !== 'photo') {
    return { details, content: { ...file, sha256: async () => findings.sha256 }, thumbnail: null };
  }
  const { jpeg, thumbnail, width, height } = await develop(file, findings);
  return { details: { ...details, width, height }, content: jpeg, thumbnail };
}

/** The files chosen for one import. Few are handled at a time, which bounds the memory, and each fails alone. */
export class Batch {
  readonly state = createStore<BatchState>(() => ({
    groups: [],
    refused: [],
    isEdited: false,
    isSaving: false,
    imported: 0,
    stoppedBy: null,
  }));
  /** Apart from the state, so that a file's progress redraws one line and not the whole list. */
  readonly progress = createStore(() => ({ done: 0, total: 0 }));
  private readonly inTurn = pLimit(PHOTOS_AT_ONCE);
  private readonly thumbnails = new Map<number, Bytes>();
  private readonly id = `${Date.now()} ${Math.random()}`;
  private nextKey = 0;
  private isClosed = false;

  /** `preset` is what every group begins with. */
  constructor(private readonly preset: Pick<Group, 'patientId' | 'episodeId'>) {}

  /** Resolves once each file is in a group or refused. */
  async add(picked: readonly PickedFile[]): Promise<void> {
    const files = picked.filter(({ path }) => !isSystemFile(path));
    const isTooMany = this.items().length + files.length > MAX_IMPORT_FILES;
    for (const file of picked) if (isTooMany || isSystemFile(file.path)) file.release();
    if (isTooMany) {
      throw new InputError(
        `Up to ${formatCount(MAX_IMPORT_FILES, 'file')} can be imported at once. Choose one folder at a time.`,
      );
    }
    const isOnDisc = discTester(files.map(({ path }) => path));
    const refused: Refused[] = [];
    const inspected = await this.eachInTurn(files, async (file) => {
      try {
        if (this.isClosed) throw new InputError('The import was closed.');
        const findings = await inspectFile(file, INSPECTOR, isOnDisc(file.path));
        return [{ key: this.nextKey++, file, path: file.path, findings }];
      } catch (error) {
        refused.push(this.refuse(file, errorMessage(error)));
        return [];
      }
    });
    const held = new Map(this.items().map(({ findings, path }) => [findings.sha256, path]));
    const items = inspected.flat().filter(({ file, path, findings: { sha256 } }) => {
      const same = held.get(sha256);
      if (same === undefined) held.set(sha256, path);
      else refused.push(this.refuse(file, 'This is a second copy of a file in this import.'));
      return same === undefined;
    });
    this.state.setState((state) => ({
      groups: [...state.groups, ...groupFiles(items).map((each) => this.newGroup(each, this.preset))],
      refused: [...state.refused, ...refused],
    }));
    // A picker can take long enough over its copies for the screen to have closed.
    if (this.isClosed) this.close();
  }

  /** Made only for the photos that are in sight. Null where `signal` ended the wait. */
  async thumbnail({ key, file, findings }: Item, signal: AbortSignal): Promise<Bytes | null> {
    const make = async (): Promise<Bytes | null> => {
      if (findings.kind !== 'photo' || signal.aborted) return null;
      const { thumbnail } = await develop(file, findings, THUMBNAIL_LONG_EDGE);
      this.thumbnails.set(key, thumbnail);
      return thumbnail;
    };
    return this.thumbnails.get(key) ?? this.inTurn(make);
  }

  change(group: Group, choices: Partial<Group>): void {
    this.replace(group, (now) => [{ ...now, ...choices }]);
    if (choices.listId) this.state.setState({ lastListId: choices.listId });
  }

  /** Another patient's episode and site say nothing of this one's. */
  choosePatient(group: Group, patientId: string): void {
    this.replace(group, ({ key, items, day, listId }) => [{ key, items, day, listId, patientId }]);
  }

  changeItems(items: readonly Item[], changes: Partial<Item>): void {
    const changed = new Set(items);
    const edit = (item: Item): Item => (changed.has(item) ? { ...item, ...changes } : item);
    this.state.setState(({ groups }) => ({
      groups: groups.map((group) => ({ ...group, items: group.items.map(edit) })),
      isEdited: true,
    }));
  }

  move(group: Group, item: Item, step: -1 | 1): void {
    const items = group.items.filter((other) => other !== item);
    items.splice(Math.max(0, group.items.indexOf(item) + step), 0, item);
    this.change(group, { items });
  }

  /** The file and those after it become a group, whose patient has yet to be chosen. */
  splitAt(group: Group, item: Item): void {
    const at = group.items.indexOf(item);
    const rest = this.newGroup(group.items.slice(at), { ...this.preset, day: group.day });
    this.replace(group, (now) => [{ ...now, items: group.items.slice(0, at) }, rest]);
  }

  join(earlier: Group, group: Group): void {
    this.replace(group, () => []);
    this.change(earlier, {
      items: [...earlier.items, ...group.items],
      patientId: earlier.patientId || group.patientId,
    });
  }

  /** A file of another day is of another visit, so it gets a group of its own. */
  redate(group: Group, { item, view }: Entry, day: string, listId?: string): void {
    const findings = { ...item.findings, date: movedToDay(item.findings.date, day) };
    const own = this.newGroup([{ ...item, findings, viewId: view?.id }], { patientId: group.patientId, listId });
    const items = group.items.filter((other) => other !== item);
    this.replace(group, (now) => (items.length > 0 ? [{ ...now, items }, own] : [own]));
  }

  /** Lets go of the files, so that no plain copy outlives the screen. An import that has begun goes on to its end. */
  close(): void {
    this.isClosed = true;
    if (this.state.getState().isSaving) return;
    for (const { file } of this.items()) file.release();
    this.state.setState({ groups: [] });
  }

  /** Takes the groups out of the batch as it imports them. Where the device fills up, the rest stays. */
  save(plans: readonly ReadyPlan[], write: RecordWriter): Promise<void> {
    this.state.setState({ isSaving: true, stoppedBy: null });
    const saving = this.importAll(plans, write).finally(() => {
      this.state.setState({ isSaving: false });
      if (this.isClosed) this.close();
    });
    return untilSaved(saving);
  }

  private async importAll(plans: readonly ReadyPlan[], write: RecordWriter): Promise<void> {
    const begun = plans.filter(({ filing }) => filing.isNewEpisode);
    for (const { filing, patient } of begun)
      await write.run('createEpisode', { ...filing.episode, kind: kindOf(filing.episode), patientId: patient.id });

    // Every place is reserved first, so that a lock or a sign-out stops nothing.
    const spaced = instantSpacer();
    const jobs = plans.flatMap((plan) =>
      plan.wanted.map((entry) => {
        const details = detailsOf(entry, plan, spaced(entry.date?.instant ?? ''));
        return { item: entry.item, details, slot: write.reserveFile() };
      }),
    );
    const [left, failed] = [new Set<Item>(), new Map<Item, Refused>()];
    let stoppedBy: string | null = null;
    await this.eachInTurn(jobs, async ({ item, details, slot }) => {
      try {
        if (stoppedBy) throw new StorageFullError();
        await slot.add(await prepare(item, details));
        item.file.release();
      } catch (error) {
        slot.cancel();
        if (!(error instanceof StorageFullError))
          return void failed.set(item, this.refuse(item.file, errorMessage(error)));
        stoppedBy = errorMessage(error);
        left.add(item);
      }
    });

    const finished = plans.filter(({ wanted }) => !wanted.some(({ item }) => left.has(item))).map(({ group }) => group);
    for (const { items } of finished) for (const { file } of items) file.release();
    const finishedKeys = new Set(finished.map(({ key }) => key));
    this.state.setState((state) => ({
      groups: state.groups.filter(({ key }) => !finishedKeys.has(key)),
      refused: [...state.refused, ...failed.values()],
      imported: state.imported + jobs.length - left.size - failed.size,
      stoppedBy,
    }));
  }

  private async eachInTurn<Input, Result>(
    inputs: readonly Input[],
    work: (input: Input) => Promise<Result>,
  ): Promise<Result[]> {
    this.progress.setState(({ done, total }) =>
      done === total ? { done: 0, total: inputs.length } : { total: total + inputs.length },
    );
    const count = (): void => this.progress.setState(({ done }) => ({ done: done + 1 }));
    return Promise.all(inputs.map((input) => this.inTurn(work, input).finally(count)));
  }

  private items(): Item[] {
    return this.state.getState().groups.flatMap(({ items }) => items);
  }

  private newGroup(items: readonly Item[], choices: Omit<Group, 'key' | 'items'>): Group {
    return { ...choices, key: `${this.id} ${this.nextKey++}`, items };
  }

  private replace({ key }: Group, by: (group: Group) => Group[]): void {
    this.state.setState(({ groups }) => ({
      groups: groups.flatMap((group) => (group.key === key ? by(group) : group)),
      isEdited: true,
    }));
  }

  private refuse(file: PickedFile, problem: string): Refused {
    file.release();
    return { path: file.path, problem };
  }
}
