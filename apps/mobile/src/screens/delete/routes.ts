import type { RouteTable } from '@/navigation/routes';
import { DeletedFilesScreen } from './DeletedFilesScreen';
import { DeleteMediaScreen } from './DeleteMediaScreen';
import { DeletePatientScreen } from './DeletePatientScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** `mediaIds` is comma-separated. */
    DeleteMedia: { patientId: string; mediaIds: string };
    DeletePatient: { patientId: string };
    /** A patient's id, or a bundle's. */
    DeletedFiles: { patientId: string };
  }
}

export const routes: RouteTable<'DeleteMedia' | 'DeletePatient' | 'DeletedFiles'> = {
  DeletedFiles: {
    component: DeletedFilesScreen,
    path: 'patients/:patientId/deleted-files',
    permission: 'writeCharts',
    options: { title: 'Deleted files' },
  },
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
