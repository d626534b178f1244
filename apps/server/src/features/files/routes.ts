import { Readable } from 'node:stream';
import { uploadProgressSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import { notFound } from '../../runtime/errors';
import { QUEUED_WRITE, READ_CHARTS } from '../accounts/access';
import { type Feature, idParamsSchema } from '../api';
import { CONTENT_TYPES, getShownMedia, sendOriginal } from './download';
import { acceptMending } from './mend';
import { Previews } from './previews';
import { findThumbnail } from './store';
import { acceptUpload } from './upload';

const params = idParamsSchema;
const binarySchema = z.unknown().meta({ type: 'string', format: 'binary' });
const progressSchema = uploadProgressSchema.extend({
  heldAhead: z.array(z.object({ start: z.number(), end: z.number() })).optional(),
});

export function bytesOf(...types: string[]): { content: Record<string, { schema: z.ZodType }> } {
  return { content: Object.fromEntries(types.map((type) => [type, { schema: binarySchema }])) };
}

export const fileRoutes: Feature = (api, services) => {
  const { vault } = services;
  const previews = new Previews(vault, api.log);
  const jpeg = { 200: bytesOf(CONTENT_TYPES.photo) };
  const original = bytesOf(...Object.values(CONTENT_TYPES));

  // Whatever its declared type, a body here is a file, and is left to stream.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, body, done) => done(null, body));

  api.put(
    '/media/:id/content',
    {
      config: QUEUED_WRITE,
      schema: {
        summary: 'Send the whole file, or the part named by Content-Range',
        params,
        headers: z.looseObject({ 'content-range': z.string().optional() }),
        consumes: ['application/octet-stream'],
        body: binarySchema,
        response: { 200: progressSchema },
      },
    },
    async ({ scope, commit, params, headers, body: parsed, raw }) => {
      const body = parsed instanceof Readable ? parsed : raw;
      const upload = { mediaId: params.id, contentRange: headers['content-range'], body };
      try {
        return (
          (await acceptMending(services, scope, commit, upload)) ?? (await acceptUpload(scope, commit, vault, upload))
        );
      } finally {
        body.resume();
      }
    },
  );

  api.get(
    '/media/:id/content',
    {
      config: READ_CHARTS,
      schema: { summary: 'The original bytes', params, response: { 200: original, 206: original } },
    },
    (request, reply) => sendOriginal(request, reply, vault, request.params.id),
  );

  api.get(
    '/media/:id/thumbnail',
    { config: READ_CHARTS, schema: { summary: 'A small JPEG', params, response: jpeg } },
    async ({ scope, caller, params }, reply) => {
      await getShownMedia({ scope, caller }, params.id);
      const sealed = await findThumbnail(scope, params.id);
      if (!sealed) throw notFound('thumbnail');
      return reply
        .type(CONTENT_TYPES.photo)
        .send(vault.openThumbnail({ clinicId: scope.clinicId, mediaId: params.id }, sealed));
    },
  );

  api.get(
    '/media/:id/preview',
    { config: READ_CHARTS, schema: { summary: 'A screen-size JPEG', params, response: jpeg } },
    async ({ scope, caller, params }, reply) => {
      const media = await getShownMedia({ scope, caller }, params.id);
      const preview = media.kind === 'photo' && (await previews.read(scope, media));
      if (!preview) throw notFound('preview');
      return reply.type(CONTENT_TYPES.photo).send(preview);
    },
  );
};
