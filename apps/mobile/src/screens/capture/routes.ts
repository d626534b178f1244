import type { RouteTable } from '@/navigation/routes';
import { CaptureScreen } from './CaptureScreen';
import { NewShotListScreen } from './lists/NewShotListScreen';
import type { CaptureRequest } from './plan/opening';
import { ShootFirstScreen } from './ShootFirstScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Capture: { patientId: string } & CaptureRequest;
    ShootFirst: { bundleId?: string } | undefined;
    NewShotList: undefined;
  }
}

const CAMERA = { title: 'Capture', headerShown: false, presentation: 'fullScreenModal' } as const;

export const routes: RouteTable<'Capture' | 'ShootFirst' | 'NewShotList'> = {
  Capture: {
    component: CaptureScreen,
    path: 'patients/:patientId/capture',
    permission: 'writeCharts',
    options: CAMERA,
  },
  ShootFirst: { component: ShootFirstScreen, path: 'shoot-first', permission: 'writeCharts', options: CAMERA },
  NewShotList: {
    component: NewShotListScreen,
    path: 'shot-lists/new',
    permission: 'writeCharts',
    options: { title: 'New shot list', presentation: 'modal' },
  },
};
