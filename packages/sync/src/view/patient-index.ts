import { mrnKey, type Patient, patientSearchKey, searchWords } from '@clinic-photos/domain';
import { shallow } from 'zustand/vanilla/shallow';

interface Row {
  searchKey: string;
  patient: Patient;
}

// Keys are already folded, so plain order is right and far quicker than a collator.
function bySearchKey(first: Row, second: Row): number {
  if (first.searchKey !== second.searchKey) return first.searchKey < second.searchKey ? -1 : 1;
  return first.patient.id < second.patient.id ? -1 : 1;
}

/** Patients in order, by MRN and by search words. */
export class PatientIndex {
  listed: readonly Patient[] = [];
  private rows: Row[] = [];
  private readonly byId = new Map<string, Patient>();
  /** Two patients share an MRN while one of them, made offline, has not yet met the other. */
  private readonly byMrn = new Map<string, Patient[]>();

  /** A null patient is removed. */
  update(patients: ReadonlyMap<string, Patient | null>): void {
    const changed = new Map([...patients].filter(([id, patient]) => !shallow(this.byId.get(id) ?? null, patient)));
    if (changed.size === 0) return;
    const rows = this.rows.filter(({ patient }) => !changed.has(patient.id));
    for (const [id, patient] of changed) {
      this.forget(id);
      if (!patient) continue;
      this.byId.set(id, patient);
      const key = mrnKey(patient.mrn);
      this.byMrn.set(key, [...(this.byMrn.get(key) ?? []), patient]);
      if (!patient.deleted) rows.push({ searchKey: patientSearchKey(patient), patient });
    }
    this.rows = rows.sort(bySearchKey);
    this.listed = this.rows.map(({ patient }) => patient);
  }

  search(query: string): readonly Patient[] {
    const words = searchWords(query);
    if (words.length === 0) return this.listed;
    return this.rows
      .filter(({ searchKey }) => words.every((word) => searchKey.includes(word)))
      .map(({ patient }) => patient);
  }

  /** The patient whom the server knows comes before one made on this device. */
  findByMrn(mrn: string): Patient | null {
    const holders = this.byMrn.get(mrnKey(mrn)) ?? [];
    return holders.find(({ seq }) => seq > 0) ?? holders[0] ?? null;
  }

  private forget(id: string): void {
    const patient = this.byId.get(id);
    if (!patient) return;
    const key = mrnKey(patient.mrn);
    this.byMrn.set(key, this.byMrn.get(key)?.filter((holder) => holder.id !== id) ?? []);
    this.byId.delete(id);
  }
}
