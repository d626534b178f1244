import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import {
  type ChartCourse,
  DicomError,
  discTester,
  type FiledEpisode,
  groupBy,
  importedDetails,
  ImportProblem,
  inspectFile,
  type Media,
  mrnKey,
  type OperationName,
  type Patient,
  patientDetailsSchema,
  RECORD_OPERATIONS,
  Refusal,
  twinFinder,
} from '@clinic-photos/domain';
import pLimit from 'p-limit';
import { ZodError } from 'zod';
import { runOperation } from '../../features/charts/records/operations';
import { acceptUpload } from '../../features/files/upload';
import { OperatorError } from '../../runtime/errors';
import { chartRecords, findRecord } from '../../storage/records/store';
import type { Commit, StaffWrite } from '../../storage/writes/write';
import { develop, type DiskFile, diskFile, INSPECTOR, inTurn } from './develop';
import { type IndexRow, isIndex, listFolder, patientOfFolder, readIndex } from './folders';
import { episodeOfRow, type FoundFile, type Labelled, labelsFromFolders, labelsFromIndex, mediaIdOf } from './labels';
import { type PhotoOptions, questionOn } from './labels';
import { addPatients, objectionTo } from './patients';
import type { Holder, ImportRun } from './run';

/** What is wrong with one file or folder. Any other error, such as a full disk, ends the run. */
function problemOf(error: unknown): string {
  if (error instanceof ZodError) return `${error.issues[0]?.message}.`;
  if (error instanceof Refusal) return `${error.message}.`;
  if (error instanceof ImportProblem || error instanceof DicomError) return error.message;
  throw error;
}

async function readChart({ scope }: ImportRun, patientId: string): Promise<ChartCourse> {
  const media = await chartRecords(scope, 'media', patientId);
  const former = scope.db.selectFrom('formerCharts').select('mediaId').where('clinicId', '=', scope.clinicId);
  const moved = await former.where('chartId', '=', patientId).execute();
  return {
    media: media.filter(({ deleted }) => !deleted),
    deletedMedia: media.filter(({ deleted }) => deleted),
    movedMedia: (await Promise.all(moved.map(({ mediaId }) => findRecord(scope, 'media', mediaId)))).filter(
      (each) => !!each,
    ),
    episodes: (await chartRecords(scope, 'episode', patientId)).filter(({ deleted }) => !deleted),
  };
}

/** The bridge's index has all of a patient's details, so it can add a patient whom the clinic lacks. */
async function patientOfIndex(run: ImportRun, row: IndexRow, holders: Map<string, Holder>): Promise<Holder | string> {
  const details = patientDetailsSchema.parse({
    ...{ mrn: row.MRN, fullName: row.Name, dob: row['Date of birth'], sex: row.Sex },
    ...{ diagnosisCode: row['Diagnosis code'] || null, diagnosisTitle: row.Diagnosis || null },
  });
  const holder = holders.get(mrnKey(details.mrn));
  if (holder) return objectionTo(details, holder) ?? holder;
  const [id] = await addPatients(run, [details]);
  return { details, patient: { ...details, id } as Patient };
}

/** An earlier run made its record, and ended before the file was stored. */
const isUnfinished = ({ deviceId, uploadState }: Media): boolean => deviceId === '' && uploadState !== 'stored';

/** One patient's folder. */
class FolderImport {
  private readonly episodes = new Map<string, Promise<unknown>>();

  constructor(
    private readonly run: ImportRun,
    private readonly name: string,
    private readonly patient: Patient,
    private readonly chart: ChartCourse,
  ) {}

  async importAll(files: readonly DiskFile[], index: readonly IndexRow[], options: PhotoOptions): Promise<void> {
    const { run, chart, patient } = this;
    const found = await this.inspect(files, index, options);
    const labelled = [...labelsFromIndex(found, patient.id, chart), ...labelsFromFolders(found, patient.id, chart)];
    const saves = labelled.map((each) => async (): Promise<void> => {
      const { twin } = each.found;
      if (twin && !isUnfinished(twin)) run.noteKnown();
      else await this.save(each).catch((error: unknown) => this.leaveOut(each.found, problemOf(error)));
      run.advance();
    });
    await allDone(saves.map((save) => save()));
    for (const row of index.filter((each) => !each.File && each.Episode)) {
      await this.begin(episodeOfRow(row, patient.id, chart));
    }
  }

  private async inspect(
    files: readonly DiskFile[],
    index: readonly IndexRow[],
    options: PhotoOptions,
  ): Promise<FoundFile[]> {
    const [isOnDisc, findTwin] = [discTester(files.map(({ path }) => `/${path}`)), twinFinder(this.chart)];
    const rows = new Map(index.map((row) => [row.File.normalize('NFC'), row]));
    const marked = new Set(index.map((row) => row['Marked copy'].normalize('NFC')));
    const firsts = new Map<string, string>();
    const inspections = files.map((file) =>
      inTurn(file, () => inspectFile(file, INSPECTOR, isOnDisc(`/${file.path}`))).catch(problemOf),
    );
    const found: FoundFile[] = [];
    for (const [at, findings] of (await Promise.all(inspections)).entries()) {
      const file = files[at] as DiskFile;
      const { path } = file;
      let problem = typeof findings === 'string' ? findings : null;
      if (marked.has(path.normalize('NFC'))) problem = 'This is the bridge’s marked copy of a photo.';
      if (!problem && typeof findings !== 'string') {
        const row = rows.get(path.normalize('NFC'));
        // The bridge's copy differs from its original where it took a location out.
        const original = row && { path, findings: { ...findings, sha256: row['SHA-256'] } };
        const each = {
          file,
          path,
          findings,
          row,
          twin: findTwin({ path, findings }) ?? (original && findTwin(original)),
        };
        const question = await questionOn(each, this.patient, options);
        const first = firsts.get(findings.sha256);
        if (question && each.twin) this.run.noteKnown();
        else problem = first ? `This is a second copy of ${first}.` : question;
        if (!question && !first) {
          firsts.set(findings.sha256, path);
          found.push(each);
        }
      }
      if (problem) this.leaveOut(file, problem);
    }
    this.run.advance(files.length - found.length);
    return found;
  }

  private leaveOut({ path }: { path: string }, why: string): void {
    this.run.leaveOut(`${this.name}/${path}`, why);
  }

  private async create(name: OperationName & ('createEpisode' | 'createMedia'), values: object): Promise<void> {
    const input = RECORD_OPERATIONS[name].input.parse({ ...values, patientId: this.patient.id });
    const { run } = this;
    if (!run.isDry) await run.write((write) => runOperation(write, run.services.vault, name, input as never));
  }

  /** Only with its first file, so that files that fail leave no empty episode. */
  private async begin({ id, title, procedureDate, kind }: FiledEpisode): Promise<void> {
    if (this.chart.episodes.some((each) => each.id === id)) return;
    const creation = (): Promise<void> =>
      this.create('createEpisode', { id, title, procedureDate, kind }).then(() => this.run.noteAdded('episode'));
    if (!this.episodes.has(id)) this.episodes.set(id, creation());
    await this.episodes.get(id);
  }

  private save({ found, episode, labels }: Labelled): Promise<void> {
    const { run } = this;
    const { file, findings, row, twin } = found;
    return inTurn(file, async () => {
      // What the bridge wrote is a stored original already, and keeps its hash.
      const isOriginal = findings.kind !== 'photo' || row?.['SHA-256'] === findings.sha256;
      const jpeg = isOriginal || run.isDry ? null : await develop(file, findings);
      const sha256 = jpeg ? createHash('sha256').update(jpeg).digest('hex') : findings.sha256;
      const mediaId = mediaIdOf(this.patient.id, found);
      if (!twin) {
        await this.begin(episode);
        const content = { id: mediaId, episodeId: episode.id, sha256, bytes: jpeg?.length ?? file.size };
        await this.create('createMedia', { ...importedDetails(file.path, findings), ...labels, ...content });
      }
      if (!run.isDry) {
        // An upload uses its author's device only for the audit log, where a command has none.
        const commit: Commit = (work) => run.write((write) => work(write as StaffWrite));
        const body = jpeg ? Readable.from([jpeg]) : createReadStream(file.place);
        const upload = { mediaId, contentRange: undefined, body };
        await acceptUpload(run.scope, commit, run.services.vault, upload).finally(() => body.destroy());
      }
      run.noteAdded('file');
    });
  }
}

/** Rejects only once all have ended, so that nothing is still writing when the storage closes. */
async function allDone(tasks: readonly Promise<void>[]): Promise<void> {
  const failure = (await Promise.allSettled(tasks)).find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

export async function importPhotos(run: ImportRun, root: string, options: PhotoOptions): Promise<void> {
  if (!(await stat(root)).isDirectory()) throw new OperatorError(`${root} is not a folder.`);
  const [{ files, unread }, holders] = [await listFolder(root), await run.holders()];
  run.begin(files.length, 'files');
  for (const { path, why } of unread) run.leaveOut(path, why);

  const folders: { name: string; patient: Patient; files: DiskFile[]; index: IndexRow[] }[] = [];
  for (const [name, inside] of groupBy(files, ({ path }) => path.slice(0, Math.max(0, path.indexOf('/'))))) {
    const own = inside.map(({ place, path, size }) => diskFile(place, path.slice(name.length + 1), size));
    const index = (name && (await readIndex(own))) || [];
    const holder = !name
      ? 'It is not in a patient’s folder.'
      : index[0]?.MRN
        ? await patientOfIndex(run, index[0], holders).catch(problemOf)
        : patientOfFolder(name, holders);
    const wanted = typeof holder === 'string' ? [] : own.filter((file) => index.length === 0 || !isIndex(file));
    if (typeof holder === 'string') for (const { path } of inside) run.leaveOut(path, holder);
    else folders.push({ name, patient: holder.patient, files: wanted, index });
    run.advance(inside.length - wanted.length);
  }

  // Patients side by side keep the cores busy. Two folders of one patient take turns, so that each sees the other's files.
  const patientsInTurn = pLimit(availableParallelism());
  let hasFailed = false;
  const tasks = [...groupBy(folders, ({ patient }) => patient.id).values()].map(async (own) => {
    await patientsInTurn(async () => {
      for (const { name, patient, files: inside, index } of hasFailed ? [] : own) {
        const folder = new FolderImport(run, name, patient, await readChart(run, patient.id));
        await folder.importAll(inside, index, options).catch((error: unknown) => {
          hasFailed = true;
          throw error;
        });
      }
    });
  });
  await allDone(tasks);
}
