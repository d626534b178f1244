import { routes as admin } from '@/screens/admin/routes';
import { routes as bridge } from '@/screens/bridge/routes';
import { routes as capture } from '@/screens/capture/routes';
import { routes as compare } from '@/screens/compare/routes';
import { routes as consent } from '@/screens/consent/routes';
import { routes as course } from '@/screens/course/routes';
import { routes as deletion } from '@/screens/delete/routes';
import { routes as editor } from '@/screens/editor/routes';
import { routes as episodeForm } from '@/screens/episode-form/routes';
import { routes as evidence } from '@/screens/evidence/routes';
import { routes as importFiles } from '@/screens/import/routes';
import { routes as merge } from '@/screens/merge/routes';
import { routes as needsFiling } from '@/screens/needs-filing/routes';
import { routes as patientDetail } from '@/screens/patient-detail/routes';
import { routes as patientForm } from '@/screens/patient-form/routes';
import { routes as patientList } from '@/screens/patient-list/routes';
import { routes as refile } from '@/screens/refile/routes';
import { routes as scan } from '@/screens/scan/routes';
import { routes as session } from '@/screens/session/routes';
import { routes as uploads } from '@/screens/uploads/routes';
import { routes as viewer } from '@/screens/viewer/routes';
import { routes as workstation } from '@/screens/workstation/routes';
import type { RouteName, RouteTable } from './routes';

/** Every feature's screens. The type refuses a declared route that is left out. */
export const ROUTES: RouteTable<RouteName> = {
  ...admin,
  ...bridge,
  ...capture,
  ...compare,
  ...consent,
  ...course,
  ...deletion,
  ...editor,
  ...episodeForm,
  ...evidence,
  ...importFiles,
  ...merge,
  ...needsFiling,
  ...patientDetail,
  ...patientForm,
  ...patientList,
  ...refile,
  ...scan,
  ...session,
  ...uploads,
  ...viewer,
  ...workstation,
};

/** A person starts on the first of these that they may open. */
export const ROOT_ROUTES: readonly RouteName[] = ['SignIn', 'PatientList', 'AdminStaff'];
