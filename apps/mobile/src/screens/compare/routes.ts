import type { RouteTable } from '@/navigation/routes';
import { CompareScreen } from './CompareScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Opens a filed comparison, or the given photos. With one photo or none, the best pair is found. */
    Compare: { patientId: string; beforeId?: string; afterId?: string; comparisonId?: string };
  }
}

export const routes: RouteTable<'Compare'> = {
  Compare: {
    component: CompareScreen,
    path: 'patients/:patientId/compare',
    permission: 'readCharts',
    options: { title: 'Compare', headerShown: false, presentation: 'fullScreenModal' },
  },
};
