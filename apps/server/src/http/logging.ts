import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import { systemCodeOf } from '../runtime/errors';
import { StorageUnavailable } from '../storage/unavailable';

/** Drivers hang rows and requests on their errors, and a parser's message quotes its input; neither is logged. */
function describeError(error: FastifyError): { type: string; code: string; message: string; stack: string } {
  const message =
    error instanceof StorageUnavailable ? error.reason : error instanceof SyntaxError ? '' : error.message;
  const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: systemCodeOf(error), message, stack: frames.join('\n') };
}

export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      // The route's pattern stands in for the address, whose query may hold a name.
      req: ({ method, routeOptions, ip }: FastifyRequest) => ({ method, route: routeOptions.url, remoteAddress: ip }),
      err: describeError,
    },
  };
}
