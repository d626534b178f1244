import type { Readable } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** How long a caller may leave a body that it sends, or an export that it fetches, all but standing still. */
const STALL_MS = 60_000;
/** In each such period. The slowest mobile network carries twenty times as much. */
const LEAST_BYTES = 8 * 1024;

function watchBody({ raw }: FastifyRequest, stallMs: number): void {
  const { socket } = raw;
  let counted = socket.bytesRead;
  const timer = setInterval(() => {
    if (raw.complete || socket.destroyed) return clearInterval(timer);
    // Unread bytes mean that the server is the slow one.
    if (socket.bytesRead - counted < LEAST_BYTES && raw.readableLength === 0) socket.destroy();
    counted = socket.bytesRead;
  }, stallMs).unref();
  raw.once('close', () => clearInterval(timer));
}

/** Hangs up on a body that trickles in, which the socket's own timeout takes for life. */
export function dropStalledBodies(app: FastifyInstance, stallMs = STALL_MS): void {
  app.addHook('onRequest', async (request) => {
    if (request.headers['content-length'] || request.headers['transfer-encoding']) watchBody(request, stallMs);
  });
}

/** Ends an answer that holds something scarce, once its reader has stopped taking it. */
export function endWhenUnread(answer: Readable, stallMs = STALL_MS): Readable {
  let timer: NodeJS.Timeout | undefined;
  const disarm = (): void => clearTimeout(timer);
  // A pipe pauses its source while the socket is full.
  answer.on('pause', () => {
    disarm();
    timer = setTimeout(() => answer.destroy(new Error('The reader stopped taking the answer')), stallMs).unref();
  });
  return answer.on('resume', disarm).on('close', disarm);
}
