import type { SaveFile } from './types';

export type { OutgoingFile } from './types';

export const saveFile: SaveFile = async ({ name, mimeType, bytes }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  // The download holds the bytes from the click on.
  URL.revokeObjectURL(link.href);
};
