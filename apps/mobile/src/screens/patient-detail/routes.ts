import type { RouteTable } from '@/navigation/routes';
import { PatientDetailScreen } from './PatientDetailScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    PatientDetail: { patientId: string };
  }
}

export const routes: RouteTable<'PatientDetail'> = {
  PatientDetail: {
    component: PatientDetailScreen,
    path: 'patients/:patientId',
    permission: 'readCharts',
    options: { title: 'Patient' },
  },
};
