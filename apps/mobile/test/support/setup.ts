import { Platform } from 'react-native';
import { courierModule } from './native/courier';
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
  ParcelCourier: courierModule,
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
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@shopify/react-native-skia', () => require('./skia').skiaModule);
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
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

// A phone's folder goes only after the test's own clean-up, which runs later than a hook set here.
beforeEach(resetPhone);
afterAll(uninstallApp);
