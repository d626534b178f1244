import type { RouteTable } from '@/navigation/routes';
import { DeleteMediaScreen } from './DeleteMediaScreen';
import { DeletePatientScreen } from './DeletePatientScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** `mediaIds` is comma-separated. */
    DeleteMedia: { patientId: string; mediaIds: string };
    DeletePatient: { patientId: string };
  }
}

export const routes: RouteTable<'DeleteMedia' | 'DeletePatient'> = {
  DeleteMedia: {
    component: DeleteMediaScreen,
    path: 'patients/:patientId/delete-files',
    permission: 'writeCharts',
    options: { title: 'Delete', presentation: 'modal' },
  },
  DeletePatient: {
    component: DeletePatientScreen,
    path: 'patients/:patientId/delete',
    permission: 'writeCharts',
    options: { title: 'Delete patient', presentation: 'modal' },
  },
};
