import type { RouteTable } from '@/navigation/routes';
import { NewBridgeScreen } from './NewBridgeScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    NewBridge: undefined;
  }
}

export const routes: RouteTable<'NewBridge'> = {
  NewBridge: {
    component: NewBridgeScreen,
    path: 'bridge',
    permission: 'createBridges',
    options: { title: 'New bridge', presentation: 'modal' },
  },
};
