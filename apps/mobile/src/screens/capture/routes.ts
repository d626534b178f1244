import type { Phase } from '@clinic-photos/domain';
import type { RouteTable } from '@/navigation/routes';
import { CaptureScreen } from './CaptureScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Capture: { patientId: string; episodeId?: string; phase?: Phase; afterOf?: string };
  }
}

export const routes: RouteTable<'Capture'> = {
  Capture: {
    component: CaptureScreen,
    path: 'patients/:patientId/capture',
    permission: 'writeCharts',
    options: { title: 'Capture', headerShown: false, presentation: 'fullScreenModal' },
  },
};
