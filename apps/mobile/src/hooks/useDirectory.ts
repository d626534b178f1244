import type { ShotList } from '@clinic-photos/domain';
import type { Directory } from '@clinic-photos/sync';
import { useStore } from 'zustand';
import { useEngine } from '@/engine';

/** The selector must return a part of the directory or a primitive, not a new object. */
export function useDirectory<Selected>(selector: (directory: Directory) => Selected): Selected {
  return useStore(useEngine().records.directory, selector);
}

export function useStaffName(userId: string): string {
  return useDirectory(({ staff }) => staff.get(userId)?.displayName ?? 'Unknown');
}

export function useClinicLists(): readonly ShotList[] {
  return useDirectory(({ shotLists }) => shotLists);
}
