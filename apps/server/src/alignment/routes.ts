import type { Feature } from '../http/api';

export const alignmentRoutes: Feature = () => undefined;
