/** The way to the server alone, for a program that keeps no replica of the engine's kind. */
export { ApiError, InputError, OfflineError } from '../errors';
export { serverOrigin } from './server-address';
export { type Call, readJson, type Reply, sendTo, TRANSFER_TIMEOUT_MS } from './transport';
