import { useEffect, useEffectEvent, useState } from 'react';
import type * as HashWasm from 'hash-wasm';
import { useLocked } from '@/engine/lock';
import { preparePhoto } from '../photo/index.web';
import { decodeHeic } from '../web/heic';
import { importVendor } from '../web/vendor';
import type { PickedFile, PickFiles, UseFileDrop } from './types';

export type { PickedFile } from './types';

const HASHED_AT_ONCE_BYTES = 2 * 1024 * 1024;

function fromBrowser(file: File): PickedFile {
  const read: PickedFile['read'] = async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  return {
    name: file.name,
    size: file.size,
    read,
    async sha256() {
      // WebCrypto hashes only what is whole in memory.
      const hash = await (await importVendor<typeof HashWasm>('hash-wasm.js')).createSHA256();
      for (let at = 0; at < file.size; at += HASHED_AT_ONCE_BYTES) hash.update(await read(at, HASHED_AT_ONCE_BYTES));
      return hash.digest();
    },
    toPhoto: async ({ format, isDisplayP3 }) =>
      preparePhoto(format === 'heic' ? { frame: await decodeHeic(file, isDisplayP3) } : { picked: { uri: '', file } }),
    release() {},
  };
}

export const pickFiles: PickFiles = () =>
  new Promise((resolve) => {
    // Any type, since DICOM files often have no extension.
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true });
    input.onchange = input.oncancel = (): void => {
      resolve(Array.from(input.files ?? [], fromBrowser));
      input.remove();
    };
    // Safari tells only an input that is in the page.
    document.body.append(input);
    input.click();
  });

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
    on('drop', ({ files }) => {
      setDepth(0);
      report(Array.from(files, fromBrowser));
    });
    return () => {
      subscription.abort();
      setDepth(0);
    };
  }, [enabled, locked]);
  return depth > 0;
};
