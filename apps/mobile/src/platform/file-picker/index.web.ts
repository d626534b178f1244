import type { Bytes } from '@clinic-photos/sync';
import { useEffect, useEffectEvent, useState } from 'react';
import type * as HashWasm from 'hash-wasm';
import { useLocked } from '@/engine/lock';
import { preparePhoto } from '../photo/index.web';
import { loadPictures } from '../pictures/index.web';
import { decodeHeic } from '../web/heic';
import { importVendor } from '../web/vendor';
import type { PickedFile, PickFiles, UseFileDrop } from './types';

export type { PickedFile } from './types';

const HASHED_AT_ONCE_BYTES = 2 * 1024 * 1024;

function fromBrowser(file: File, path = file.webkitRelativePath || file.name): PickedFile {
  const read: PickedFile['read'] = async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  return {
    path,
    size: file.size,
    read,
    async sha256() {
      // WebCrypto hashes only what is whole in memory.
      const hash = await (await importVendor<typeof HashWasm>('hash-wasm.js')).createSHA256();
      for (let at = 0; at < file.size; at += HASHED_AT_ONCE_BYTES) hash.update(await read(at, HASHED_AT_ONCE_BYTES));
      return hash.digest();
    },
    async toPhoto({ format, isDisplayP3, needsCopy }, longEdge) {
      if (format === 'heic') return preparePhoto({ frame: await decodeHeic(file, isDisplayP3) }, longEdge);
      const copy = needsCopy && (await loadPictures()).decodableCopy(await read(0, file.size), format);
      return preparePhoto({ picked: { uri: '', file: copy ? new Blob([copy as Bytes]) : file } }, longEdge);
    },
    release() {},
  };
}

function pick(webkitdirectory: boolean): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    // Any type, since DICOM files often have no extension.
    const settings = { type: 'file', multiple: true, hidden: true, webkitdirectory };
    const input = Object.assign(document.createElement('input'), settings);
    input.onchange = input.oncancel = (): void => {
      resolve(Array.from(input.files ?? [], (file) => fromBrowser(file)));
      input.remove();
    };
    // Safari tells only an input that is in the page.
    document.body.append(input);
    input.click();
  });
}

export const pickFiles: PickFiles = () => pick(false);
export const pickFolder: PickFiles = () => pick(true);

async function filesIn(entry: FileSystemEntry): Promise<PickedFile[]> {
  if (entry.isFile) {
    const file = await new Promise<File>((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject));
    return [fromBrowser(file, entry.fullPath.slice(1))];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const found: PickedFile[][] = [];
  // A folder is listed a hundred entries at a time.
  for (;;) {
    const entries = await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    if (entries.length === 0) return found.flat();
    found.push(...(await Promise.all(entries.map(filesIn))));
  }
}

/** The items can be read only during the drop's own event. */
async function droppedFiles({ items }: DataTransfer): Promise<PickedFile[]> {
  const each = Array.from(items, async (item) => {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    return entry?.isDirectory ? filesIn(entry) : file ? [fromBrowser(file)] : [];
  });
  return (await Promise.all(each)).flat();
}

/** A browser's one dialog offers the gallery too, where there is one. */
export const pickFromGallery: PickFiles | null = null;

export const useFileDrop: UseFileDrop = (enabled, onDrop) => {
  // Entering a child comes before leaving its parent, so the drag is over the window while this is above zero.
  const [depth, setDepth] = useState(0);
  const locked = useLocked();
  const report = useEffectEvent(onDrop);
  useEffect(() => {
    if (!enabled || locked) return undefined;
    const subscription = new AbortController();
    function on(name: 'dragenter' | 'dragover' | 'dragleave' | 'drop', act?: (dragged: DataTransfer) => void): void {
      const listener = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Or the browser would leave the app to show the file.
        event.preventDefault();
        act?.(event.dataTransfer);
      };
      window.addEventListener(name, listener, { signal: subscription.signal });
    }
    on('dragenter', () => setDepth((now) => now + 1));
    on('dragover');
    on('dragleave', () => setDepth((now) => Math.max(0, now - 1)));
    on('drop', (dropped) => {
      setDepth(0);
      report(droppedFiles(dropped));
    });
    return () => {
      subscription.abort();
      setDepth(0);
    };
  }, [enabled, locked]);
  return depth > 0;
};
