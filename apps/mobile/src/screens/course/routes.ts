import type { RouteTable } from '@/navigation/routes';
import { MeasureScreen } from '../measure/MeasureScreen';
import { CourseScreen } from './CourseScreen';
import { EditSiteScreen } from './EditSiteScreen';
import { VisitNoteScreen } from './VisitNotes';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** With `siteId`, the course of one pinned site. */
    Course: { patientId: string; episodeId: string; siteId?: string };
    /** A site with no record is named by one of its photos. */
    EditSite: { patientId: string; siteId?: string; mediaId?: string };
    VisitNote: { patientId: string; episodeId: string; date: string; noteId?: string };
    Measure: { patientId: string; mediaId: string };
  }
}

export const routes: RouteTable<'Course' | 'EditSite' | 'VisitNote' | 'Measure'> = {
  Course: {
    component: CourseScreen,
    path: 'patients/:patientId/episodes/:episodeId',
    permission: 'readCharts',
    options: { title: 'Course' },
  },
  EditSite: {
    component: EditSiteScreen,
    path: 'patients/:patientId/site',
    permission: 'writeCharts',
    options: { title: 'Edit site', presentation: 'modal' },
  },
  VisitNote: {
    component: VisitNoteScreen,
    path: 'patients/:patientId/episodes/:episodeId/note',
    permission: 'writeCharts',
    options: { title: 'Visit note', presentation: 'modal' },
  },
  Measure: {
    component: MeasureScreen,
    path: 'patients/:patientId/media/:mediaId/measure',
    permission: 'readCharts',
    options: { title: 'Measure', headerShown: false, presentation: 'fullScreenModal' },
  },
};
