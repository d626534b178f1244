import { type Patient, patientSearchKey } from '@clinic-photos/domain';
import type { Listing } from '../types';

export function listingOf(patient: Patient): Listing {
  const { id, deleted, lastReceivedAt } = patient;
  const receivedAt = lastReceivedAt ? Date.parse(lastReceivedAt) : 0;
  return { id, searchKey: patientSearchKey(patient), receivedAt, deleted, patient };
}

/** Keys are already folded, so plain order is right and far quicker than a collator. */
export function inListOrder(first: Listing, second: Listing): number {
  if (first.searchKey !== second.searchKey) return first.searchKey < second.searchKey ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
