import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { invalidInput, notFound, type Refusal } from '../runtime/errors';

// Zod's own messages do not name their field, as ours do.
const GENERIC_MESSAGE = /^(Invalid|Too (big|small))/;

// One fault is reported. Gathering all those of a long list would take the server for many seconds.
const FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

function refusalOf({ issues: [issue] }: z.ZodError, httpPart: string | undefined): Refusal {
  if (httpPart === 'params') return notFound('record');
  const { path = [], message = 'Invalid input' } = issue ?? {};
  const field = path.join('.') || undefined;
  return invalidInput(GENERIC_MESSAGE.test(message) ? `${field ?? httpPart}: ${message}` : message, field);
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const parsed = schema.safeParse(input, FIRST_FAULT);
    return parsed.success ? { value: parsed.data } : { error: refusalOf(parsed.error, httpPart) };
  };
