import { episodeDetailsSchema, localInstant } from '@clinic-photos/domain';
import type { Episode, Patient } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { confirm } from '@/components/confirm';
import { FormDateField, FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { today } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import type { Navigation } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { ChoiceField } from '../refile/ChoiceField';
import { episodeChoice, PHASE_CHOICES } from '../refile/choices';
import { foreignPatientId, isReady } from './batch';
import type { Batch, Item, ReadyItem } from './batch';
import { FileChooser } from './FileChooser';
import { importSchema, NEW_EPISODE, openingValues } from './import-values';

const MOST_IDS_NAMED = 4;

async function belongsTo({ fullName, mrn }: Patient, ready: readonly ReadyItem[]): Promise<boolean> {
  const foreign = ready.flatMap(({ findings }) => foreignPatientId(findings, mrn) ?? []);
  if (foreign.length === 0) return true;
  const ids = [...new Set(foreign)];
  const more = ids.length > MOST_IDS_NAMED ? ` and ${ids.length - MOST_IDS_NAMED} more` : '';
  const named = `${ids.slice(0, MOST_IDS_NAMED).join(', ')}${more}`;
  return confirm({
    title: 'Is this the right patient?',
    message: `The patient ID in ${formatCount(foreign.length, 'DICOM file')} is ${named}, but the MRN of ${fullName} is ${mrn}. Another hospital may use its own numbers.`,
    confirmLabel: 'Import anyway',
    cancelLabel: 'Go back',
    destructive: true,
  });
}

const countOf = (items: readonly Item[], wanted: Item['state']): number =>
  items.filter(({ state }) => state === wanted).length;

function submitLabel(items: readonly Item[]): string {
  const importing = countOf(items, 'importing');
  if (importing > 0) return `Importing, ${importing} to go`;
  if (countOf(items, 'checking') > 0) return 'Checking…';
  const ready = countOf(items, 'ready');
  if (ready > 0) return `Import ${formatCount(ready, 'file')}`;
  return countOf(items, 'imported') > 0 ? 'Done' : 'Import';
}

interface ImportFormProps {
  batch: Batch;
  patient: Patient;
  episodes: readonly Episode[];
  askedEpisodeId: string | undefined;
}

export function ImportForm({ batch, patient, episodes, askedEpisodeId }: ImportFormProps): ReactElement {
  const { write } = useEngine();
  const navigation = useNavigation<Navigation>();
  const items = useStore(batch.items);
  const ready = items.filter(isReady);
  const undated = ready.filter(({ findings }) => !findings.capturedAt).length;
  const importing = countOf(items, 'importing') > 0;
  const busy = importing || countOf(items, 'checking') > 0;
  const [imported, refused] = [countOf(items, 'imported'), countOf(items, 'refused')];
  const finished = !busy && ready.length === 0 && imported > 0;

  const form = useForm({
    resolver: zodResolver(importSchema(undated > 0)),
    defaultValues: openingValues(episodes, askedEpisodeId),
  });
  const { control } = form;
  const episode = useController({ control, name: 'episodeId' });
  const leave = (): void => navigation.popTo('PatientDetail', { patientId: patient.id });

  const submit = useSubmit(form, async (values) => {
    if (ready.length === 0) throw new Error('Choose the files to import.');
    if (!(await belongsTo(patient, ready))) return;
    const isNew = values.episodeId === NEW_EPISODE;
    const episodeId = isNew
      ? await write.createEpisode(patient.id, episodeDetailsSchema.parse(values))
      : values.episodeId;
    const capturedAt = localInstant(Date.parse(`${values.date || today()}T00:00`));
    const saved = await batch.save(ready, write, { patientId: patient.id, episodeId, phase: values.phase, capturedAt });

    const failed = ready.length - saved;
    if (failed > 0) toast(`${formatCount(failed, 'file')} could not be imported`, 'error');
    else toast(`${formatCount(saved, 'file')} imported`);
    if (saved > 0) haptic('success');
    const allImported = batch.items.getState().every(({ state }) => state === 'imported');
    // The doctor may have gone elsewhere meanwhile. The date was confirmed for these files only.
    if (allImported && navigation.isFocused()) leave();
    else form.reset({ ...values, episodeId, date: '' });
  });

  return (
    <FormScreen form={form} onSubmit={busy ? () => {} : finished ? leave : submit} submitLabel={submitLabel(items)}>
      <PatientIdentity patient={patient} className="px-1 pb-4" />
      <FileChooser batch={batch} mrn={patient.mrn} />
      {!finished && !importing && (
        <>
          <ChoiceField
            label="Episode"
            options={[...episodes.map(episodeChoice), { value: NEW_EPISODE, label: 'New episode' }]}
            value={episode.field.value}
            onChange={episode.field.onChange}
            error={episode.fieldState.error?.message}
          />
          {episode.field.value === NEW_EPISODE && (
            <>
              <FormTextField control={control} name="title" label="Episode title" />
              <FormDateField control={control} name="procedureDate" label="Procedure date" />
            </>
          )}
          <FormSegmentedField control={control} name="phase" label="Phase" options={PHASE_CHOICES} />
        </>
      )}
      {undated > 0 && (
        <FormDateField
          control={control}
          name="date"
          label="Date taken or written"
          hint={`For the ${formatCount(undated, 'file')} marked “No date”. The others keep their own.`}
          max={today()}
        />
      )}
      {refused > 0 && (
        <Notice
          tone="warning"
          className="mb-3"
          message={`${imported > 0 ? `${formatCount(imported, 'file')} imported. ` : ''}${formatCount(refused, 'file')} left out, for the ${refused === 1 ? 'reason' : 'reasons'} in the list.`}
        />
      )}
    </FormScreen>
  );
}
