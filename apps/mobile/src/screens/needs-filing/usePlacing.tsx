import { calendarDateOf, currentEpisode, phaseSchema } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useChart } from '@/hooks/useChart';
import { phaseWithin } from '../episode-form/corrections';
import { ChoiceField } from '../refile/ChoiceField';
import { episodeChoice, orAsTheyAre, PHASE_CHOICES } from '../refile/choices';
import { MIXED, OWN_EPISODES } from '../refile/refile-values';
import type { Filing } from './useFileBundle';

/**
 * Photos that were taken without their patient's chart have an episode that only the camera made up. Once the patient
 * is known, this suggests the episode and phase of that day, and gives the fields that change them.
 */
export function usePlacing(bundle: Chart, patientId: string, files: readonly Media[]): [Filing, ReactElement | null] {
  const { chart } = useChart(patientId || bundle.id);
  const [chosen, choose] = useState<{ patientId: string; episodeId?: string; phase?: string }>({ patientId });
  const own = chosen.patientId === patientId ? chosen : { patientId };
  const isMadeUp =
    bundle.bundle?.reason === 'unidentified' ||
    bundle.episodes.every(({ title, kind }) => title === 'Visit' && kind === 'monitoring');
  const [first] = files;
  if (!chart?.patient || chart.episodes.length === 0 || !first || !isMadeUp) return [{}, null];

  const episodeId = own.episodeId ?? currentEpisode(chart, calendarDateOf(first.capturedAt))?.id ?? OWN_EPISODES;
  const episode = chart.episodes.find(({ id }) => id === episodeId) ?? null;
  const phase = own.phase ?? phaseWithin(chart, episode, files) ?? MIXED;
  const fields = (
    <>
      <ChoiceField
        label="Episode"
        options={[...chart.episodes.map(episodeChoice), { value: OWN_EPISODES, label: 'A new episode' }]}
        value={episodeId}
        onChange={(id) => choose({ patientId, episodeId: id })}
      />
      {episode && (
        <Field label="Phase">
          <SegmentedControl
            label="Phase"
            options={orAsTheyAre(MIXED, PHASE_CHOICES)}
            value={phase}
            onChange={(next) => choose({ ...own, phase: next })}
          />
        </Field>
      )}
    </>
  );
  return [episode ? { episodeId, phase: phaseSchema.safeParse(phase).data } : {}, fields];
}
