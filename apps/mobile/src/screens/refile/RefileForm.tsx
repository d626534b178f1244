import type { Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { PatientPicker } from '@/components/chart/PatientPicker';
import { FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { formatMediaCount } from '@/format/media';
import { useChart } from '@/hooks/useChart';
import { useDirectory } from '@/hooks/useDirectory';
import type { Navigation } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { ChoiceField } from './ChoiceField';
import { episodeChoice, orAsTheyAre, PHASE_CHOICES, SIDE_CHOICES, viewChoices } from './choices';
import { correctionOf, NEW_EPISODE, refileFormSchema, sideAfterView, valuesOf } from './refile-values';
import type { RefileValues } from './refile-values';

const MOST_THUMBNAILS = 4;

interface RefileFormProps {
  chart: Chart;
  media: readonly Media[];
}

function Chosen({ chart: { patient }, media }: RefileFormProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2 pb-5">
      {media.slice(0, MOST_THUMBNAILS).map((item) => (
        <View key={item.id} className="h-16 w-16 overflow-hidden rounded-thumb">
          <Thumbnail media={item} />
        </View>
      ))}
      <Text variant="subhead" color="secondary" className="w-full px-1">
        {`${formatMediaCount(media)}, now in the chart of ${patient?.fullName}`}
      </Text>
    </View>
  );
}

export function RefileForm({ chart, media }: RefileFormProps): ReactElement {
  const { write } = useEngine();
  const navigation = useNavigation<Navigation>();
  const shotLists = useDirectory((directory) => directory.shotLists);
  const [opened] = useState(() => valuesOf(chart.id, media));
  const form = useForm({ resolver: zodResolver(refileFormSchema(chart.id)), defaultValues: opened });
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [patientId, episodeId, view] = useWatch({ control, name: ['patientId', 'episodeId', 'view'] });
  const moving = patientId !== chart.id;
  const target = useChart(patientId || chart.id).chart;
  const source = chart.episodes.find(({ id }) => id === media[0]?.episodeId);
  const episodes = target?.episodes.map(episodeChoice) ?? [];
  const copy = source ? [{ ...episodeChoice(source), value: NEW_EPISODE, label: `New episode: ${source.title}` }] : [];

  function set(field: keyof RefileValues, value: string): void {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  const submit = useSubmit(form, async (values) => {
    const correction = correctionOf(opened, values);
    if (values.episodeId === NEW_EPISODE && source) {
      const { title, procedureDate } = source;
      correction.episodeId = await write.createEpisode(values.patientId, { title, procedureDate });
      set('episodeId', correction.episodeId);
    }
    if (Object.keys(correction).length > 0) {
      await write.refile(media, correction);
      haptic('success');
      toast(`${formatMediaCount(media)} ${moving ? `moved to ${target?.patient?.fullName}` : 'refiled'}`);
    }
    navigation.popTo('PatientDetail', { patientId: chart.id });
  });

  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Refile">
      <Chosen chart={chart} media={media} />
      <PatientPicker
        label="Patient"
        patientId={patientId}
        onChange={(id) => {
          set('patientId', id);
          set('episodeId', id === chart.id ? opened.episodeId : '');
        }}
        error={errors.patientId?.message}
      />
      {patientId !== '' && (
        <ChoiceField
          label="Episode"
          options={moving ? [...episodes, ...copy] : orAsTheyAre(opened.episodeId, episodes)}
          value={episodeId}
          onChange={(id) => set('episodeId', id)}
          error={errors.episodeId?.message}
        />
      )}
      {patientId !== '' && moving && (
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          hint="Both charts will show it. Comparisons that hold these files are withdrawn."
        />
      )}
      <FormSegmentedField
        control={control}
        name="phase"
        label="Phase"
        options={orAsTheyAre(opened.phase, PHASE_CHOICES)}
      />
      <ChoiceField
        label="View"
        options={orAsTheyAre(opened.view, viewChoices(media, shotLists))}
        value={view}
        onChange={(id) => {
          set('side', sideAfterView(form.getValues(), id));
          set('view', id);
        }}
      />
      <FormSegmentedField control={control} name="side" label="Side" options={orAsTheyAre(opened.side, SIDE_CHOICES)} />
    </FormScreen>
  );
}
