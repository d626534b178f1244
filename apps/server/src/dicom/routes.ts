import type { Feature } from '../http/api';

export const dicomRoutes: Feature = () => undefined;
