import { catalogueOf, sideOfView } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PatientPicker } from '@/components/chart/PatientPicker';
import { FormDateField, FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Thumbnail } from '@/components/media/Thumbnail';
import { REASON_HINT } from '@/components/ReasonDialog';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { today } from '@/format/dates';
import { formatMediaCount } from '@/format/media';
import { useChart } from '@/hooks/useChart';
import { useDirectory } from '@/hooks/useDirectory';
import type { Navigation } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { confirmRefiledDicom } from '../dicom/identity';
import { ChoiceField } from './ChoiceField';
import { episodeChoice, orAsTheyAre, PHASE_CHOICES, SIDE_CHOICES, viewChoices } from './choices';
import {
  afterMoves,
  correctionsOf,
  NONE,
  OWN_EPISODES,
  refileFormSchema,
  sideAfterView,
  valuesOf,
} from './refile-values';
import type { RefileValues } from './refile-values';
import { SiteChips } from './SiteChips';

const MOST_THUMBNAILS = 4;

interface RefileFormProps {
  chart: Chart;
  media: readonly Media[];
}

const MOVES = [
  { move: 'left', icon: 'arrow-undo-outline', label: 'Turn left' },
  { move: 'right', icon: 'arrow-redo-outline', label: 'Turn right' },
  { move: 'flip', icon: 'swap-horizontal-outline', label: 'Flip' },
] as const;

interface ChosenProps extends RefileFormProps {
  moves: RefileValues['moves'];
  onMove: (move: RefileValues['moves'][number]) => void;
}

/** The files as they will be shown. */
function Chosen({ chart: { patient }, media, moves, onMove }: ChosenProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2 pb-5">
      {media.slice(0, MOST_THUMBNAILS).map((item) => (
        <View key={item.id} className="h-20 w-20 overflow-hidden rounded-thumb">
          <Thumbnail media={item.kind === 'photo' ? { ...item, ...afterMoves(item, moves) } : item} />
        </View>
      ))}
      <Text variant="subhead" color="secondary" className="w-full px-1">
        {`${formatMediaCount(media)}, now in the chart of ${patient?.fullName}`}
      </Text>
      {media.some(({ kind }) => kind === 'photo') &&
        MOVES.map(({ move, icon, label }) => (
          <Button
            key={move}
            label={label}
            icon={icon}
            variant="grey"
            size="small"
            className="grow"
            onPress={() => onMove(move)}
          />
        ))}
    </View>
  );
}

export function RefileForm({ chart, media: live }: RefileFormProps): ReactElement {
  // A correction says what its author saw, whatever has synced since.
  const [media] = useState(live);
  const { write, files: reader } = useEngine();
  const navigation = useNavigation<Navigation>();
  const shotLists = useDirectory((directory) => directory.shotLists);
  const [opened] = useState(() => valuesOf(chart.id, media));
  const form = useForm({ resolver: zodResolver(refileFormSchema(opened)), defaultValues: opened });
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [patientId, episodeId, view, moves] = useWatch({ control, name: ['patientId', 'episodeId', 'view', 'moves'] });
  const moving = patientId !== chart.id;
  const target = useChart(patientId || chart.id).chart;
  const sources = chart.episodes.filter(({ id }) => media.some((file) => file.episodeId === id));
  const episodes = target?.episodes.map(episodeChoice) ?? [];
  const own = {
    value: OWN_EPISODES,
    label: sources.length > 1 ? 'Their own episodes' : 'Their own episode',
    detail: sources.map(({ title }) => title).join(', '),
  };

  function set(field: Exclude<keyof RefileValues, 'moves'>, value: string): void {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  const submit = useSubmit(form, async (values) => {
    if (moving && target?.patient && !(await confirmRefiledDicom(reader, media, target.patient))) return;
    const corrections = correctionsOf(opened, values, media);
    for (const [files, correction] of corrections) await write.refile(files, correction);
    if (corrections.length > 0) {
      haptic('success');
      toast(`${formatMediaCount(media)} ${moving ? `moved to ${target?.patient?.fullName}` : 'refiled'}`);
    }
    navigation.popTo('PatientDetail', { patientId: chart.id });
  });

  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Refile">
      <Chosen
        chart={chart}
        media={media}
        moves={moves}
        onMove={(move) => form.setValue('moves', [...moves, move], { shouldDirty: true })}
      />
      <PatientPicker
        label="Patient"
        patientId={patientId}
        onChange={(id) => {
          set('patientId', id);
          set('episodeId', id === chart.id ? opened.episodeId : OWN_EPISODES);
        }}
        error={errors.patientId?.message}
      />
      {patientId !== '' && (
        <ChoiceField
          label="Episode"
          options={moving ? [own, ...episodes] : orAsTheyAre(opened.episodeId, episodes)}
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
          hint={`Both charts will show it. ${REASON_HINT}`}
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
      <FormTextField
        control={control}
        name="bodySite"
        label="Body site"
        placeholder={media.some(({ bodySite }) => bodySite) && !opened.bodySite ? 'As they are' : undefined}
        autoComplete="off"
      />
      <FormSegmentedField control={control} name="side" label="Side" options={orAsTheyAre(opened.side, SIDE_CHOICES)} />
      <SiteChips
        label="Sites in the chart"
        sites={target ? catalogueOf(target).sites.filter(({ name }) => name) : []}
        onChoose={({ name, side }) => {
          set('bodySite', name);
          if (!sideOfView(view)) set('side', side ?? NONE);
        }}
      />
      <FormDateField
        control={control}
        name="date"
        label="Date taken"
        max={today()}
        hint="The record keeps the first date too."
      />
    </FormScreen>
  );
}
