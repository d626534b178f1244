import type { RouteTable } from '@/navigation/routes';
import { MergePatientScreen } from './MergePatientScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** The duplicate, which goes. */
    MergePatient: { patientId: string };
  }
}

export const routes: RouteTable<'MergePatient'> = {
  MergePatient: {
    component: MergePatientScreen,
    path: 'patients/:patientId/merge',
    permission: 'writeCharts',
    options: { title: 'Merge duplicate', presentation: 'modal' },
  },
};
