import { Platform } from 'react-native';
import { phone } from '../phone';

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key: string) => phone.keychain.get(key)?.value ?? null,
  async setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible?: number }) {
    phone.keychain.set(key, { value, accessible: options.keychainAccessible });
  },
  getValueWithKeySync: (key: string) => phone.keychain.get(key)?.value ?? null,
  setValueWithKeySync: (value: string, key: string) => void phone.keychain.set(key, { value, accessible: undefined }),
  deleteValueWithKeyAsync: async (key: string) => void phone.keychain.delete(key),
};

export const localAuthenticationModule = {
  getEnrolledLevelAsync: async () => (phone.hasPasscode ? 1 : 0),
  async authenticateAsync({ biometricsSecurityLevel = 'weak' }) {
    // A stranger holds up a photo of the owner.
    if (Platform.OS === 'android' && biometricsSecurityLevel === 'weak') return { success: true };
    if (!phone.hasPasscode) return { success: false, error: 'not_enrolled' };
    return phone.ownerIsPresent ? { success: true } : { success: false, error: 'user_cancel' };
  },
};

export const deviceModule = {
  deviceType: 1,
  ...(Platform.OS === 'ios'
    ? { deviceName: 'iPhone', modelName: 'iPhone 15' }
    : { deviceName: 'Ward 3', modelName: 'Pixel 8' }),
};
