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
import { formatMediaCount } from '@/format/media';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { cx } from '@/theme';
import { useSelection } from '../patient-detail/useSelection';
import type { Selection } from '../patient-detail/useSelection';
import { WristbandReader } from '../scan/ScanScreen';
import { BundleFacts } from './BundleFacts';
import { BundleGate } from './BundleGate';
import { BundlePhotos } from './BundlePhotos';
import { DeleteBundleDialog } from './DeleteBundleDialog';
import { HeldWork } from './HeldWork';
import { useFileBundle } from './useFileBundle';
import { usePlacing } from './usePlacing';

const SIDE_BY_SIDE_FROM = 760;
const filingSchema = z.object({ patientId: z.string().min(1, 'Choose the patient') });

function FilingChoices({
  chart,
  bundle,
  selection,
}: {
  chart: Chart;
  bundle: Bundle;
  selection: Selection;
}): ReactElement {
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
  const [scanning, setScanning] = useState(false);
  const only = selection.ids && selection.media.length < chart.media.length ? selection.media : undefined;
  const [filing, placingFields] = usePlacing(chart, field.value, only ?? chart.media);
  const submit = useSubmit(form, async ({ patientId }) => {
    if (only?.length === 0) throw new Error('Select this patient’s photos first.');
    await fileTo(patientId, { ...filing, only });
    if (only) form.reset();
  });
  const toNewPatient = (): void => navigation.navigate('FileAsNewPatient', { bundleId: bundle.id });

  return (
    <View className="gap-2">
      <Form
        form={form}
        onSubmit={submit}
        submitLabel={only?.length ? `File ${formatMediaCount(only)} to this patient` : 'File to this patient'}
      >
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
        {!owner && field.value === '' && (
          <View className="pb-3">
            <Button
              label={scanning ? 'Stop scanning' : 'Scan wristband'}
              icon="barcode-outline"
              variant="tinted"
              onPress={() => setScanning(!scanning)}
            />
            {scanning && (
              <View className="-mx-5">
                <WristbandReader
                  onCreate={toNewPatient}
                  onFound={(id) => {
                    field.onChange(id);
                    setScanning(false);
                  }}
                />
              </View>
            )}
          </View>
        )}
        {placingFields}
      </Form>
      {!owner && chart.media.length > 1 && (
        <Button
          label={selection.ids ? 'They are all of one patient' : 'They are of several patients'}
          variant="plain"
          onPress={selection.ids ? selection.end : selection.start}
        />
      )}
      {!owner && !only && <Button label="File to a new patient" variant="tinted" onPress={toNewPatient} />}
      <Button label="Delete" variant="plainDestructive" onPress={() => setDeleting(true)} />
      {deleting && <DeleteBundleDialog bundleId={bundle.id} onClose={() => setDeleting(false)} />}
    </View>
  );
}

function OpenBundle({ chart, bundle, beside }: { chart: Chart; bundle: Bundle; beside: boolean }): ReactElement {
  const selection = useSelection(chart.media);
  return (
    <Screen
      scroll
      width={beside ? 'wide' : 'form'}
      className={cx('px-5 pb-8 pt-2', beside && 'flex-row justify-center gap-8')}
    >
      {chart.media.length + chart.heldAnnotations.length + chart.comparisons.length > 0 && (
        <View className={cx(beside && 'flex-1')}>
          <BundlePhotos chart={chart} selection={selection} />
          <HeldWork chart={chart} bundle={bundle} />
        </View>
      )}
      <View className={cx(beside && 'max-w-form flex-1')}>
        <BundleFacts chart={chart} bundle={bundle} />
        <FilingChoices chart={chart} bundle={bundle} selection={selection} />
      </View>
    </Screen>
  );
}

export function FileBundleScreen({ route }: ScreenProps<'FileBundle'>): ReactElement {
  const [room, onLayout] = useLayoutSize();
  const beside = (room?.width ?? 0) >= SIDE_BY_SIDE_FROM;
  return (
    <View testID="file-bundle" className="flex-1" onLayout={onLayout}>
      <BundleGate bundleId={route.params.bundleId}>
        {(chart, bundle) => <OpenBundle chart={chart} bundle={bundle} beside={beside} />}
      </BundleGate>
    </View>
  );
}
