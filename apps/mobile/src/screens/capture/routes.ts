import type { RouteTable } from '@/navigation/routes';
import { CaptureScreen, ShootFirstScreen } from './CaptureScreen';
import { ShotListScreen } from './lists/ShotListScreen';
import { NextPatientScreen } from './NextPatientScreen';
import type { CaptureRequest } from './plan/opening';

declare module '@/navigation/routes' {
  interface RouteParams {
    Capture: { patientId: string } & CaptureRequest;
    ShootFirst: { bundleId?: string } | undefined;
    NextPatient: undefined;
    ShotList: { listId?: string } | undefined;
  }
}

const CAMERA = { title: 'Capture', headerShown: false, presentation: 'fullScreenModal' } as const;

export const routes: RouteTable<'Capture' | 'ShootFirst' | 'NextPatient' | 'ShotList'> = {
  Capture: {
    component: CaptureScreen,
    path: 'patients/:patientId/capture',
    permission: 'writeCharts',
    options: CAMERA,
  },
  ShootFirst: { component: ShootFirstScreen, path: 'shoot-first', permission: 'writeCharts', options: CAMERA },
  NextPatient: {
    component: NextPatientScreen,
    path: 'next-patient',
    permission: 'writeCharts',
    options: { ...CAMERA, title: 'Next patient' },
  },
  ShotList: {
    component: ShotListScreen,
    path: 'shot-list',
    permission: 'writeCharts',
    options: { title: 'Shot list', presentation: 'modal' },
  },
};
