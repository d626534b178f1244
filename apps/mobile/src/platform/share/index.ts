import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MINUTE_MS } from '@clinic-photos/domain';
import { untilUnlocked } from '@/engine/lock';
import { holdPlainFile } from '../photo';
import { reportingFullStorage } from '../storage-full';
import type { SaveFile, SaveStreamedFile } from './types';

export type { OutgoingFile } from './types';

// Android reports the share as done once an app is chosen, which may be before that app has read the file.
const ANDROID_READING_TIME_MS = MINUTE_MS;

async function shareBriefly(name: string, mimeType: string, fill: (file: File) => void | Promise<void>): Promise<void> {
  // The sweep at launch empties this folder, should the app be ended in mid-share.
  const folder = new Directory(Paths.cache, 'outgoing');
  const file = new File(folder, name);
  const letGo = holdPlainFile(name);
  const remove = (): void => {
    if (file.exists) file.delete();
  };
  try {
    await reportingFullStorage(() => {
      folder.create({ idempotent: true });
      return fill(file);
    });
    await untilUnlocked();
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    remove();
    throw error;
  } finally {
    letGo();
  }
  if (Platform.OS === 'android') setTimeout(remove, ANDROID_READING_TIME_MS);
  else remove();
}

export const saveFile: SaveFile = ({ name, mimeType, bytes }) =>
  shareBriefly(name, mimeType, (file) => file.write(bytes));

export const saveStreamedFile: SaveStreamedFile = ({ name, mimeType, produce }) =>
  shareBriefly(name, mimeType, async (file) => {
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    await produce((piece) => handle.writeBytes(piece)).finally(() => handle.close());
  });
