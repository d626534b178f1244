import { errorBodySchema, HEADERS } from '@clinic-photos/domain';
import { decodeJson, encodeJson } from '../bytes';
import { ApiError, OfflineError } from '../errors';
import type { Bytes, HttpResponse, Ports } from '../ports';

const DEFAULT_TIMEOUT_MS = 30_000;
/** For a part of a file or a page of changes, on a slow link that other transfers share. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface Call {
  method?: string;
  path: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is, with the content type given in `headers`. */
  rawBody?: Bytes;
  headers?: Record<string, string>;
  token?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Takes a successful answer piece by piece, in place of `bytes`. The timeout then counts only silence. */
  onPiece?: (piece: Bytes) => void;
}

export interface Reply {
  headers: HttpResponse['headers'];
  bytes: Bytes;
}

export type Send = (call: Call) => Promise<Reply>;

export interface Parser<Result> {
  parse(value: unknown): Result;
}

/** Only our server's own JSON means anything: a login page that answers 200 is no answer. */
export function readJson<Result>(reply: Reply, schema: Parser<Result>): Result {
  try {
    return schema.parse(decodeJson(reply.bytes));
  } catch {
    throw new OfflineError();
  }
}

/** The same read with its query in the body, since a proxy logs addresses and a query may name a patient. */
export function withQueryInBody<Asked extends Call>(call: Asked): Asked {
  const isSearch = (call.method ?? 'GET') === 'GET' && call.body === undefined && call.path.includes('?');
  return isSearch ? { ...call, method: 'POST', path: '/lookup', body: { path: call.path } } : call;
}

function isPage({ headers }: HttpResponse): boolean {
  return headers.get('content-type')?.startsWith('text/html') ?? false;
}

/** Rejects with `ApiError` for our server's refusal and with `OfflineError` for everything else. */
export async function sendTo(serverUrl: string, ports: Pick<Ports, 'fetch' | 'clock'>, call: Call): Promise<Reply> {
  const body = call.rawBody ?? (call.body === undefined ? undefined : encodeJson(call.body));
  const headers = {
    [HEADERS.deviceTime]: String(Math.round(ports.clock.now())),
    ...(body && { 'content-type': 'application/json' }),
    ...(call.token && { authorization: `Bearer ${call.token}` }),
    ...call.headers,
  };
  const request = new AbortController();
  const abort = (): void => request.abort();
  const startTimeout = (): (() => void) => ports.clock.after(call.timeoutMs ?? DEFAULT_TIMEOUT_MS, abort);
  let cancelTimeout = startTimeout();
  if (call.signal?.aborted) abort();
  call.signal?.addEventListener('abort', abort);

  let response: HttpResponse;
  let bytes: Bytes;
  try {
    const method = call.method ?? (body ? 'POST' : 'GET');
    response = await ports.fetch(serverUrl + call.path, { method, headers, body, signal: request.signal });
    const pieces = call.onPiece && response.status < 300 && !isPage(response) ? response.body?.getReader() : undefined;
    for (let next = await pieces?.read(); next?.value; next = await pieces?.read()) {
      cancelTimeout();
      cancelTimeout = startTimeout();
      call.onPiece?.(next.value);
    }
    bytes = pieces ? new Uint8Array() : new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    abort();
    throw new OfflineError(undefined, { cause });
  } finally {
    cancelTimeout();
    call.signal?.removeEventListener('abort', abort);
  }

  const reply = { headers: response.headers, bytes };
  if (response.status >= 300) throw new ApiError(response.status, readJson(reply, errorBodySchema));
  if (isPage(response)) throw new OfflineError();
  return reply;
}
