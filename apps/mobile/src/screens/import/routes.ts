import type { RouteTable } from '@/navigation/routes';
import { ImportScreen } from './ImportScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Import: { patientId: string; episodeId?: string };
    ImportCard: undefined;
  }
}

const screen = { component: ImportScreen, permission: 'writeCharts' } as const;

export const routes: RouteTable<'Import' | 'ImportCard'> = {
  Import: { ...screen, path: 'patients/:patientId/import', options: { title: 'Import', presentation: 'modal' } },
  ImportCard: { ...screen, path: 'import', options: { title: 'Import photos' } },
};
