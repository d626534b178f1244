import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export interface Host {
  /** A browser's server is the one that served the page. */
  asksForServerAddress: boolean;
  /** No page may open a browser's settings, so the screen has to say where they are. */
  canOpenSettings: boolean;
  /** Flash, torch, and a back and a front camera. */
  hasPhoneCamera: boolean;
  /** Shortcuts and a USB scanner work. */
  hearsKeyboard: boolean;
  /** False on a plain http:// page, where a browser withholds encryption and the camera. */
  isSecure: boolean;
  /** False on a phone with no passcode, where nothing would guard the records. */
  canGuardRecords(): Promise<boolean>;
}

export const host: Host = {
  asksForServerAddress: true,
  canOpenSettings: true,
  hasPhoneCamera: true,
  hearsKeyboard: false,
  isSecure: true,
  canGuardRecords: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
};
