import { parse, resolve } from 'node:path';
import { calendarDateOf, type MediaKind } from '@clinic-photos/domain';
import type { Filing, Kept } from '../charts';
import type { Output, Parts } from '../output';
import type { Job } from '../queue';
import { stableId } from '../reports';
import { sha256Of } from '../server';
import { indexOf } from './index-rows';
import { FolderNames, LONGEST, safeName } from './names';
import { Share } from './share';
import { type Outcome, type Slot, type Wanted, type WrittenFile, WrittenFiles } from './written-files';

const EXTENSIONS: Record<MediaKind, string> = { photo: '.jpg', dicom: '.dcm', document: '.pdf' };
/** A set of photos then rewrites its index once. */
export const INDEX_DELAY_MS = 300;
/** So many files are looked for at each check, in turn, so that a start never walks the whole folder. */
const CHECKED_FILES = 2000;

/** Keeps `MRN Name/Episode/DATE phase site view.jpg`, and an index in each patient's folder. */
export class FolderOutput implements Output {
  readonly name = 'folder';
  readonly workers = [{ lane: this.name, width: 4, work: (job: Job) => this.work(job) } as const];
  private readonly share: Share;
  private readonly files: WrittenFiles;
  private readonly names: FolderNames;

  constructor(
    root: string,
    private readonly parts: Parts,
  ) {
    const { state, queue } = parts;
    this.share = new Share(resolve(root), state, () => {
      state.run('delete from files');
      queue.addEveryFile(this.name);
    });
    this.files = new WrittenFiles(state, this.share);
    this.names = new FolderNames(state);
  }

  check(): void {
    this.parts.queue.add(this.name, 'check', '', 1);
  }

  private async work(job: Job): Promise<void> {
    await this.share.requireMounted();
    if (job.kind === 'file') await this.updateFile(job);
    else if (job.kind === 'index') await this.updateIndex(job);
    else await this.findMissingFiles();
  }

  private chartFolder(chartId: string, patient: Kept<'patient'> | undefined): string {
    if (!patient) return `Needs filing/${chartId.slice(0, 8)}`;
    return this.names.claim(chartId, '', safeName(`${patient.mrn} ${patient.fullName}`, LONGEST.patient));
  }

  private stemOf({ media, patient, episode, label }: Filing): string {
    const ownName = media.kind === 'photo' ? '' : parse(media.fileName ?? '').name;
    const name = safeName(`${calendarDateOf(media.capturedAt)} ${label} ${ownName}`, LONGEST.file);
    const chart = this.chartFolder(media.patientId, patient);
    if (!patient) return `${chart}/${name}`;
    const title = safeName(episode?.title ?? 'Episode', LONGEST.episode);
    const folder = this.names.claim(media.episodeId, patient.id, title, episode && `${title} ${episode.procedureDate}`);
    return `${chart}/${folder}/${name}`;
  }

  private async updateFile(job: Job): Promise<void> {
    const { charts, queue, reports, server, state } = this.parts;
    const requireCurrent = (): void => queue.requireCurrent(job);
    requireCurrent();
    const filing = charts.filingOf(job.id);
    const marks = charts.marksOn(job.id);
    const conclude = ({ chartIds, stranded }: Outcome): void => {
      for (const chartId of new Set(chartIds)) queue.add(this.name, 'index', chartId, INDEX_DELAY_MS);
      for (const file of stranded) this.listStranded(file, filing);
    };

    let original: Wanted | null = null;
    let marked: Wanted | null = null;
    if (filing) {
      const { media, patient } = filing;
      const stem = state.atomically(() => this.stemOf(filing));
      let download: Promise<Buffer> | undefined;
      // A file that a restored server has lost stays here, where the only copy may be.
      const content = async (): Promise<Buffer | null> =>
        media.uploadState === 'stored' ? (download ??= server.original(media)) : null;
      const place = { chartId: media.patientId, mrn: patient?.mrn ?? '', stem, extension: EXTENSIONS[media.kind] };
      original = { ...place, version: media.sha256, content };
      if (marks && media.kind === 'photo') {
        const draw = async (): Promise<Buffer | null> => {
          const photo = await content();
          return photo && (await import('../pictures')).markedCopy(media, marks, photo);
        };
        marked = { ...place, version: stableId(marks.id, media.rotation, media.flipped), content: draw };
      }
    }
    const slot: Slot = { ownerId: job.id, role: 'original' };
    await this.files.update(slot, original, requireCurrent, (outcome) => {
      conclude(outcome);
      reports.noteDelivery(job.id, this.name, outcome.isThere);
    });
    // It takes the original's number, so that the two sort together.
    const path = this.files.pathOf(slot);
    const beside = marked && path ? { ...marked, stem: path.replace(/\.jpg$/, ' marked') } : null;
    await this.files.update({ ...slot, role: 'marked' }, beside, requireCurrent, conclude);
  }

  private listStranded({ ownerId, mrn, path }: WrittenFile, filing: Filing | undefined): void {
    this.parts.reports.noteStrayCopy({
      id: stableId(ownerId, path),
      output: this.name,
      mediaId: ownerId,
      mrn,
      // Every such name starts with its date.
      date: calendarDateOf(parse(path).name),
      reason: filing ? 'moved' : 'deleted',
      uid: null,
    });
  }

  private async updateIndex(job: Job): Promise<void> {
    const { charts, queue } = this.parts;
    queue.requireCurrent(job);
    const chart = charts.liveChart(job.id);
    let wanted: Wanted | null = null;
    if (chart) {
      const folder = `${this.chartFolder(job.id, chart.patient)}/`;
      const text = indexOf(charts, job.id, (slot) => {
        const path = this.files.pathOf(slot);
        return path?.startsWith(folder) ? path.slice(folder.length) : undefined;
      });
      const place = { chartId: job.id, mrn: chart.patient?.mrn ?? '', stem: `${folder}index`, extension: '.csv' };
      wanted = { ...place, version: sha256Of(text), content: async () => Buffer.from(text) };
    }
    await this.files.update({ ownerId: job.id, role: 'index' }, wanted, () => queue.requireCurrent(job));
  }

  private async findMissingFiles(): Promise<void> {
    const { state, queue } = this.parts;
    const files = state.all<WrittenFile>(
      'select * from files where number > ? and inPlace order by number limit ?',
      Number(state.setting('checkedUpTo') ?? 0),
      CHECKED_FILES,
    );
    const missing: WrittenFile[] = [];
    for (const file of files) if (!(await this.share.exists(file.path))) missing.push(file);
    await this.share.requireMounted();
    state.atomically(() => {
      for (const { ownerId, role } of missing) queue.add(this.name, role === 'index' ? 'index' : 'file', ownerId);
      state.set('checkedUpTo', String(files.length < CHECKED_FILES ? 0 : files.at(-1)?.number));
    });
  }
}
