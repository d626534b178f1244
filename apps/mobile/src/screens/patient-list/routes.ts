import type { RouteTable } from '@/navigation/routes';
import { AlbumScreen } from '@/screens/album/AlbumScreen';
import { PatientListScreen } from './PatientListScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    PatientList: undefined;
    Album: undefined;
  }
}

export const routes: RouteTable<'PatientList' | 'Album'> = {
  PatientList: {
    component: PatientListScreen,
    path: 'patients',
    permission: 'readCharts',
    options: { title: 'Patients', headerLargeTitle: true },
  },
  Album: { component: AlbumScreen, path: 'album', permission: 'readCharts', options: { title: 'Album' } },
};
