import { MAX_STAND_IN_BYTES } from '@clinic-photos/domain';
import { toBase64 } from '../bytes';
import type { DeviceState } from '../device-state';
import { type Send, TRANSFER_TIMEOUT_MS } from '../net/transport';
import type { Bytes } from '../ports';
import { originalName, partsOf } from '../storage/parts';
import { DamagedDataError, openSealed } from '../storage/sealed-store';
import { type Author, envelopeBy } from './writer';

/**
 * Moves this device's copy of a file that the server has lost into the outbox, where it cannot expire.
 * With no whole copy, it gives the server the best pictures that it has.
 */
export async function queueLostFile(
  { outbox, copies, ports }: DeviceState,
  author: Author,
  send: Send,
  media: { id: string; bytes: number; patientId: string },
): Promise<void> {
  const { id, bytes } = media;
  if (outbox.entries.some(({ envelope }) => envelope.id === id)) return;

  async function readPart(name: string, size: number, offset = 0): Promise<Bytes> {
    const [part] = partsOf(name, size, offset, offset + 1);
    const sealed = part && (await copies.readSealed(part.name));
    if (!part || !sealed) throw new DamagedDataError();
    return openSealed(author.key.cipher, sealed, part.name);
  }

  const thumbnail = await readPart(`${id}.thumbnail`, 1).then(toBase64, () => null);
  const envelope = {
    ...envelopeBy(author, ports.clock.now()),
    id,
    kind: 'resendFile' as const,
    chartIds: [media.patientId],
  };
  const file = { size: bytes, read: (offset: number) => readPart(originalName(id), bytes, offset) };
  try {
    await outbox.add(envelope, { kind: 'resendFile', body: { thumbnail } }, author.key, file);
  } catch (error) {
    if (!(error instanceof DamagedDataError)) throw error;
    const fits = ((await copies.sizeOf(`${id}.preview`)) ?? Infinity) <= MAX_STAND_IN_BYTES;
    const preview = fits ? await readPart(`${id}.preview`, 1).then(toBase64, () => null) : null;
    if (thumbnail ?? preview)
      await send({ path: `/media/${id}/resend`, body: { thumbnail, preview }, timeoutMs: TRANSFER_TIMEOUT_MS });
  }
}
