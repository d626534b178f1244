import type { RouteTable } from '@/navigation/routes';
import { ImportScreen } from './ImportScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Import: { patientId: string; episodeId?: string };
  }
}

export const routes: RouteTable<'Import'> = {
  Import: {
    component: ImportScreen,
    path: 'patients/:patientId/import',
    permission: 'writeCharts',
    options: { title: 'Import', presentation: 'modal' },
  },
};
