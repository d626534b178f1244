import { ERROR_CODES } from '@clinic-photos/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DamagedDataError } from '../storage/crypto/seal';
import { Refusal, systemCodeOf } from '../runtime/errors';
import { StorageRefusal } from '../storage/unavailable';

const STORAGE_FAILURE =
  /^(SQLITE_(FULL|BUSY|IOERR|READONLY|CANTOPEN|NOMEM)|E(NOSPC|DQUOT|FBIG|IO|ROFS|MFILE|NFILE|ACCES|NOENT|NOTDIR)$)/;

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 415) {
    return new Refusal(415, ERROR_CODES.invalidInput, 'Send the body as Content-Type: application/json');
  }
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', `A request body can be up to ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, ERROR_CODES.invalidInput, error.message);
  if (error instanceof DamagedDataError) {
    return new Refusal(500, 'damaged_file', 'The stored file is damaged. Ask the operator to restore it from a backup');
  }
  if (STORAGE_FAILURE.test(systemCodeOf(error))) return new StorageRefusal();
  return new Refusal(500, 'server_error', 'The server could not finish this request');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  if (refusal.status >= 500) request.log.error({ err: error, req: request }, 'request failed');
  reply.removeHeader('content-length');
  void reply.code(refusal.status).type('application/json').send(refusal.body);
}
