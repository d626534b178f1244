import type { RouteTable } from '@/navigation/routes';
import { CourseScreen } from '../course/CourseScreen';
import { PatientDetailScreen } from './PatientDetailScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    PatientDetail: { patientId: string };
    Course: { patientId: string; episodeId: string };
  }
}

export const routes: RouteTable<'PatientDetail' | 'Course'> = {
  PatientDetail: {
    component: PatientDetailScreen,
    path: 'patients/:patientId',
    permission: 'readCharts',
    options: { title: 'Patient' },
  },
  Course: {
    component: CourseScreen,
    path: 'patients/:patientId/episodes/:episodeId',
    permission: 'readCharts',
    options: { title: 'Course' },
  },
};
