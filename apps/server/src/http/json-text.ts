import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** Only the routes that call `sendJsonText` compress; pictures gain nothing from it. */
export async function offerCompression(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    global: false,
    encodings: ['gzip'],
    threshold: 8 * 1024,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
}

/** Sends records as the JSON text in which they are stored, without parsing them again. */
export async function sendJsonText(reply: FastifyReply, json: string): Promise<void> {
  reply.type('application/json; charset=utf-8').compress(json);
  await reply;
}
