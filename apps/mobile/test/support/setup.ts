import { Platform } from 'react-native';
import { aesModule, cryptoModule } from './native/crypto';
import { fileSystemModule } from './native/file-system';
import { cameraModule, CameraNativeView, manipulatorModule } from './native/imaging';
import { documentPickerModule, imagePickerModule } from './native/pickers';
import { deviceModule, localAuthenticationModule, secureStoreModule } from './native/security';
import { sqliteModule } from './native/sqlite';
import { resetPhone, uninstallApp } from './phone';

// Only the Swift and Kotlin halves are replaced, so each library's own JavaScript still runs.
const NATIVE_MODULES: Record<string, object> = {
  ...(Platform.OS === 'ios' && { CloseUpLens: { lensName: () => 'Ultraweitwinkel-Rückkamera' } }),
  ExpoCamera: cameraModule,
  ExpoCrypto: cryptoModule,
  ExpoCryptoAES: aesModule,
  ExpoDevice: deviceModule,
  ExpoDocumentPicker: documentPickerModule,
  ExpoImageManipulator: manipulatorModule,
  ExponentImagePicker: imagePickerModule,
  ExpoLocalAuthentication: localAuthenticationModule,
  ExpoSecureStore: secureStoreModule,
  ExpoSQLite: sqliteModule,
  FileSystem: fileSystemModule,
};

const core = require('expo-modules-core');
const { requireNativeModule, requireOptionalNativeModule, requireNativeViewManager } = core;
core.requireNativeModule = (name: string) => NATIVE_MODULES[name] ?? requireNativeModule(name);
core.requireOptionalNativeModule = (name: string) => NATIVE_MODULES[name] ?? requireOptionalNativeModule(name);
core.requireNativeViewManager = (name: string) =>
  name === 'ExpoCamera' ? CameraNativeView : requireNativeViewManager(name);

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({ ExpoFetchModule: require('./native/fetch').fetchModule }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./native/modal'));
jest.mock('react-native-blob-util', () => require('./native/blob-util').blobUtil);
// A phone has no Buffer. Seeing one, this library would take Expo's TextDecoder for Node's complete one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    Object.assign(globalThis, { Buffer });
  }
});

beforeEach(resetPhone);
afterEach(uninstallApp);
