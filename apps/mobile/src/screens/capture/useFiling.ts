import { bodySiteSchema, localInstant } from '@clinic-photos/domain';
import type { Episode, Phase } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useState } from 'react';
import { today } from '@/format/dates';
import type { ShotFiling } from './shot-pipeline';

export interface Filing {
  /** Null until the first shot has made today's. */
  episode: Episode | null;
  chooseEpisode: (episodeId: string | null) => void;
  phase: Phase;
  setPhase: (phase: Phase) => void;
  bodySite: string;
  setBodySite: (bodySite: string) => void;
  /** The choices as they stand at this instant. */
  bind: () => ShotFiling;
}

/** Where the next shot goes. An episode that syncs in meanwhile never takes the chosen one's place. */
export function useFiling(chart: Chart, initialEpisodeId: string | undefined): Filing {
  const [episodeId, chooseEpisode] = useState(initialEpisodeId ?? chart.episodes[0]?.id ?? null);
  const [phase, setPhase] = useState<Phase>('pre');
  const [bodySite, setBodySite] = useState('');
  const episode =
    chart.episodes.find(({ id }) => id === episodeId) ??
    chart.episodes.find(({ procedureDate }) => procedureDate === today()) ??
    null;
  if (episode && episode.id !== episodeId) chooseEpisode(episode.id);

  const bind = (): ShotFiling => ({
    patientId: chart.id,
    episodeId: episode?.id ?? null,
    phase,
    // Text that cannot be stored must not cost the photo.
    bodySite: bodySiteSchema.safeParse(bodySite).data || null,
    capturedAt: localInstant(Date.now()),
  });
  return { episode, chooseEpisode, phase, setPhase, bodySite, setBodySite, bind };
}
