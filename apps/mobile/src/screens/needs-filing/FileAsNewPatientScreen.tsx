import type { Bundle, PatientDetails } from '@clinic-photos/domain';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useEngine } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { toValues } from '@/screens/patient-form/patient-values';
import { PatientForm } from '@/screens/patient-form/PatientForm';
import { BundleGate } from './BundleGate';
import { useFileBundle } from './useFileBundle';

function NewOwnerForm({ bundle }: { bundle: Bundle }): ReactElement {
  const { write } = useEngine();
  const fileTo = useFileBundle(bundle.id);
  const createdId = useRef<string>(null);

  async function save(details: PatientDetails): Promise<void> {
    // Where the filing failed after the patient was saved, a second try must not meet their own MRN.
    if (createdId.current) await write.editPatient(createdId.current, details);
    createdId.current ??= await write.createPatient(details);
    await fileTo(createdId.current);
  }

  return <PatientForm initial={toValues(bundle.typedPatient ?? {})} onSave={save} />;
}

export function FileAsNewPatientScreen({ route }: ScreenProps<'FileAsNewPatient'>): ReactElement {
  return (
    <BundleGate bundleId={route.params.bundleId}>{(_chart, bundle) => <NewOwnerForm bundle={bundle} />}</BundleGate>
  );
}
