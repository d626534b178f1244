import type { RouteTable } from '@/navigation/routes';
import { UploadsScreen } from './UploadsScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Uploads: undefined;
  }
}

export const routes: RouteTable<'Uploads'> = {
  Uploads: { component: UploadsScreen, path: 'uploads', permission: 'readCharts', options: { title: 'Uploads' } },
};
