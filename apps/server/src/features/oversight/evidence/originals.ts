import type { Media } from '@clinic-photos/domain';
import { sha256Of } from '../../../storage/crypto/keyring';
import { DamagedDataError } from '../../../storage/crypto/seal';
import type { Scope } from '../../../storage/db/schema';
import { matchesHash } from '../../files/integrity';
import { getFile, listParts } from '../../files/store';
import type { FileVault } from '../../files/vault';
import { withoutLocation } from './location';
import { type ExportOrder, isExported } from './record';
import type { ZipContent } from './zip';

export type Absence = 'deleted' | 'awaited' | 'damaged' | 'located';

export interface Original {
  extension: string;
  content: ZipContent;
  /** The stored photo holds a location, so this is its pixels alone. */
  isStripped?: boolean;
}

const EXTENSIONS = { dicom: 'dcm', document: 'pdf' } as const;

/** A file is checked before any of it is sent, so that a damaged one is named and the rest still goes out. */
export async function readOriginal(
  scope: Scope,
  vault: FileVault,
  media: Media,
  order: ExportOrder,
): Promise<Original | Absence> {
  if (!isExported(media, order)) return 'deleted';
  if (media.uploadState !== 'stored') return 'awaited';
  const [file, parts] = [await getFile(scope, media.id), await listParts(scope, media.id)];
  if (media.kind !== 'photo') {
    if (!(await matchesHash(scope, vault, media))) return 'damaged';
    const pieces = vault.read(file, parts, { start: 0, end: media.bytes });
    return { extension: EXTENSIONS[media.kind], content: { pieces, size: media.bytes } };
  }
  try {
    const photo = await vault.readWhole(file, parts, media.bytes);
    if (sha256Of(photo) !== media.sha256) return 'damaged';
    // The app strips a location before it hashes a photo, but another program may have sent one that holds it.
    return (await withoutLocation(photo)) ?? 'located';
  } catch (error) {
    if (error instanceof DamagedDataError) return 'damaged';
    throw error;
  }
}
