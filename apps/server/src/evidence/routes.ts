import type { Feature } from '../http/api';

export const evidenceRoutes: Feature = () => undefined;
