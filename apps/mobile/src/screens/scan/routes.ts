import type { RouteTable } from '@/navigation/routes';
import { ScanScreen } from './ScanScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Scan: undefined;
  }
}

export const routes: RouteTable<'Scan'> = {
  Scan: { component: ScanScreen, path: 'scan', permission: 'readCharts', options: { title: 'Scan wristband' } },
};
