import type { RouteTable } from '@/navigation/routes';
import { EditPatientScreen } from './EditPatientScreen';
import { NewPatientScreen } from './NewPatientScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    NewPatient: undefined;
    EditPatient: { patientId: string };
  }
}

export const routes: RouteTable<'NewPatient' | 'EditPatient'> = {
  NewPatient: {
    component: NewPatientScreen,
    path: 'new-patient',
    permission: 'writeCharts',
    options: { title: 'New patient', presentation: 'modal' },
  },
  EditPatient: {
    component: EditPatientScreen,
    path: 'patients/:patientId/edit',
    permission: 'writeCharts',
    options: { title: 'Edit patient', presentation: 'modal' },
  },
};
