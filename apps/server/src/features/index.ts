import { alignmentRoutes } from './files/alignment/routes';
import { auditRoutes } from './oversight/audit/routes';
import { authRoutes } from './accounts/auth/routes';
import { bridgeRoutes, bridgeStaffRoutes } from './oversight/bridges/routes';
import { deviceRoutes } from './accounts/devices/routes';
import { dicomRoutes } from './files/dicom/routes';
import { evidenceRoutes } from './oversight/evidence/routes';
import { fileRoutes } from './files/routes';
import { healthRoutes } from './oversight/health/routes';
import type { Feature } from './api';
import { icdRoutes } from './charts/icd/routes';
import { lookupRoutes } from './accounts/lookup';
import { parcelRoutes } from './files/parcels/routes';
import { patientRoutes } from './charts/patients/routes';
import { recordRoutes } from './charts/records/routes';
import { staffRoutes } from './accounts/staff/routes';
import { statusRoutes } from './oversight/health/status';
import { syncRoutes } from './charts/sync/routes';

export const FEATURES: Feature[] = [
  alignmentRoutes,
  auditRoutes,
  authRoutes,
  bridgeRoutes,
  bridgeStaffRoutes,
  deviceRoutes,
  dicomRoutes,
  evidenceRoutes,
  fileRoutes,
  healthRoutes,
  icdRoutes,
  lookupRoutes,
  parcelRoutes,
  patientRoutes,
  recordRoutes,
  staffRoutes,
  statusRoutes,
  syncRoutes,
];
