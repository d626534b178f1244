import type { RouteTable } from '@/navigation/routes';
import { RefileScreen } from './RefileScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** `mediaIds` is comma-separated. */
    Refile: { patientId: string; mediaIds: string };
  }
}

export const routes: RouteTable<'Refile'> = {
  Refile: {
    component: RefileScreen,
    path: 'patients/:patientId/refile',
    permission: 'writeCharts',
    options: { title: 'Refile', presentation: 'modal' },
  },
};
