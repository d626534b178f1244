import type { RouteTable } from '@/navigation/routes';
import { AdminExportScreen } from './AdminExportScreen';
import { ExportRecordScreen } from './ExportRecordScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    ExportRecord: { patientId: string };
    AdminExport: undefined;
  }
}

export const routes: RouteTable<'ExportRecord' | 'AdminExport'> = {
  ExportRecord: {
    component: ExportRecordScreen,
    path: 'patients/:patientId/export',
    permission: 'exportPictures',
    options: { title: 'Export record' },
  },
  AdminExport: {
    component: AdminExportScreen,
    path: 'export',
    permission: 'readAuditLog',
    options: { title: 'Export a record' },
  },
};
