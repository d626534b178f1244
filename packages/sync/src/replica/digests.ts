import {
  calendarDateOf,
  type Episode,
  lastNameKey,
  localDate,
  otherSpellingOf,
  type Patient,
  wordsToFind,
} from '@clinic-photos/domain';
import { deletions, orderedKey, type SealedStore } from '../storage/sealed-store';
import type { RecordSet } from './record-set';

const SEGMENT_PREFIX = 'replica/digests/';
const OPEN_SEGMENT_DIGESTS = 100;
const COMPACTED_SEGMENT_DIGESTS = 1000;
const TOLERATED_CLUTTER = 2000;

export interface PersonDigest {
  dob: string;
  lastName: string;
  personWords: string;
  addedOn: string;
  addedBy: string;
}

export interface ChartDigest {
  chartWords: string;
  /** The title of the episode with the latest procedure or photo. */
  episode: string | null;
  lastPhotoOn: string;
  procedureDates: string[];
  /** Who made its episodes and photos. */
  staffIds: string[];
  /** The comparisons that stand, each with the time of its filing. */
  filed: [id: string, at: string][];
}

/** What the list and the search know of a patient without opening the chart. */
export type Digest = { id: string } & PersonDigest & ChartDigest;

export const NO_DIGEST: Digest = {
  ...{ id: '', dob: '', lastName: '', personWords: '', addedOn: '', addedBy: '' },
  ...{ chartWords: '', episode: null, lastPhotoOn: '', procedureDates: [], staffIds: [], filed: [] },
};

export function digestPerson(patient: Patient): PersonDigest {
  const { fullName, dob, diagnosisCode, diagnosisTitle, createdAt, createdBy } = patient;
  const personWords = wordsToFind([diagnosisCode, diagnosisTitle, otherSpellingOf(fullName)]);
  return {
    dob,
    lastName: lastNameKey(fullName),
    personWords,
    addedOn: createdAt ? localDate(Date.parse(createdAt)) : '',
    addedBy: createdBy,
  };
}

const distinct = (values: readonly string[]): string[] => [...new Set(values)].sort();

/** A chart also holds what has left it, so `isHere` picks its own. */
export function digestChart(chart: Pick<RecordSet, 'own'>, isHere: (patientId: string) => boolean): ChartDigest {
  const episodes = chart.own('episode').filter(({ patientId, deleted }) => !deleted && isHere(patientId));
  const media = chart.own('media').filter(({ patientId, deleted }) => !deleted && isHere(patientId));
  const gone = new Set(chart.own('media').flatMap(({ id, deleted }) => (deleted ? id : [])));
  const lastDates = new Map<string, string>();
  for (const { episodeId, capturedAt } of media) {
    if (capturedAt > (lastDates.get(episodeId) ?? '')) lastDates.set(episodeId, calendarDateOf(capturedAt));
  }
  const activeOn = ({ id, procedureDate }: Episode): string =>
    distinct([procedureDate, lastDates.get(id) ?? '']).at(-1) ?? '';
  const [latest] = [...episodes].sort((first, second) => activeOn(second).localeCompare(activeOn(first)));
  const sites = distinct(media.map(({ bodySite, side }) => `${bodySite ?? ''} ${side ?? ''}`));
  return {
    chartWords: wordsToFind([...distinct(episodes.map(({ title }) => title)), ...sites]),
    episode: latest?.title ?? null,
    lastPhotoOn: distinct([...lastDates.values()]).at(-1) ?? '',
    procedureDates: distinct(episodes.map(({ procedureDate }) => procedureDate)),
    staffIds: distinct([...episodes.map(({ createdBy }) => createdBy), ...media.map(({ capturedBy }) => capturedBy)]),
    filed: chart
      .own('comparison')
      .filter(({ patientId, withdrawn }) => !withdrawn && isHere(patientId))
      .filter(({ beforeMediaId, afterMediaId }) => !gone.has(beforeMediaId) && !gone.has(afterMediaId))
      .map(({ id, createdAt }) => [id, createdAt]),
  };
}

/** Every patient's digest, kept as a log, so that a change costs the same in a clinic of any size. */
export class Digests {
  /** Grows with each change. */
  version = 0;
  private readonly byId = new Map<string, Digest>();
  private open = { number: 0, digests: [] as Digest[] };
  private storedCount = 0;

  get(id: string): Digest {
    return this.byId.get(id) ?? NO_DIGEST;
  }

  get isCluttered(): boolean {
    return this.storedCount > 2 * this.byId.size + TOLERATED_CLUTTER;
  }

  /** A segment at a time, so that the app goes on answering. */
  async load(store: SealedStore): Promise<void> {
    for (const key of await store.keys(SEGMENT_PREFIX)) {
      const [digests] = await store.read<Digest[]>([key]);
      this.open = { number: Number(key.slice(SEGMENT_PREFIX.length)), digests: digests ?? [] };
      for (const digest of this.open.digests) this.byId.set(digest.id, digest);
      this.storedCount += this.open.digests.length;
    }
    this.version++;
  }

  /** Adds what differs to a batch. Call the result once that batch is committed. */
  stage(parts: readonly [id: string, part: Partial<Digest>][], batch: Map<string, unknown>): () => void {
    const next = new Map<string, Digest>();
    for (const [id, part] of parts) next.set(id, { ...(next.get(id) ?? this.get(id)), ...part, id });
    const changed = [...next.values()].filter(
      (digest) => JSON.stringify(digest) !== JSON.stringify(this.get(digest.id)),
    );
    if (changed.length === 0) return () => undefined;
    const { number, digests } = this.open;
    const open =
      digests.length < OPEN_SEGMENT_DIGESTS
        ? { number, digests: [...digests, ...changed] }
        : { number: number + 1, digests: changed };
    batch.set(orderedKey(SEGMENT_PREFIX, open.number), open.digests);
    return () => {
      this.open = open;
      this.storedCount += changed.length;
      this.version++;
      for (const digest of changed) this.byId.set(digest.id, digest);
    };
  }

  /** Nothing may be staged meanwhile. */
  async compact(store: SealedStore): Promise<void> {
    // First, so that a full device does not try again at every change.
    this.storedCount = this.byId.size;
    const writes = deletions(await store.keys(SEGMENT_PREFIX));
    const all = [...this.byId.values()];
    let { number } = this.open;
    for (let from = 0; from < all.length; from += COMPACTED_SEGMENT_DIGESTS) {
      const digests = all.slice(from, from + COMPACTED_SEGMENT_DIGESTS);
      writes.push(await store.seal(orderedKey(SEGMENT_PREFIX, ++number), digests));
    }
    // Before the commit, so that later segments are right whether or not it lands.
    this.open = { number: number + 1, digests: [] };
    await store.commitSealed(writes);
  }
}
