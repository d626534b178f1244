import type { Readable } from 'node:stream';
import { Refusal } from '../runtime/errors';

/** A request's body, piece by piece. The connection outlives a refusal, or the caller would never read it. */
export async function* readUpTo(maxBytes: number, body: Readable, tooLong: () => Refusal): AsyncGenerator<Buffer> {
  let received = 0;
  try {
    for await (const piece of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      received += piece.length;
      if (received > maxBytes) break;
      yield piece;
    }
  } catch {
    throw new Refusal(400, 'interrupted', 'The request was interrupted');
  } finally {
    body.resume();
  }
  if (received > maxBytes) throw tooLong();
}
