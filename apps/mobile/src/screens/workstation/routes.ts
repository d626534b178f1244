import type { RouteTable } from '@/navigation/routes';
import { JustIn } from './JustIn';

declare module '@/navigation/routes' {
  interface RouteParams {
    JustIn: undefined;
  }
}

export const routes: RouteTable<'JustIn'> = {
  JustIn: { component: JustIn, path: 'just-in', permission: 'readCharts', options: { title: 'Just in' } },
};
