import type { Ports } from '@clinic-photos/sync';
import Constants from 'expo-constants';
import { deviceName, DeviceType, deviceType, modelName } from 'expo-device';
import { sweepPlainFiles } from '../photo';
import { systemClock } from './clock';
import { phoneCrypto } from '../phone/crypto';
import { phoneFetch } from '../phone/fetch';
import { openFileCache } from '../phone/file-cache';
import { openInstallation } from '../phone/installation';
import { keychainSecrets } from '../phone/keychain';
import { confirmOwner } from '../phone/owner';
import type { OpenPorts } from './types';

const MAX_LABEL_LENGTH = 100;

function describeDevice(): Ports['device'] {
  const kind = deviceType === DeviceType.TABLET ? 'tablet' : 'phone';
  // iOS gives every iPhone the name "iPhone", which the model already says.
  const ownName = deviceName && !modelName?.includes(deviceName) ? deviceName : null;
  const label = [ownName, modelName].filter(Boolean).join(' · ') || `Unnamed ${kind}`;
  return { kind, label: label.slice(0, MAX_LABEL_LENGTH) };
}

export const openPorts: OpenPorts = async () => {
  sweepPlainFiles();
  const presetUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  return {
    store: await openInstallation(),
    cache: openFileCache(),
    secrets: keychainSecrets,
    crypto: phoneCrypto,
    keyGuard: { kind: 'keystore', confirmOwner },
    fetch: phoneFetch,
    clock: systemClock,
    device: describeDevice(),
    defaultServerUrl: typeof presetUrl === 'string' && presetUrl ? presetUrl : null,
  };
};
