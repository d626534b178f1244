import { type ChangeType, mrnKey, type Patient, type PatientDetails, type RecordOf } from '@clinic-photos/domain';
import progress from 'cli-progress';
import type { AuthoredWrite } from '../../features/charts/records/operations';
import type { Services } from '../../features/services';
import type { Scope } from '../../storage/db/schema';
import { parseRecord, selectRecords } from '../../storage/records/store';

/** The chart that an MRN leads to, and whom it stood for, which differs after a merge. */
export interface Holder {
  patient: Patient;
  details: PatientDetails;
}

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** One import: whose name it writes in, and what it has to report. */
export class ImportRun {
  readonly scope: Scope;
  private readonly added = new Map<string, number>();
  private readonly leftOut: { where: string; why: string }[] = [];
  private known = 0;
  private bar: progress.SingleBar | undefined;

  constructor(
    readonly services: Services,
    private readonly actor: AuthoredWrite['actor'],
    readonly isDry: boolean,
  ) {
    this.scope = { db: services.db, clinicId: actor.clinicId };
  }

  async write<Result>(work: (write: AuthoredWrite) => Promise<Result>): Promise<Result> {
    return (await this.services.writer.write(this.actor, work)).result;
  }

  /** By `mrnKey`. */
  async holders(): Promise<Map<string, Holder>> {
    const aliases = await this.all('patientAlias');
    const patients = new Map((await this.all('patient')).map((patient) => [patient.id, patient]));
    for (const { id } of aliases) patients.delete(id);
    const holders = new Map<string, Holder>();
    for (const { patientId, merge } of aliases) {
      const patient = patients.get(patientId);
      if (patient && merge) holders.set(mrnKey(merge.duplicate.mrn), { patient, details: merge.duplicate });
    }
    for (const patient of patients.values()) holders.set(mrnKey(patient.mrn), { patient, details: patient });
    return holders;
  }

  begin(total: number, nouns: string): void {
    const format = `{bar} {value} of {total} ${nouns}, {eta_formatted} left`;
    this.bar = new progress.SingleBar(
      { format, noTTYOutput: true, notTTYSchedule: 10_000 },
      progress.Presets.shades_classic,
    );
    this.bar.start(total, 0);
  }

  advance(count = 1): void {
    this.bar?.increment(count);
  }

  noteAdded(noun: string, count = 1): void {
    this.added.set(noun, (this.added.get(noun) ?? 0) + count);
  }

  noteKnown(): void {
    this.known++;
  }

  leaveOut(where: string, why: string): void {
    this.leftOut.push({ where, why });
  }

  /** Also after a failure half-way, since what was added by then stays. */
  report(): void {
    if (!this.bar) return;
    this.bar.stop();
    const { compare } = new Intl.Collator('en', { numeric: true });
    for (const { where, why } of this.leftOut.sort((first, second) => compare(first.where, second.where))) {
      // A file's name could otherwise steer the terminal.
      console.log(`Left out ${where}: ${why}`.replace(/\p{Cc}/gu, ' '));
    }
    const added = [...this.added].map(([noun, count]) => counted(count, noun)).join(', ') || 'nothing';
    const outcome = this.isDry ? `Dry run, so nothing was changed. Would add ${added}` : `Added ${added}`;
    console.log(`${outcome}. Already there: ${this.known}. Left out: ${this.leftOut.length}.`);
  }

  private async all<Type extends ChangeType>(type: Type): Promise<RecordOf<Type>[]> {
    return (await selectRecords(this.scope).select('body').where('type', '=', type).execute()).map(parseRecord<Type>);
  }
}
