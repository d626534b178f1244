import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Host } from './types';

export const host: Host = {
  asksForServerAddress: true,
  canOpenSettings: true,
  hasPhoneCamera: true,
  hearsKeyboard: false,
  isSecure: true,
  canGuardRecords: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
};
