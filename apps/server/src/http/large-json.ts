import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

const COMPRESS_FROM_LENGTH = 8 * 1024;
const compress = promisify(gzip);

/** Sends JSON text, compressed where that is worth the time. */
export async function sendLargeJson(reply: FastifyReply, json: string): Promise<void> {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (json.length < COMPRESS_FROM_LENGTH || !reply.request.headers['accept-encoding']?.includes('gzip')) {
    return reply.send(json);
  }
  const compressed = await compress(json, { level: constants.Z_BEST_SPEED });
  return reply.header('content-encoding', 'gzip').send(compressed);
}
