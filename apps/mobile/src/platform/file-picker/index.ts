import { MAX_IMPORT_FILES } from '@clinic-photos/domain';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { holdPlainFile, preparePhoto } from '../photo';
import { reportingFullStorage } from '../storage-full';
import type { PickedFile, PickFiles, UseFileDrop } from './types';

export type { PickedFile } from './types';

function fromCopy(uri: string, name: string): PickedFile {
  const copy = new File(uri);
  const letGo = holdPlainFile(copy.name);
  return {
    name,
    size: copy.size,
    async read(offset, length) {
      // Not `slice`, which reads the whole file.
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    sha256: () => BlobUtil.fs.hash(decodeURIComponent(uri.replace('file://', '')), 'sha256'),
    toPhoto: () => preparePhoto({ picked: { uri } }),
    release() {
      letGo();
      if (copy.exists) copy.delete();
    },
  };
}

/** iOS hands over a copy of its own, in a folder that the sweep at launch and lock does not cover. */
function moveToSweptFolder(uri: string): string {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  const moved = new File(folder, randomUUID());
  folder.create({ idempotent: true });
  new File(uri).moveSync(moved);
  return moved.uri;
}

export const pickFiles: PickFiles = async () => {
  const ios = Platform.OS === 'ios';
  // Any type, since DICOM files often have no extension.
  const { assets } = await reportingFullStorage(() => getDocumentAsync({ multiple: true, copyToCacheDirectory: !ios }));
  return (assets ?? []).map(({ uri, name }) => fromCopy(ios ? moveToSweptFolder(uri) : uri, name));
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
  return (assets ?? []).map(({ uri, fileName }) => fromCopy(uri, fileName ?? 'Photo'));
};

export const useFileDrop: UseFileDrop = () => false;
