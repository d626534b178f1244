export { createEngine } from './engine';
export { ApiError, InputError, OfflineError } from './errors';
export * from './ports';
export type * from './types';
