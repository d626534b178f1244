import type { ClaimInstance, HandOver, OnHandOver, TakeOver } from './types';

// A phone runs one copy of an app.
export const claimInstance: ClaimInstance = () => Promise.resolve();
export const takeOver: TakeOver = () => {};
export const handOver: HandOver = () => {};
export const onHandOver: OnHandOver = () => {};
