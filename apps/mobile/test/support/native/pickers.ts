import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { Platform } from 'react-native';
import { leaveFile, phone } from '../phone';

function pick(describe: (name: string, bytes: Uint8Array) => object) {
  const assets = phone.chosenFiles && Object.entries(phone.chosenFiles).map(([name, bytes]) => describe(name, bytes));
  return { canceled: !assets, assets };
}

const copyInto = (folder: string, name: string, bytes: Uint8Array) =>
  leaveFile(`cache/${folder}/${randomUUID()}${path.extname(name)}`, bytes);

export const documentPickerModule = {
  getDocumentAsync: async ({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) =>
    pick((name, bytes) => {
      // iOS always makes a copy of its own first.
      const given = Platform.OS === 'ios' ? leaveFile(`tmp/app-Inbox/${name}`, bytes) : `content://documents/${name}`;
      return { name, uri: copyToCacheDirectory ? copyInto('DocumentPicker', name, bytes) : given };
    }),
};

export const imagePickerModule = {
  launchImageLibraryAsync: async () =>
    pick((fileName, bytes) => ({ fileName, uri: copyInto('ImagePicker', fileName, bytes) })),
};
