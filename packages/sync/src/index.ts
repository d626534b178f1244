export { createEngine } from './engine';
export { ApiError, InputError, OfflineError } from './errors';
export type { Consignment, Parcel } from './outbox/parcels';
export * from './ports';
export { listingOf } from './replica/roster';
export type * from './types';
export type { FiledPair, ListOrder, ListScope } from './view/finder';
