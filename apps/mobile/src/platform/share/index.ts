import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MINUTE_MS } from '@clinic-photos/domain';
import { reportingFullStorage } from '../storage-full';
import type { SaveFile } from './types';

export type { OutgoingFile } from './types';

// Android reports the share as done once an app is chosen, which may be before that app has read the file.
const ANDROID_READING_TIME_MS = MINUTE_MS;

export const saveFile: SaveFile = async ({ name, mimeType, bytes }) => {
  // The sweep at launch and at lock empties this folder, should the app be ended in mid-share.
  const folder = new Directory(Paths.cache, 'outgoing');
  const file = new File(folder, name);
  const remove = (): void => {
    if (file.exists) file.delete();
  };
  try {
    await reportingFullStorage(() => {
      folder.create({ idempotent: true });
      file.write(bytes);
    });
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (Platform.OS === 'android') setTimeout(remove, ANDROID_READING_TIME_MS);
    else remove();
  }
};
