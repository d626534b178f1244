import { calendarDateOf, phaseSchema, reasonSchema, suggestFiling } from '@clinic-photos/domain';
import type { ChartCourse, Episode, Media, Phase } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { EpisodeGate } from '@/components/chart/EpisodeGate';
import { PatientPicker } from '@/components/chart/PatientPicker';
import { FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { REASON_HINT } from '@/components/ReasonDialog';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { formatMediaCount } from '@/format/media';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { confirmRefiledDicom } from '../dicom/identity';
import { ChoiceField } from '../refile/ChoiceField';
import { episodeChoice, orAsTheyAre, PHASE_CHOICES } from '../refile/choices';
import { MIXED } from '../refile/refile-values';

interface CorrectionProps {
  chart: Chart;
  episode: Episode;
}

const filesOf = ({ chart, episode }: CorrectionProps): Media[] =>
  chart.media.filter(({ episodeId }) => episodeId === episode.id);

/** The camera calls a first sitting Pre for want of an episode. In the right episode, its date may say otherwise. */
export function phaseWithin(chart: ChartCourse, episode: Episode | null, files: readonly Media[]): Phase | null {
  const phases = files.map((file) =>
    file.phase === 'pre'
      ? suggestFiling(chart, calendarDateOf(file.capturedAt), file.bodySite ? file : undefined, episode).phase
      : null,
  );
  const [only = null, ...others] = new Set(phases);
  return episode && others.length === 0 ? only : null;
}

const mergeSchema = z.object({ intoEpisodeId: z.string().min(1, 'Choose an episode'), phase: z.string() });

function MergeForm({ chart, episode }: CorrectionProps): ReactElement {
  const { write } = useEngine();
  const navigation = useNavigation<Navigation>();
  const form = useForm({ resolver: zodResolver(mergeSchema), defaultValues: { intoEpisodeId: '', phase: MIXED } });
  const { field, fieldState } = useController({ control: form.control, name: 'intoEpisodeId' });
  const files = filesOf({ chart, episode });
  const submit = useSubmit(form, async ({ intoEpisodeId, phase }) => {
    await write.run('mergeEpisode', { intoEpisodeId, phase: phaseSchema.safeParse(phase).data }, episode);
    toast('Episodes merged');
    navigation.popTo('PatientDetail', { patientId: chart.id });
  });

  function choose(id: string): void {
    field.onChange(id);
    const into = chart.episodes.find((other) => other.id === id) ?? null;
    form.setValue('phase', (episode.kind === 'monitoring' && phaseWithin(chart, into, files)) || MIXED);
  }

  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Merge">
      <Text className="pb-4">{`“${episode.title}” goes, and its ${formatMediaCount(files)}, notes and comparisons join the episode that you choose.`}</Text>
      <ChoiceField
        label="Merge into"
        options={chart.episodes.filter(({ id }) => id !== episode.id).map(episodeChoice)}
        value={field.value}
        onChange={choose}
        error={fieldState.error?.message}
      />
      {files.length > 0 && (
        <FormSegmentedField
          control={form.control}
          name="phase"
          label="Their phase"
          options={orAsTheyAre(MIXED, PHASE_CHOICES)}
        />
      )}
    </FormScreen>
  );
}

const moveSchema = z.object({ patientId: z.string().min(1, 'Choose the patient'), reason: reasonSchema });

function MoveForm({ chart, episode }: CorrectionProps): ReactElement {
  const { write, records, files } = useEngine();
  const navigation = useNavigation<Navigation>();
  const [opened] = useState(episode);
  const form = useForm({ resolver: zodResolver(moveSchema), defaultValues: { patientId: '', reason: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'patientId' });
  const submit = useSubmit(form, async (move) => {
    const patient = records.findPatient(move.patientId);
    if (patient && !(await confirmRefiledDicom(files, filesOf({ chart, episode }), patient))) return;
    await write.run('moveEpisode', move, opened);
    toast(`Moved to ${patient?.fullName ?? 'the patient'}`);
    navigation.popTo('PatientDetail', { patientId: chart.id });
  });
  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Move">
      <Text className="pb-4">{`“${episode.title}” and its ${formatMediaCount(filesOf({ chart, episode }))} leave the chart of ${chart.patient?.fullName}. Both charts will show the move.`}</Text>
      <PatientPicker
        label="The right patient"
        patientId={field.value}
        onChange={field.onChange}
        excludedId={chart.id}
        error={fieldState.error?.message}
      />
      <FormTextField control={form.control} name="reason" label="Reason" hint={REASON_HINT} />
    </FormScreen>
  );
}

export function MergeEpisodeScreen({ route }: ScreenProps<'MergeEpisode'>): ReactElement {
  return (
    <EpisodeGate {...route.params}>
      {(chart, _patient, episode) => <MergeForm chart={chart} episode={episode} />}
    </EpisodeGate>
  );
}

export function MoveEpisodeScreen({ route }: ScreenProps<'MoveEpisode'>): ReactElement {
  return (
    <EpisodeGate {...route.params}>
      {(chart, _patient, episode) => <MoveForm chart={chart} episode={episode} />}
    </EpisodeGate>
  );
}
