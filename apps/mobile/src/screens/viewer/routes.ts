import type { RouteTable } from '@/navigation/routes';
import { MediaViewerScreen } from './MediaViewerScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** With `order`, it pages through the photo's episode view by view, as the course view lays it out. */
    MediaViewer: { patientId: string; mediaId: string; order?: 'course' };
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
