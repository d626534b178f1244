import type { Media } from '@clinic-photos/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Scope } from '../../storage/db/schema';
import { reducePicture } from './pictures';
import { findPreview, getFile, listParts, savePreview } from './store';
import type { FileVault } from './vault';

/** Screen-size pictures, made when first asked for and then kept. One that is lost is made again. */
export class Previews {
  /** Every device asks for a new photo at the same moment, and they share one job. */
  private readonly underway = new Map<string, Promise<Buffer | null>>();

  constructor(
    private readonly vault: FileVault,
    private readonly log: FastifyBaseLogger,
  ) {}

  read(scope: Scope, media: Media): Promise<Buffer | null> {
    const job =
      this.underway.get(media.objectKey) ??
      this.readOrMake(scope, media).finally(() => this.underway.delete(media.objectKey));
    this.underway.set(media.objectKey, job);
    return job;
  }

  /** Keeps a device's copy of a photo whose original is lost, unless a larger one is already here. */
  async keepStandIn(scope: Scope, media: Media, jpeg: Buffer): Promise<void> {
    if (jpeg.length <= ((await findPreview(scope, media.id))?.bytes ?? 0)) return;
    await savePreview(scope, media.id, await this.vault.put(await getFile(scope, media.id), [jpeg], jpeg.length));
  }

  private async readOrMake(scope: Scope, media: Media): Promise<Buffer | null> {
    const { vault } = this;
    const file = await getFile(scope, media.id);
    const kept = await findPreview(scope, media.id);
    const keptJpeg = kept && (await vault.readWhole(file, [{ ...kept, start: 0 }], kept.bytes).catch(() => null));
    if (keptJpeg) return keptJpeg;

    if (media.uploadState !== 'stored') return null;
    const parts = await listParts(scope, media.id);
    const jpeg = await reducePicture('preview', () => vault.readWhole(file, parts, media.bytes));
    if (!jpeg) return null;
    try {
      await savePreview(scope, media.id, await vault.put(file, [jpeg], jpeg.length));
    } catch (error) {
      this.log.warn({ err: error }, 'a preview was not kept');
    }
    return jpeg;
  }
}
