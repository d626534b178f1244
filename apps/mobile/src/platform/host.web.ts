import type { Host } from './host';

export const host: Host = {
  asksForServerAddress: false,
  canOpenSettings: false,
  hasPhoneCamera: false,
  hearsKeyboard: true,
  isSecure: window.isSecureContext,
  canGuardRecords: () => Promise.resolve(true),
};
