import type { RouteTable } from '@/navigation/routes';
import { PhotoEditorScreen } from './PhotoEditorScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    PhotoEditor: { patientId: string; mediaId: string };
  }
}

export const routes: RouteTable<'PhotoEditor'> = {
  PhotoEditor: {
    component: PhotoEditorScreen,
    path: 'patients/:patientId/media/:mediaId/annotate',
    permission: 'writeCharts',
    options: { title: 'Photo Editor', headerShown: false, presentation: 'fullScreenModal' },
  },
};
