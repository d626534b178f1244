import { type DateHabits, dateHabitsOf, daysBetween, matcherFor, type Patient } from '@clinic-photos/domain';
import { type Digest, digestChart, digestPerson, type Digests } from '../replica/digests';
import type { RecordSet } from '../replica/record-set';
import type { Listing } from '../types';

const RECENT_DAYS = 14;
const MRN_SORT_WIDTH = 32;

export type ListScope = 'all' | 'today' | 'mine' | 'recent';
export type ListOrder = 'firstName' | 'lastName' | 'mrn' | 'lastPhoto';

export interface FiledPair {
  patientId: string;
  comparisonId: string;
}

interface FinderSource {
  /** In the order of first names, with the deleted. */
  everyone: readonly Listing[];
  listed: readonly Listing[];
  digests: Pick<Digests, 'get'>;
  /** Its own records are the unsent work. */
  records: RecordSet;
  findByMrn(mrn: string): Patient | null;
}

let deviceHabits: DateHabits | undefined;

function sortedBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ item }) => item);
}

/** The search and the lists, over one state of the directory. It opens no chart. */
export class Finder {
  private unsent: Map<string, Digest> | undefined;
  private inOrder: Digest[] | undefined;

  constructor(private readonly source: FinderSource) {}

  digestOf(patientId: string): Digest {
    this.unsent ??= this.digestUnsent();
    return this.unsent.get(patientId) ?? this.source.digests.get(patientId);
  }

  /** Call it when a search is about to be typed, so that the first key does not pay for this. */
  prepare(): void {
    deviceHabits ??= dateHabitsOf();
    this.digestsInOrder();
  }

  /** An exact MRN first, then those who match by who they are, then by their care, then the deleted if asked for. */
  search(query: string, { withDeleted = false, habits = (deviceHabits ??= dateHabitsOf()) } = {}): Listing[] {
    const matches = matcherFor(query, habits);
    const exactId = this.source.findByMrn(query.trim())?.id;
    const found = { exact: [] as Listing[], identity: [] as Listing[], care: [] as Listing[], gone: [] as Listing[] };
    const { everyone } = this.source;
    const digests = this.digestsInOrder();
    for (let at = 0; at < everyone.length; at++) {
      const listing = everyone[at] as Listing;
      if (listing.deleted && !withDeleted) continue;
      const match = matches(listing.searchKey, digests[at] as Digest);
      if (exactId && listing.id === exactId) found.exact.push(listing);
      else if (match) found[listing.deleted ? 'gone' : match].push(listing);
    }
    return found.exact.concat(found.identity, found.care, found.gone);
  }

  list(scope: ListScope, order: ListOrder, viewer: { userId: string; today: string }): readonly Listing[] {
    const { userId, today } = viewer;
    const isRecent = (date: string): boolean => Math.abs(daysBetween(date, today)) <= RECENT_DAYS;
    const belongs = {
      today: (of: Digest): boolean => [of.addedOn, of.lastPhotoOn, ...of.procedureDates].includes(today),
      mine: (of: Digest): boolean => of.addedBy === userId || of.staffIds.includes(userId),
      recent: (of: Digest): boolean => isRecent(of.addedOn) || isRecent(of.lastPhotoOn),
    };
    const { listed } = this.source;
    const members = scope === 'all' ? listed : listed.filter(({ id }) => belongs[scope](this.digestOf(id)));
    if (order === 'firstName') return members;
    const sorted = sortedBy(members, (listing) => this.sortKeyOf(listing, order));
    return order === 'lastPhoto' ? sorted.reverse() : sorted;
  }

  sortKeyOf({ id, searchKey, receivedAt }: Listing, order: ListOrder): string {
    switch (order) {
      case 'firstName':
        return searchKey;
      case 'lastName':
        return this.digestOf(id).lastName || searchKey;
      case 'mrn':
        return searchKey
          .slice(searchKey.lastIndexOf(' ') + 1)
          .replace(/\d+/g, (number) => number.padStart(MRN_SORT_WIDTH, '0'));
      case 'lastPhoto':
        return this.digestOf(id).lastPhotoOn + String(receivedAt).padStart(15, '0');
    }
  }

  /** The filed comparisons of the patients who match, the latest first. */
  album(query: string): FiledPair[] {
    const patients = query.trim() ? this.search(query) : this.source.listed;
    const filed = patients.flatMap(({ id: patientId }) =>
      this.digestOf(patientId).filed.map(([comparisonId, at]) => ({ patientId, comparisonId, at })),
    );
    return sortedBy(filed, ({ at }) => at).reverse();
  }

  private digestsInOrder(): Digest[] {
    return (this.inOrder ??= this.source.everyone.map(({ id }) => this.digestOf(id)));
  }

  /** Unsent work only adds to a chart's digest. What it takes away goes once the server has answered. */
  private digestUnsent(): Map<string, Digest> {
    const { records, digests } = this.source;
    const unsent = new Map<string, Digest>();
    const work = [...records.own('episode'), ...records.own('media'), ...records.own('comparison')];
    for (const id of new Set(work.map(({ patientId }) => records.resolvePatientId(patientId)))) {
      const [held, added] = [digests.get(id), digestChart(records, (of) => records.resolvePatientId(of) === id)];
      unsent.set(id, {
        ...held,
        chartWords: held.chartWords + added.chartWords,
        episode: added.episode ?? held.episode,
        lastPhotoOn: added.lastPhotoOn > held.lastPhotoOn ? added.lastPhotoOn : held.lastPhotoOn,
        procedureDates: [...held.procedureDates, ...added.procedureDates],
        staffIds: [...held.staffIds, ...added.staffIds],
        filed: [...new Map([...held.filed, ...added.filed])],
      });
    }
    for (const patient of records.own('patient')) {
      unsent.set(patient.id, { ...(unsent.get(patient.id) ?? digests.get(patient.id)), ...digestPerson(patient) });
    }
    return unsent;
  }
}
