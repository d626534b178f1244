import type { Bundle } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PatientPicker, PatientSummary } from '@/components/chart/PatientPicker';
import { Field } from '@/components/Field';
import { Form, useSubmit } from '@/components/form';
import { Screen } from '@/components/Screen';
import { useEngine } from '@/engine';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { cx } from '@/theme';
import { BundleFacts } from './BundleFacts';
import { BundleGate } from './BundleGate';
import { BundlePhotos } from './BundlePhotos';
import { DeleteBundleDialog } from './DeleteBundleDialog';
import { HeldWork } from './HeldWork';
import { useFileBundle } from './useFileBundle';

const SIDE_BY_SIDE_FROM = 760;
const filingSchema = z.object({ patientId: z.string().min(1, 'Choose the patient') });

function FilingChoices({ chart, bundle }: { chart: Chart; bundle: Bundle }): ReactElement {
  const { records } = useEngine();
  const navigation = useNavigation<Navigation>();
  const [deleting, setDeleting] = useState(false);
  const fileTo = useFileBundle(bundle.id);
  const suggested = records.findPatient(bundle.suggestedPatientId ?? '');
  // Work on records that are already in a chart can belong to nobody else.
  const isOnlyHeldWork = !!bundle.heldWork?.length && chart.media.length === 0 && chart.episodes.length === 0;
  const owner = isOnlyHeldWork && suggested && !suggested.deleted ? suggested : null;
  const form = useForm({ resolver: zodResolver(filingSchema), values: { patientId: owner?.id ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'patientId' });
  const submit = useSubmit(form, ({ patientId }) => fileTo(patientId));

  return (
    <View className="gap-2">
      <Form form={form} onSubmit={submit} submitLabel="File to this patient">
        {owner ? (
          <Field label="Patient">
            <Card className="flex-row">
              <PatientSummary patient={owner} />
            </Card>
          </Field>
        ) : (
          <PatientPicker
            label="Patient"
            patientId={field.value}
            onChange={field.onChange}
            suggestions={suggested ? [suggested] : []}
            error={fieldState.error?.message}
          />
        )}
      </Form>
      {!owner && (
        <Button
          label="File to a new patient"
          variant="tinted"
          onPress={() => navigation.navigate('FileAsNewPatient', { bundleId: bundle.id })}
        />
      )}
      <Button label="Delete" variant="plainDestructive" onPress={() => setDeleting(true)} />
      {deleting && <DeleteBundleDialog bundleId={bundle.id} onClose={() => setDeleting(false)} />}
    </View>
  );
}

export function FileBundleScreen({ route }: ScreenProps<'FileBundle'>): ReactElement {
  const [room, onLayout] = useLayoutSize();
  const beside = (room?.width ?? 0) >= SIDE_BY_SIDE_FROM;
  return (
    <View testID="file-bundle" className="flex-1" onLayout={onLayout}>
      <BundleGate bundleId={route.params.bundleId}>
        {(chart, bundle) => (
          <Screen
            scroll
            width={beside ? 'wide' : 'form'}
            className={cx('px-5 pb-8 pt-2', beside && 'flex-row justify-center gap-8')}
          >
            {chart.media.length + chart.heldAnnotations.length + chart.comparisons.length > 0 && (
              <View className={cx(beside && 'flex-1')}>
                <BundlePhotos chart={chart} />
                <HeldWork chart={chart} bundle={bundle} />
              </View>
            )}
            <View className={cx(beside && 'max-w-form flex-1')}>
              <BundleFacts chart={chart} bundle={bundle} />
              <FilingChoices chart={chart} bundle={bundle} />
            </View>
          </Screen>
        )}
      </BundleGate>
    </View>
  );
}
