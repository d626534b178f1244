import type { RouteName, RouteTable } from './routes';

/** Every feature's screens. The type refuses a declared route that is left out. */
export const ROUTES: RouteTable<RouteName> = {};
