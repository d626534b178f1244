import { MAX_JSON_BODY_BYTES } from '@clinic-photos/domain';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { keepHeadsSigned } from './features/oversight/audit/keep-signed';
import { FEATURES } from './features';
import { guardRoutes } from './features/accounts/access';
import { answerError } from './http/error-handler';
import { readJsonBodies } from './http/json-body';
import { offerCompression } from './http/json-text';
import type { Lan } from './http/lan';
import { loggerOptions } from './http/logging';
import { publishOpenApi } from './http/openapi';
import { admitOnlyProxy, type IsProxy, trustOneHop } from './http/proxy';
import { type CertificateSource, followCertificate } from './http/tls';
import { dropStalledBodies } from './http/stalls';
import { validateWithZod } from './http/validation';
import { serveWebApp } from './http/web-app';
import type { Services } from './features/services';

export interface AppSettings {
  webRoot?: string;
  /** Given when this process speaks HTTPS itself. */
  certificate?: CertificateSource;
  lan?: Lan;
  /** Given when a reverse proxy is in front. */
  isProxy?: IsProxy;
  logLevel?: string;
}

const SILENT_CONNECTION_MS = 2 * 60 * 1000;
const SHUTDOWN_GRACE_MS = 5000;

// The browser itself then keeps the app from calling any other host.
const CONTENT_POLICY = {
  defaultSrc: ["'self'", 'blob:', 'data:'],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  manifestSrc: ["'self'"],
  connectSrc: ["'self'", 'blob:', 'data:'],
  frameSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function fastifyOptions({ isProxy, logLevel = 'warn' }: AppSettings): FastifyServerOptions {
  return {
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    trustProxy: isProxy && trustOneHop(isProxy),
    frameworkErrors: answerError,
    // A call that arrives during shutdown is still answered, with our own JSON.
    return503OnClosing: false,
    logger: loggerOptions(logLevel),
  };
}

/** `?patientId=&userId=7` filters by user alone. */
function dropBlankParameters(request: FastifyRequest): void {
  request.query = Object.fromEntries(Object.entries(request.query ?? {}).filter(([, value]) => value !== ''));
}

function closeGracefully(app: FastifyInstance, { feed }: Services): void {
  app.addHook('preClose', async () => {
    feed.close();
    const idleSweep = setInterval(() => app.server.closeIdleConnections(), 20).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    app.server.once('close', () => {
      clearInterval(idleSweep);
      clearTimeout(deadline);
    });
  });
}

/** The API and the web app, not yet listening. Closing it leaves the storage open. */
export async function createApp(services: Services, settings: AppSettings = {}): Promise<FastifyInstance> {
  const options = { ...fastifyOptions(settings), https: await settings.certificate?.() };
  const app = Fastify(options);
  if (settings.certificate) followCertificate(app, settings.certificate);
  app.setValidatorCompiler(validateWithZod);
  // Response schemas type and document the answers; parsing each answer again would only cost time.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  dropStalledBodies(app);
  readJsonBodies(app);
  app.addHook('preValidation', async (request) => dropBlankParameters(request));
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: Boolean(settings.certificate || settings.isProxy) && { includeSubDomains: false },
  });
  if (settings.isProxy && !settings.certificate) admitOnlyProxy(app, settings.isProxy);
  settings.lan?.attach(app);
  guardRoutes(app, services);
  closeGracefully(app, services);
  keepHeadsSigned(app, services.auditHeads);
  await offerCompression(app);
  await publishOpenApi(app);
  for (const feature of FEATURES) {
    await app.register(async (scope) => feature(scope.withTypeProvider<ZodTypeProvider>(), services));
  }
  await serveWebApp(app, settings.webRoot);
  return app;
}
