import type { Change, Patient } from '@clinic-photos/domain';
import { shallow } from 'zustand/vanilla/shallow';
import type { Outbox } from '../outbox/outbox';
import { RecordSet } from '../replica/record-set';
import type { Replica } from '../replica/replica';
import type { Directory } from '../types';
import { PatientIndex } from './patient-index';
import { applyUnsent } from './unsent-changes';

export const EMPTY_DIRECTORY: Directory = { patients: [], staff: new Map(), shotLists: [], bundles: [] };

function unlessSame<Item>(previous: readonly Item[], next: readonly Item[]): readonly Item[] {
  return previous.length === next.length && next.every((item, index) => shallow(item, previous[index]))
    ? previous
    : next;
}

function patientsAndAliasesOf(records: RecordSet): { id: string }[] {
  return [...records.own('patient'), ...records.own('patientAlias')];
}

/** The clinic-wide records with the outbox laid over them, refreshed for only the patients that changed. */
export class DirectoryView {
  directory = EMPTY_DIRECTORY;
  records = new RecordSet();
  index = new PatientIndex();
  private overlaidIds: string[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
  ) {
    this.refresh(null);
  }

  /** `pulled` is what changed in the replica, or null where anything may have. */
  refresh(pulled: readonly Change[] | null): void {
    const records = new RecordSet(this.replica.directory);
    applyUnsent(records, this.outbox.entries);
    this.records = records;

    const overlaidIds = patientsAndAliasesOf(records).map(({ id }) => id);
    if (!pulled) this.index = new PatientIndex(this.replica.roster);
    const pulledIds = (pulled?.map(({ record }) => record) ?? patientsAndAliasesOf(this.replica.directory)).map(
      ({ id }) => id,
    );
    this.index.update(
      new Map([...pulledIds, ...this.overlaidIds, ...overlaidIds].map((id) => [id, this.unmerged(id)])),
    );
    this.overlaidIds = overlaidIds;

    const { staff, shotLists, bundles } = this.directory;
    const staffChanged = !pulled || pulled.some(({ type }) => type === 'user');
    const directory = {
      patients: this.index.listed,
      staff: staffChanged ? new Map(records.all('user').map((user) => [user.id, user])) : staff,
      shotLists: unlessSame(shotLists, records.all('shotList')),
      bundles: unlessSame(
        bundles,
        records.all('bundle').filter(({ status }) => status === 'open'),
      ),
    };
    if (!shallow(directory, this.directory)) this.directory = directory;
  }

  findPatient(id: string): Patient | null {
    return this.records.get('patient', this.records.resolvePatientId(id)) ?? null;
  }

  private unmerged(id: string): Patient | null {
    return this.records.get('patientAlias', id) ? null : (this.records.get('patient', id) ?? null);
  }
}
