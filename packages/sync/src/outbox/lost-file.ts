import { toBase64 } from '../bytes';
import type { DeviceState } from '../device-state';
import type { Bytes } from '../ports';
import { originalName, partsOf } from '../storage/parts';
import { DamagedDataError, openSealed } from '../storage/sealed-store';
import { type Author, envelopeBy } from './writer';

/** Moves this device's copy of a file that the server has lost into the outbox, where it cannot expire. */
export async function queueLostFile(
  { outbox, copies, ports }: DeviceState,
  author: Author,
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
    // This device has no whole copy. Another may.
    if (!(error instanceof DamagedDataError)) throw error;
  }
}
