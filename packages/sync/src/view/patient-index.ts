import { foldText, mrnKey, type Patient } from '@clinic-photos/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { inListOrder, listingOf, Roster } from '../replica/roster';
import type { Listing } from '../types';

/** How many of the listings, which are in order, come before this one. */
function placeOf(listing: Listing, listings: readonly Listing[]): number {
  let [low, high] = [0, listings.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (inListOrder(listings[middle] as Listing, listing) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Both are in order. Every photo changes its patient, so the others are only copied, never compared again. */
function merged(staying: readonly Listing[], joining: readonly Listing[]): Listing[] {
  const all: Listing[] = [];
  let from = 0;
  const keepUpTo = (end: number): void => {
    for (; from < end; from++) all.push(staying[from] as Listing);
  };
  for (const listing of joining) {
    keepUpTo(placeOf(listing, staying));
    all.push(listing);
  }
  keepUpTo(staying.length);
  return all;
}

/** Patients in order and by MRN: the roster, and the changes to it. */
export class PatientIndex {
  listed: readonly Listing[] = [];
  /** With the deleted, who keep their MRNs. */
  everyone: readonly Listing[] = [];
  private readonly changed = new Map<string, Listing | null>();
  /** A screen asks for the same MRN each time that it is drawn. */
  private lastLookUp: { key: string; holders: Patient[] } | null = null;

  constructor(private readonly roster = new Roster()) {
    this.list(roster.listings);
  }

  /** A null patient is removed. */
  update(patients: ReadonlyMap<string, Patient | null>): void {
    const leaving = new Set<Listing>();
    const joining: Listing[] = [];
    for (const [id, patient] of patients) {
      const earlier = this.changed.get(id);
      if (earlier && shallow(earlier.patient, patient)) continue;
      const held = earlier === undefined ? this.roster.find(id) : earlier;
      const next = patient && listingOf(patient);
      if (held) leaving.add(held);
      if (next) joining.push(next);
      this.changed.set(id, next);
    }
    if (leaving.size + joining.length === 0) return;
    const staying = this.everyone.filter((listing) => !leaving.has(listing));
    this.list(merged(staying, joining.sort(inListOrder)));
  }

  /** Two patients share an MRN while one, made offline, has not met the other. The server's comes first. */
  findByMrn(mrn: string): Patient | null {
    const key = mrnKey(mrn);
    if (key !== this.lastLookUp?.key) this.lastLookUp = { key, holders: key ? this.holdersOf(key) : [] };
    const { holders } = this.lastLookUp;
    return holders.find(({ seq }) => seq > 0) ?? holders[0] ?? null;
  }

  private holdersOf(key: string): Patient[] {
    const ending = ` ${foldText(key)}`;
    return this.everyone
      .filter(({ searchKey }) => searchKey.endsWith(ending))
      .map(({ patient }) => patient)
      .filter(({ mrn }) => mrnKey(mrn) === key);
  }

  private list(everyone: readonly Listing[]): void {
    this.lastLookUp = null;
    this.everyone = everyone;
    this.listed = everyone.filter(({ deleted }) => !deleted);
  }
}
