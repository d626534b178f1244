import { MIMEType } from 'node:util';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { invalidInput } from '../runtime/errors';

/** Bytes of another character set are refused, since they would otherwise put a wrong name on a chart. */
function textOf(body: Buffer, contentType: string): string {
  try {
    return new TextDecoder(new MIMEType(contentType).params.get('charset') ?? 'utf-8', { fatal: true }).decode(body);
  } catch {
    throw invalidInput('Send the body in UTF-8, or in the charset that its Content-Type names');
  }
}

function hasNoBody({ headers }: FastifyRequest): boolean {
  return headers['transfer-encoding'] === undefined && !Number(headers['content-length']);
}

export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) return done(null);
    try {
      return parseJson(request, textOf(body, request.headers['content-type'] ?? ''), done);
    } catch (error) {
      return done(error as Error);
    }
  });
  // Many clients name a type even when they send nothing.
  app.addHook('onRequest', async (request) => {
    if (hasNoBody(request)) delete request.raw.headers['content-type'];
  });
}
