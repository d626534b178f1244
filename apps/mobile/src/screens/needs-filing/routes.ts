import type { RouteTable } from '@/navigation/routes';
import { FileAsNewPatientScreen } from './FileAsNewPatientScreen';
import { FileBundleScreen } from './FileBundleScreen';
import { NeedsFilingScreen } from './NeedsFilingScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    NeedsFiling: undefined;
    FileBundle: { bundleId: string };
    FileAsNewPatient: { bundleId: string };
  }
}

export const routes: RouteTable<'NeedsFiling' | 'FileBundle' | 'FileAsNewPatient'> = {
  NeedsFiling: {
    component: NeedsFilingScreen,
    path: 'needs-filing',
    permission: 'writeCharts',
    options: { title: 'Needs filing' },
  },
  FileBundle: {
    component: FileBundleScreen,
    path: 'needs-filing/:bundleId',
    permission: 'writeCharts',
    options: { title: 'Which patient?' },
  },
  FileAsNewPatient: {
    component: FileAsNewPatientScreen,
    path: 'needs-filing/:bundleId/new-patient',
    permission: 'writeCharts',
    options: { title: 'File to a new patient', presentation: 'modal' },
  },
};
