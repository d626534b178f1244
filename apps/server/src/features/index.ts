import { alignmentRoutes } from './files/alignment/routes';
import { annotationRoutes } from './charts/annotations/routes';
import { auditRoutes } from './oversight/audit/routes';
import { authRoutes } from './accounts/auth/routes';
import { bundleRoutes } from './charts/bundles/routes';
import { comparisonRoutes } from './charts/comparisons/routes';
import { deviceRoutes } from './accounts/devices/routes';
import { dicomRoutes } from './files/dicom/routes';
import { episodeRoutes } from './charts/episodes/routes';
import { evidenceRoutes } from './oversight/evidence/routes';
import { fileRoutes } from './files/routes';
import { healthRoutes } from './oversight/health/routes';
import type { Feature } from './api';
import { icdRoutes } from './charts/icd/routes';
import { lookupRoutes } from './accounts/lookup';
import { mediaRoutes } from './charts/media/routes';
import { patientRoutes } from './charts/patients/routes';
import { shotListRoutes } from './charts/shot-lists/routes';
import { staffRoutes } from './accounts/staff/routes';
import { syncRoutes } from './charts/sync/routes';

export const FEATURES: Feature[] = [
  alignmentRoutes,
  annotationRoutes,
  auditRoutes,
  authRoutes,
  bundleRoutes,
  comparisonRoutes,
  deviceRoutes,
  dicomRoutes,
  episodeRoutes,
  evidenceRoutes,
  fileRoutes,
  healthRoutes,
  icdRoutes,
  lookupRoutes,
  mediaRoutes,
  patientRoutes,
  shotListRoutes,
  staffRoutes,
  syncRoutes,
];
