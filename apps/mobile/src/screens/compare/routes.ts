import type { RouteTable } from '@/navigation/routes';
import { CompareScreen } from './CompareScreen';
import type { Wanted } from './opening';
import { ShowPatientScreen } from './ShowPatientScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Compare: { patientId: string } & Wanted;
    ShowPatient: { patientId: string };
  }
}

export const routes: RouteTable<'Compare' | 'ShowPatient'> = {
  Compare: {
    component: CompareScreen,
    path: 'patients/:patientId/compare',
    permission: 'readCharts',
    options: { title: 'Compare', headerShown: false, presentation: 'fullScreenModal' },
  },
  ShowPatient: {
    component: ShowPatientScreen,
    path: 'patients/:patientId/show',
    permission: 'readCharts',
    options: { title: 'Show patient', headerShown: false, presentation: 'fullScreenModal', gestureEnabled: false },
  },
};
