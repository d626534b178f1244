import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { idSchema } from '@clinic-photos/domain';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from './services';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** Adds one feature's routes. Each feature has its own Fastify scope. */
export type Feature = (api: Api, services: Services) => void;

export const idParamsSchema = z.object({ id: idSchema });
