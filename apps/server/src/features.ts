import { alignmentRoutes } from './alignment/routes';
import { annotationRoutes } from './annotations/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { bundleRoutes } from './bundles/routes';
import { comparisonRoutes } from './comparisons/routes';
import { deviceRoutes } from './devices/routes';
import { dicomRoutes } from './dicom/routes';
import { episodeRoutes } from './episodes/routes';
import { evidenceRoutes } from './evidence/routes';
import { fileRoutes } from './files/routes';
import { healthRoutes } from './health/routes';
import type { Feature } from './http/api';
import { icdRoutes } from './icd/routes';
import { mediaRoutes } from './media/routes';
import { patientRoutes } from './patients/routes';
import { shotListRoutes } from './shot-lists/routes';
import { staffRoutes } from './staff/routes';
import { syncRoutes } from './sync/routes';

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
  mediaRoutes,
  patientRoutes,
  shotListRoutes,
  staffRoutes,
  syncRoutes,
];
