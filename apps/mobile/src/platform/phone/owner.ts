import { authenticateAsync } from 'expo-local-authentication';
import { host } from '../host';

export async function confirmOwner(): Promise<boolean> {
  if (!(await host.canGuardRecords())) {
    throw new Error('Set a passcode for this device in Settings, then try again.');
  }
  // The passcode stays on offer: masks and gloves defeat Face ID and fingerprints.
  const result = await authenticateAsync({
    promptMessage: 'Unlock patient records',
    disableDeviceFallback: false,
    biometricsSecurityLevel: 'strong',
  });
  return result.success;
}
