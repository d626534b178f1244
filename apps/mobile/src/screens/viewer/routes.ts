import type { RouteTable } from '@/navigation/routes';
import { MediaViewerScreen } from './MediaViewerScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    MediaViewer: { patientId: string; mediaId: string };
  }
}

export const routes: RouteTable<'MediaViewer'> = {
  MediaViewer: {
    component: MediaViewerScreen,
    path: 'patients/:patientId/media/:mediaId',
    permission: 'readCharts',
    options: { title: 'Viewer', headerShown: false, presentation: 'fullScreenModal' },
  },
};
