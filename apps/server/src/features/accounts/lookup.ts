import { z } from 'zod';
import type { Feature } from '../api';

const lookupSchema = z.object({
  path: z
    .string()
    .max(4000)
    .regex(/^\/[a-z][\w/-]*\?/, 'path must be the address of a search, such as /patients?q=lee')
    .refine((path) => !/^\/(sync|media\/)/.test(path), 'Changes and files are not looked up'),
});

/** A proxy logs addresses, so a search that names a patient can be sent in a body. It is then run as the caller's own GET. */
export const lookupRoutes: Feature = (api) => {
  api.post(
    '/lookup',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'A GET whose address travels in the body', body: lookupSchema },
    },
    async ({ body, headers, socket }, reply) => {
      const { authorization, host } = headers;
      const answer = await api.inject({
        url: body.path,
        headers: { authorization, host },
        remoteAddress: socket.remoteAddress,
      });
      return reply
        .code(answer.statusCode)
        .header('content-type', answer.headers['content-type'])
        .send(answer.rawPayload);
    },
  );
};
