import { type ChangeType, type Patient, patientSearchKey, type RecordOf } from '@clinic-photos/domain';
import type { StoreWrite } from '../ports';
import { DamagedDataError, orderedKey, type SealedStore } from '../storage/sealed-store';
import type { Listing } from '../types';
import { type ChangeTable, packChanges, unpackChanges } from './packed-changes';
import type { RecordSource } from './record-set';

export const ROSTER_PREFIX = 'replica/roster/';
const COLUMNS_KEY = `${ROSTER_PREFIX}columns`;
const PAGE_PREFIX = `${ROSTER_PREFIX}page/`;
/** Part of the stored format: a patient's place in the columns says which page holds them. */
const PAGE_PATIENTS = 250;

type Columns = { [Field in Exclude<keyof Listing, 'patient'>]: Listing[Field][] };
type Page = () => ReadonlyMap<string, Patient>;

export function listingOf(patient: Patient): Listing {
  const { id, deleted, lastReceivedAt } = patient;
  const receivedAt = lastReceivedAt ? Date.parse(lastReceivedAt) : 0;
  return { id, searchKey: patientSearchKey(patient), receivedAt, deleted, patient };
}

/** Keys are already folded, so plain order is right and far quicker than a collator. */
export function inListOrder(first: Listing, second: Listing): number {
  if (first.searchKey !== second.searchKey) return first.searchKey < second.searchKey ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

function pageKeys(patientCount: number): string[] {
  return Array.from({ length: Math.ceil(patientCount / PAGE_PATIENTS) }, (_, page) => orderedKey(PAGE_PREFIX, page));
}

function pageFrom(parse: (() => ChangeTable[]) | null): Page {
  if (!parse) throw new DamagedDataError();
  let page: ReturnType<Page> | (() => ChangeTable[]) = parse;
  return () => {
    if (typeof page !== 'function') return page;
    const changes = page().flatMap(unpackChanges);
    return (page = new Map(changes.map(({ record }) => [record.id, record as Patient])));
  };
}

class StoredListing implements Listing {
  constructor(
    readonly id: string,
    readonly searchKey: string,
    readonly receivedAt: number,
    readonly deleted: boolean,
    private readonly page: Page,
  ) {}

  get patient(): Patient {
    return this.page().get(this.id) as Patient;
  }
}

/**
 * Every patient as of the last compaction, stored in the list's order. Only what searching needs is parsed as the
 * device starts; a record waits until someone looks at it, so a large clinic opens about as soon as a small one.
 */
export class Roster implements RecordSource {
  private readonly byId = new Map<string, Listing>();

  constructor(readonly listings: readonly Listing[] = []) {
    for (const listing of listings) this.byId.set(listing.id, listing);
  }

  static async load(store: SealedStore): Promise<Roster> {
    const [[columns], parsers] = await Promise.all([
      store.read<Columns>([COLUMNS_KEY]),
      store.keys(PAGE_PREFIX).then((keys) => store.readUnparsed<ChangeTable[]>(keys)),
    ]);
    const { id: ids = [], searchKey = [], receivedAt = [], deleted = [] } = columns ?? {};
    if (parsers.length !== pageKeys(ids.length).length) throw new DamagedDataError();
    const pages = parsers.map(pageFrom);
    return new Roster(
      ids.map((id, at) => {
        const page = pages[Math.floor(at / PAGE_PATIENTS)] as Page;
        return new StoredListing(id, searchKey[at] ?? '', receivedAt[at] ?? 0, deleted[at] ?? false, page);
      }),
    );
  }

  /** What stores these listings, which are in order. A page at a time, so that the app goes on answering. */
  static async writesOf(store: SealedStore, listings: readonly Listing[]): Promise<StoreWrite[]> {
    const writes: StoreWrite[] = [];
    for (const [page, key] of pageKeys(listings.length).entries()) {
      const members = listings.slice(page * PAGE_PATIENTS, (page + 1) * PAGE_PATIENTS);
      writes.push(
        await store.seal(key, packChanges(members.map(({ patient }) => ({ type: 'patient', record: patient })))),
      );
    }
    const columns: Columns = {
      id: listings.map(({ id }) => id),
      searchKey: listings.map(({ searchKey }) => searchKey),
      receivedAt: listings.map(({ receivedAt }) => receivedAt),
      deleted: listings.map(({ deleted }) => deleted),
    };
    return [...writes, await store.seal(COLUMNS_KEY, columns)];
  }

  find(id: string): Listing | undefined {
    return this.byId.get(id);
  }

  get<Type extends ChangeType>(type: Type, id: string): RecordOf<Type> | undefined {
    return type === 'patient' ? (this.find(id)?.patient as RecordOf<Type> | undefined) : undefined;
  }

  all<Type extends ChangeType>(type: Type): RecordOf<Type>[] {
    return type === 'patient' ? this.listings.map(({ patient }) => patient as RecordOf<Type>) : [];
  }
}
