import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { errorBodySchema } from '@clinic-photos/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../runtime/version';

/** Describes every route from its schemas and its declared access. */
export async function publishOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Clinic Photo Records', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: (input) => {
      const { access, uploadToken = false } = input.route.config ?? {};
      const schema = {
        ...input.schema,
        response: { ...(input.schema?.response as object | undefined), default: errorBodySchema },
        security: access === 'public' ? [] : [{ bearer: [] }],
        'x-access': access,
        'x-upload-token': uploadToken,
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, async () =>
    app.swagger(),
  );
}
