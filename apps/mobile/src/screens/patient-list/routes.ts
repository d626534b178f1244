import type { RouteTable } from '@/navigation/routes';
import { PatientListScreen } from './PatientListScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    PatientList: undefined;
  }
}

export const routes: RouteTable<'PatientList'> = {
  PatientList: {
    component: PatientListScreen,
    path: 'patients',
    permission: 'readCharts',
    options: { title: 'Patients', headerLargeTitle: true },
  },
};
