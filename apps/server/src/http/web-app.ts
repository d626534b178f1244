import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from '../runtime/errors';

const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

export function wantsPage({ method, headers }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && Boolean(headers.accept?.includes('text/html'));
}

/** Serves the built web app, whose own router handles every page address that is not a file. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'ignore',
    });
    app.get<{ Params: { '*': string } }>(
      '/*',
      { config: { access: 'public' }, schema: { hide: true } },
      (request, reply) => {
        // Each encoding that is tried, for the file and then for the page, listens on the response.
        reply.raw.setMaxListeners(30);
        const path = request.params['*'] || 'index.html';
        reply.header(
          'cache-control',
          HASHED_NAME.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        return reply.header('vary', 'accept-encoding').sendFile(path);
      },
    );
  }
  app.setNotFoundHandler((request, reply) => {
    reply.header('cache-control', 'no-store');
    if (root && wantsPage(request)) return reply.sendFile('index.html');
    throw notFound('route');
  });
}
