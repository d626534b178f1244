import {
  type Bundle,
  type Change,
  type ChangeType,
  CHART_TYPES,
  mrnKey,
  RECORD_TYPES,
  type Patient,
  type PatientAlias,
} from '@clinic-photos/domain';
import { shallow } from 'zustand/vanilla/shallow';
import type { Outbox } from '../outbox/outbox';
import { Digests } from '../replica/digests';
import { RecordSet } from '../replica/record-set';
import type { Replica } from '../replica/replica';
import type { Directory, ListedType } from '../types';
import { Finder } from './finder';
import { PatientIndex } from './patient-index';
import { Overlay } from './unsent-changes';

const UNLISTED: readonly ChangeType[] = [...CHART_TYPES, 'patient', 'patientAlias', 'bundle', 'conflict', 'user'];
const LISTED_TYPES = RECORD_TYPES.filter((type) => !UNLISTED.includes(type)) as ListedType[];

function listsOf(list: (type: ListedType) => readonly object[]): Directory['records'] {
  return Object.fromEntries(LISTED_TYPES.map((type) => [type, list(type)])) as Directory['records'];
}

export const EMPTY_DIRECTORY: Directory = {
  patients: [],
  finder: new Finder({
    everyone: [],
    listed: [],
    digests: new Digests(),
    records: new RecordSet(),
    findByMrn: () => null,
  }),
  staff: new Map(),
  shotLists: [],
  bundles: [],
  deletedBundles: [],
  conflicts: [],
  records: listsOf(() => []),
};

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
  private overlay: Overlay | null = null;
  private overlaidIds: string[] = [];
  private finderInputs: unknown[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
  ) {
    this.refresh(null);
  }

  /** `pulled` is what changed in the replica, or null where anything may have. */
  refresh(pulled: readonly Change[] | null): void {
    if (!this.overlay || pulled?.length !== 0) this.overlay = new Overlay(this.replica.directory);
    const records = this.overlay.lay(this.outbox.entries, this.replica.bookmark.position);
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

    const { staff, bundles, deletedBundles, conflicts, records: listed } = this.directory;
    const lists = listsOf((type) => unlessSame<object>(listed[type], records.all(type)));
    const staffChanged = !pulled || pulled.some(({ type }) => type === 'user');
    const bundlesThatAre = (wanted: Bundle['status']): Bundle[] =>
      records.all('bundle').filter(({ status }) => status === wanted);
    const directory = {
      patients: this.index.listed,
      finder: this.currentFinder(),
      staff: staffChanged ? new Map(records.all('user').map((user) => [user.id, user])) : staff,
      records: shallow(lists, listed) ? listed : lists,
      shotLists: lists.shotList,
      bundles: unlessSame(bundles, bundlesThatAre('open')),
      deletedBundles: unlessSame(deletedBundles, bundlesThatAre('deleted')),
      conflicts: unlessSame(
        conflicts,
        records.all('conflict').filter(({ status }) => status === 'open'),
      ),
    };
    if (!shallow(directory, this.directory)) this.directory = directory;
  }

  findPatient(id: string): Patient | null {
    return this.records.get('patient', this.records.resolvePatientId(id)) ?? null;
  }

  /** The MRN's holder, or else the chart into which a patient who had it was merged. */
  findByMrn(mrn: string): Patient | null {
    const key = mrnKey(mrn);
    const hadIt = ({ id, merge }: PatientAlias): boolean =>
      mrnKey((merge?.duplicate ?? this.records.get('patient', id))?.mrn ?? '') === key;
    const holder = this.index.findByMrn(mrn);
    const alias = !holder && key && this.records.all('patientAlias').find(hadIt);
    return alias ? this.findPatient(alias.id) : holder;
  }

  /** A new one only where a search could give another result, since screens then search again. */
  private currentFinder(): Finder {
    const {
      records,
      replica: { digests },
      index: { everyone, listed },
    } = this;
    const unsent = this.outbox.entries.filter(({ envelope }) => envelope.kind !== 'logEvent');
    const inputs = [everyone, digests, digests.version, unsent.length, unsent.at(-1)?.envelope.id];
    if (shallow(inputs, this.finderInputs)) return this.directory.finder;
    this.finderInputs = inputs;
    return new Finder({ everyone, listed, digests, records, findByMrn: (mrn) => this.findByMrn(mrn) });
  }

  private unmerged(id: string): Patient | null {
    return this.records.get('patientAlias', id) ? null : (this.records.get('patient', id) ?? null);
  }
}
