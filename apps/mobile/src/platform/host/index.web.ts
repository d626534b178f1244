import type { Host } from './types';

export const host: Host = {
  asksForServerAddress: false,
  canOpenSettings: false,
  hasPhoneCamera: false,
  canGuardRecords: () => Promise.resolve(true),
};
