import { mrnKey, type Patient, patientSearchKey, searchWords } from '@clinic-photos/domain';
import { shallow } from 'zustand/vanilla/shallow';

interface Row {
  searchKey: string;
  patient: Patient;
}

function rowOf(patient: Patient): Row {
  return { searchKey: patientSearchKey(patient), patient };
}

// Keys are already folded, so plain order is right and far quicker than a collator.
function bySearchKey(first: Row, second: Row): number {
  if (first.searchKey !== second.searchKey) return first.searchKey < second.searchKey ? -1 : 1;
  return first.patient.id < second.patient.id ? -1 : 1;
}

/** Patients in order, by MRN and by search words. */
export class PatientIndex {
  listed: readonly Patient[] = [];
  /** Those of `listed`, in its order, so that a search reads nothing else. */
  private searchKeys: readonly string[] = [];
  private readonly byId = new Map<string, Patient>();
  /** Two patients share an MRN while one of them, made offline, has not yet met the other. */
  private readonly byMrn = new Map<string, Patient[]>();

  constructor(patients: readonly Patient[] = []) {
    this.replace([], patients);
  }

  /** A null patient is removed. */
  update(patients: ReadonlyMap<string, Patient | null>): void {
    const changed = [...patients].filter(([id, patient]) => !shallow(this.byId.get(id) ?? null, patient));
    if (changed.length === 0) return;
    this.replace(
      changed.flatMap(([id]) => this.byId.get(id) ?? []),
      changed.flatMap(([, patient]) => patient ?? []),
    );
  }

  search(query: string): readonly Patient[] {
    const words = searchWords(query);
    if (words.length === 0) return this.listed;
    const { searchKeys } = this;
    return this.listed.filter((_patient, at) => {
      for (const word of words) if (!searchKeys[at]?.includes(word)) return false;
      return true;
    });
  }

  /** The patient whom the server knows comes before one made on this device. */
  findByMrn(mrn: string): Patient | null {
    const holders = this.byMrn.get(mrnKey(mrn)) ?? [];
    return holders.find(({ seq }) => seq > 0) ?? holders[0] ?? null;
  }

  private replace(leaving: readonly Patient[], joining: readonly Patient[]): void {
    for (const patient of leaving) {
      const key = mrnKey(patient.mrn);
      this.byMrn.set(key, this.byMrn.get(key)?.filter((holder) => holder !== patient) ?? []);
      this.byId.delete(patient.id);
    }
    for (const patient of joining) {
      const key = mrnKey(patient.mrn);
      this.byMrn.set(key, this.byMrn.get(key)?.concat(patient) ?? [patient]);
      this.byId.set(patient.id, patient);
    }
    const rowsOf = (patients: readonly Patient[]): Row[] =>
      patients
        .filter(({ deleted }) => !deleted)
        .map(rowOf)
        .sort(bySearchKey);
    this.merge(rowsOf(leaving), rowsOf(joining));
  }

  /** Both are in order. Every photo changes its patient, so the others are only copied, never compared again. */
  private merge(leaving: readonly Row[], joining: readonly Row[]): void {
    const gaps = leaving.map((row) => this.placeOf(row));
    const listed: Patient[] = [];
    const searchKeys: string[] = [];
    let [from, gap] = [0, 0];
    const keepUpTo = (end: number): void => {
      for (; from < end; from++) {
        if (from === gaps[gap]) {
          gap++;
          continue;
        }
        listed.push(this.listed[from] as Patient);
        searchKeys.push(this.searchKeys[from] as string);
      }
    };
    for (const row of joining) {
      keepUpTo(this.placeOf(row));
      listed.push(row.patient);
      searchKeys.push(row.searchKey);
    }
    keepUpTo(this.listed.length);
    this.listed = listed;
    this.searchKeys = searchKeys;
  }

  /** How many listed patients come before the row. */
  private placeOf(row: Row): number {
    let low = 0;
    let high = this.listed.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const listed = { searchKey: this.searchKeys[middle], patient: this.listed[middle] } as Row;
      if (bySearchKey(listed, row) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
