import pLimit from 'p-limit';
import { Outage } from '../errors';
import type { Worker } from '../lane';
import type { Output, Parts } from '../output';
import type { Job } from '../queue';
import { stableId } from '../reports';
import { Associations, JPEG, NOTE_CLASS, PHOTO_CLASS, Refused } from './associations';
import { type FiledPhoto, labelsOf, photoObject, type Place, placeOf, rejectionNote, uidOf } from './objects';
import { pixelsOf } from './pixels';
import type { PacsSettings } from './settings';

/**
 * One photo under one set of labels. It is `offered` from just before it is sent, since it may then have arrived;
 * `recalled` once it is wrong; and `rejected` once its note has gone.
 */
interface Instance {
  uid: string;
  chartId: string;
  labels: string;
  place: string;
  status: 'offered' | 'sent' | 'recalled' | 'rejected';
}

const isLive = ({ status }: Instance): boolean => status === 'offered' || status === 'sent';

/** Sends each filed photo by C-STORE, and takes back what has since become wrong. */
export class PacsOutput implements Output {
  readonly name = 'pacs';
  readonly workers: Worker[] = [
    { lane: 'pacs', width: 6, work: (job) => this.work(job) },
    { lane: 'recall', width: 1, work: async ({ id }) => this.recallOutdated(id) },
  ];
  private readonly associations: Associations;
  /** A decoded photo takes tens of megabytes, several times over. */
  private readonly oneUncompressed = pLimit(1);

  constructor(
    settings: PacsSettings,
    private readonly parts: Parts,
  ) {
    const { state, queue } = parts;
    this.associations = new Associations(settings);
    // A PACS is known by its title, so a new address alone sends nothing again.
    if (state.setting('pacsTitle') === settings.title) return;
    state.atomically(() => {
      state.set('pacsTitle', settings.title);
      state.run(`update instances set status = 'offered' where status = 'sent'`);
      queue.addEveryFile('pacs');
    });
  }

  close(): void {
    this.associations.close();
  }

  private photoOf(mediaId: string): FiledPhoto | undefined {
    const filing = this.parts.charts.filingOf(mediaId);
    return filing?.patient && filing.media.kind === 'photo' ? { ...filing, patient: filing.patient } : undefined;
  }

  private instancesOf(mediaId: string): Instance[] {
    return this.parts.state.all('select * from instances where mediaId = ?', mediaId);
  }

  private setStatus(uid: string, status: Instance['status'], from: Instance['status']): boolean {
    const sql = 'update instances set status = ? where uid = ? and status = ?';
    return this.parts.state.run(sql, status, uid, from).changes > 0;
  }

  /** Many a PACS stores a rejection note and goes on showing the photo, so a person is asked to remove it too. */
  private recallOutdated(mediaId: string): void {
    const { state, charts, reports } = this.parts;
    const photo = this.photoOf(mediaId);
    const labels = photo && labelsOf(photo);
    const outdated = this.instancesOf(mediaId).filter((instance) => isLive(instance) && instance.labels !== labels);
    for (const { uid, chartId, place, status } of outdated) {
      const { study, date } = JSON.parse(place) as Place;
      const isFiled = charts.filingOf(mediaId) !== undefined;
      const reason = !isFiled ? 'deleted' : photo?.patient.id === chartId ? 'corrected' : 'moved';
      state.atomically(() => {
        this.setStatus(uid, 'recalled', status);
        reports.noteStrayCopy({ id: stableId(uid), output: 'pacs', mediaId, mrn: study.PatientID, date, reason, uid });
        reports.noteDelivery(mediaId, 'pacs', false);
      });
    }
  }

  private async work(job: Job): Promise<void> {
    this.recallOutdated(job.id);
    // A note that the PACS refuses does not hold back the photo, nor the other way round.
    const results = await Promise.allSettled([this.sendNotes(job.id), this.sendPhoto(job)]);
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }

  private async sendNotes(mediaId: string): Promise<void> {
    for (const { uid, place } of this.instancesOf(mediaId).filter(({ status }) => status === 'recalled')) {
      await this.associations.use(async (association) => {
        // Where the PACS takes no notes at all, the administrator's list is the only way.
        const [syntax] = association.syntaxesFor(NOTE_CLASS);
        if (syntax) await association.store(rejectionNote(JSON.parse(place) as Place, uid, syntax));
      });
      this.setStatus(uid, 'rejected', 'recalled');
    }
  }

  private async sendPhoto(job: Job): Promise<void> {
    const { state, queue, reports, server } = this.parts;
    const photo = this.photoOf(job.id);
    if (!photo) return;
    const labels = labelsOf(photo);
    const alike = this.instancesOf(job.id).filter((instance) => instance.labels === labels);
    const earlier = alike.find(isLive);
    if (earlier?.status === 'sent') return reports.noteDelivery(job.id, 'pacs', true);
    if (photo.media.uploadState !== 'stored') return;
    // A photo that comes back to labels that were rejected needs a UID that was not.
    const uid = earlier?.uid ?? uidOf(job.id, labels, alike.length);

    // Asked first, so that a PACS which is down causes no downloads.
    const syntax = await this.photoSyntax();
    const original = await server.original(photo.media);
    const send = async (): Promise<void> => {
      const object = photoObject(photo, uid, await pixelsOf(photo.media, original, syntax === JPEG), syntax);
      await this.associations.use((association) => {
        queue.requireCurrent(job);
        if (!association.syntaxesFor(PHOTO_CLASS).includes(syntax)) throw this.takesNoPhotos();
        const sql = `insert or ignore into instances values (?, ?, ?, ?, ?, 'offered')`;
        state.run(sql, uid, job.id, photo.patient.id, labels, JSON.stringify(placeOf(photo)));
        return association.store(object);
      });
    };
    try {
      await (syntax === JPEG ? send() : this.oneUncompressed(send));
    } catch (error) {
      const neverArrived = error instanceof Refused && !earlier;
      if (neverArrived) state.run(`delete from instances where uid = ? and status = 'offered'`, uid);
      throw error;
    }
    state.atomically(() => {
      if (this.setStatus(uid, 'sent', 'offered')) reports.noteDelivery(job.id, 'pacs', true);
    });
  }

  private async photoSyntax(): Promise<string> {
    const syntaxes = await this.associations.syntaxesFor(PHOTO_CLASS);
    const syntax = syntaxes.includes(JPEG) ? JPEG : syntaxes[0];
    if (!syntax) throw this.takesNoPhotos();
    return syntax;
  }

  private takesNoPhotos(): Outage {
    return new Outage('The PACS does not accept VL Photographic Images');
  }
}
