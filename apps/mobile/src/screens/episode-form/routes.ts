import type { RouteDefinition, RouteTable } from '@/navigation/routes';
import { MergeEpisodeScreen, MoveEpisodeScreen } from './corrections';
import { EditEpisodeScreen, NewEpisodeScreen } from './EpisodeForm';

declare module '@/navigation/routes' {
  interface RouteParams {
    NewEpisode: { patientId: string };
    EditEpisode: { patientId: string; episodeId: string };
    MergeEpisode: { patientId: string; episodeId: string };
    MoveEpisode: { patientId: string; episodeId: string };
  }
}

const form = (path: string, title: string): Omit<RouteDefinition<'NewEpisode'>, 'component'> => ({
  path: `patients/:patientId/${path}`,
  permission: 'writeCharts',
  options: { title, presentation: 'modal' },
});

export const routes: RouteTable<'NewEpisode' | 'EditEpisode' | 'MergeEpisode' | 'MoveEpisode'> = {
  NewEpisode: { component: NewEpisodeScreen, ...form('new-episode', 'New episode') },
  EditEpisode: { component: EditEpisodeScreen, ...form('episodes/:episodeId/edit', 'Edit episode') },
  MergeEpisode: { component: MergeEpisodeScreen, ...form('episodes/:episodeId/merge', 'Merge episode') },
  MoveEpisode: { component: MoveEpisodeScreen, ...form('episodes/:episodeId/move', 'Move episode') },
};
