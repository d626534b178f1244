import type { RouteTable } from '@/navigation/routes';
import { EditEpisodeScreen } from './EditEpisodeScreen';
import { NewEpisodeScreen } from './NewEpisodeScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    NewEpisode: { patientId: string };
    EditEpisode: { patientId: string; episodeId: string };
  }
}

export const routes: RouteTable<'NewEpisode' | 'EditEpisode'> = {
  NewEpisode: {
    component: NewEpisodeScreen,
    path: 'patients/:patientId/new-episode',
    permission: 'writeCharts',
    options: { title: 'New episode', presentation: 'modal' },
  },
  EditEpisode: {
    component: EditEpisodeScreen,
    path: 'patients/:patientId/episodes/:episodeId/edit',
    permission: 'writeCharts',
    options: { title: 'Edit episode', presentation: 'modal' },
  },
};
