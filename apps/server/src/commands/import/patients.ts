import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { groupBy, isSamePerson, mrnKey, type PatientDetails, perform, Refusal } from '@clinic-photos/domain';
import { loadEntries } from '../../features/charts/icd/store';
import { commitLedger } from '../../features/charts/records/operations';
import { type PatientOptions, readPatientRows } from './patient-rows';
import type { Holder, ImportRun } from './run';

/** Each write holds up a server that is running beside it, which needs a moment between two to get its turn. */
const PATIENTS_PER_WRITE = 500;
const PAUSE_MS = 10;
const SAMPLES_SHOWN = 10;

interface Row {
  number: number;
  details: PatientDetails;
}

const describe = ({ fullName, dob, sex }: PatientDetails): string => `${fullName}, born ${dob}, sex ${sex}`;
const withoutZeros = (mrn: string): string => mrnKey(mrn).replace(/^0+/, '');

/** Why these details may not go under an MRN that is taken. Null where it is the same person's. */
export function objectionTo(details: PatientDetails, { patient, details: held }: Holder): string | null {
  if (![patient, held].some((each) => isSamePerson(each, details))) {
    return `This MRN is that of ${describe(patient)}, and not of ${describe(details)}.`;
  }
  return patient.deleted ? 'This patient has been deleted. Restore them in the app.' : null;
}

/** All of them or none, in one write. Resolves to their ids. */
export async function addPatients(
  run: ImportRun,
  patients: readonly (PatientDetails & { id?: string })[],
): Promise<string[]> {
  const inputs = patients.map(({ id = randomUUID(), ...details }) => ({ ...details, id }));
  const ids = inputs.map(({ id }) => id);
  if (!run.isDry) {
    await run.write((write) =>
      commitLedger(write, run.services.vault, { mrns: patients.map(({ mrn }) => mrn) }, (ledger) => {
        for (const type of ['patient', 'bundle', 'patientAlias'] as const) ledger.expect(type, ids);
        for (const input of inputs) perform(ledger, { name: 'createPatient', input, targetId: '' });
      }),
    );
  }
  run.noteAdded('patient', ids.length);
  return ids;
}

export async function importPatients(run: ImportRun, file: string, options: PatientOptions): Promise<void> {
  const [rows, holders] = [await readPatientRows(file, options), await run.holders()];
  const leaveOut = (number: number, mrn: string, why: string): void =>
    run.leaveOut(`row ${number}${mrn && ` (${mrn})`}`, why);
  const diagnoses = new Map((await loadEntries(run.scope.db)).map((entry) => [entry.code, entry]));
  const readable = rows.flatMap((row): Row[] => {
    if ('problem' in row) return (leaveOut(row.number, row.mrn, row.problem), []);
    const known = diagnoses.get(row.details.diagnosisCode ?? '');
    const diagnosis = known && { diagnosisTitle: row.details.diagnosisTitle ?? known.title, diagnosisUri: known.uri };
    return [{ number: row.number, details: { ...row.details, ...diagnosis } }];
  });

  const lookalikes = groupBy([...holders.values()], ({ details }) => withoutZeros(details.mrn));
  const fresh: Row[] = [];
  for (const [key, same] of groupBy(readable, ({ details }) => mrnKey(details.mrn))) {
    const holder = holders.get(key);
    const [first] = same;
    const rival = same.find(({ details }) => !isSamePerson(details, first.details));
    for (const row of same) {
      const { number, details } = row;
      // A spreadsheet drops leading zeros, and the patient would then get a second chart.
      const lookalike = lookalikes.get(withoutZeros(key))?.find((each) => isSamePerson(each.details, details));
      const objection = holder
        ? objectionTo(details, holder)
        : ((rival && `Rows ${first.number} and ${rival.number} give this MRN to different people.`) ??
          (lookalike && `This patient is there already as ${lookalike.details.mrn}.`) ??
          (row !== first && `It repeats row ${first.number}.`));
      if (objection) leaveOut(number, details.mrn, objection);
      else if (holder) run.noteKnown();
      else fresh.push(row);
    }
  }

  for (const { details } of run.isDry ? fresh.slice(0, SAMPLES_SHOWN) : []) {
    console.log(`Read as: MRN ${details.mrn}, ${describe(details)}`);
  }
  // Ids in order fill the same few pages of each index, and every page that a write touches is encrypted again.
  const ids = fresh.map(() => randomUUID()).sort();
  const numbered = fresh.map(({ number, details }, at) => ({ number, details: { ...details, id: ids[at] } }));
  async function add(some: typeof numbered): Promise<void> {
    try {
      await addPatients(
        run,
        some.map(({ details }) => details),
      );
    } catch (error) {
      // Someone has taken one of the MRNs meanwhile.
      if (!(error instanceof Refusal)) throw error;
      for (const row of some) {
        if (some.length > 1) await add([row]);
        else leaveOut(row.number, row.details.mrn, `${error.message}.`);
      }
    }
  }
  run.begin(fresh.length, 'patients');
  for (let at = 0; at < fresh.length; at += PATIENTS_PER_WRITE) {
    const some = numbered.slice(at, at + PATIENTS_PER_WRITE);
    await add(some);
    run.advance(some.length);
    if (!run.isDry) await pause(PAUSE_MS);
  }
}
