import { randomBytes, randomUUID } from 'node:crypto';
import type { DeviceFields } from '@clinic-photos/domain';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the shape themselves
type Json = any;

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for anything else. */
  body: Json;
}

export function newDevice(fields: Partial<DeviceFields> = {}): DeviceFields {
  return {
    deviceId: randomUUID(),
    deviceSecret: randomBytes(32).toString('hex'),
    deviceKind: 'phone',
    deviceLabel: 'Test phone',
    ...fields,
  };
}

/** Plain HTTP, as an outside program would speak it. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string | null,
  ) {}

  /** Sends bytes as they are, and anything else as JSON. */
  async call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Answer> {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** The body of a call that must succeed. */
  async ok(method: string, path: string, body?: unknown, headers?: Record<string, string>): Promise<Json> {
    const answer = await this.call(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get(path: string): Promise<Json> {
    return this.ok('GET', path);
  }

  post(path: string, body: unknown = {}): Promise<Json> {
    return this.ok('POST', path, body);
  }

  patch(path: string, body: unknown): Promise<Json> {
    return this.ok('PATCH', path, body);
  }
}
