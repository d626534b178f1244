import { FILE_HEAD_BYTES, MAX_IMPORT_FILES } from '@clinic-photos/domain';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { holdPlainFile, preparePhoto } from '../photo';
import { loadPictures } from '../pictures';
import { reportingFullStorage } from '../storage-full';
import type { PickedFile, PickFiles, UseFileDrop } from './types';

export type { PickedFile } from './types';

/** A place for a plain copy, in a folder that the sweep at launch and lock covers. */
function sweptFile(): File {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  return new File(folder, randomUUID());
}

/** `original` is copied when the file is first read, so that a card's videos take no room. */
function fromCopy(copy: File, path: string, original?: File): PickedFile {
  const letGo = holdPlainFile(copy.name);
  let copying: Promise<void> | undefined;
  const copied = (): Promise<void> => (copying ??= reportingFullStorage(async () => original?.copy(copy)));
  const { size } = original ?? copy;

  const read: PickedFile['read'] = async (offset, length) => {
    const isHead = original && !copying && offset + length <= FILE_HEAD_BYTES;
    if (!isHead) await copied();
    // Not `slice`, which reads the whole file.
    const handle = (isHead ? original : copy).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  };

  return {
    path,
    size,
    read,
    sha256: () => copied().then(() => BlobUtil.fs.hash(decodeURIComponent(copy.uri.replace('file://', '')), 'sha256')),
    async toPhoto({ format, needsCopy }, longEdge) {
      await copied();
      if (!needsCopy || (format === 'tiff' && Platform.OS === 'ios'))
        return preparePhoto({ picked: { uri: copy.uri } }, longEdge);
      const bytes = (await loadPictures()).decodableCopy(await read(0, size), format);
      const mended = sweptFile();
      await reportingFullStorage(async () => mended.write(bytes));
      return preparePhoto({ picked: { uri: mended.uri } }, longEdge);
    },
    release() {
      letGo();
      if (copy.exists) copy.delete();
    },
  };
}

/** iOS hands over a copy of its own, in a folder that the sweep does not cover. */
function moveToSweptFolder(uri: string): File {
  const moved = sweptFile();
  new File(uri).moveSync(moved);
  return moved;
}

function filesIn(folder: Directory, path: string): PickedFile[] {
  return folder.list().flatMap((entry) => {
    // Android's names are the ends of its documents' ids, such as `primary:DCIM/IMG_1.JPG`.
    const name = entry.name.split(/[:/]/).at(-1);
    return entry instanceof Directory
      ? filesIn(entry, `${path}/${name}`)
      : fromCopy(sweptFile(), `${path}/${name}`, entry);
  });
}

export const pickFolder: PickFiles = async () => {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (/cancel/i.test(String(error))) return null;
    throw error;
  });
  return folder ? filesIn(folder, folder.name) : [];
};

export const pickFiles: PickFiles = async () => {
  const ios = Platform.OS === 'ios';
  // Any type, since DICOM files often have no extension.
  const { assets } = await reportingFullStorage(() => getDocumentAsync({ multiple: true, copyToCacheDirectory: !ios }));
  return (assets ?? []).map(({ uri, name }) => fromCopy(ios ? moveToSweptFolder(uri) : new File(uri), name));
};

export const pickFromGallery: PickFiles | null = async () => {
  const { assets } = await reportingFullStorage(() =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: Platform.OS === 'ios' ? MAX_IMPORT_FILES : 0,
      // With these two the picker copies the file as it is, and so keeps its capture time.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    }),
  );
  return (assets ?? []).map(({ uri, fileName }) => fromCopy(new File(uri), fileName ?? 'Photo'));
};

export const useFileDrop: UseFileDrop = () => false;
