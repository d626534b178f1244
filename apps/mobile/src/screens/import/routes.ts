import type { RouteTable } from '@/navigation/routes';

export const routes: RouteTable<never> = {};
