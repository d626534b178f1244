import { createHash } from 'node:crypto';
import {
  BRIDGE_TOKEN_PREFIX,
  type BridgeReport,
  type BridgeStanding,
  bridgeStandingSchema,
  type Change,
  type DeviceProof,
  ERROR_CODES,
  MAX_FILE_BYTES,
  type Media,
  syncPageSchema,
} from '@clinic-photos/domain';
import { ApiError, type Call, readJson, type Reply, sendTo, TRANSFER_TIMEOUT_MS } from '@clinic-photos/sync/transport';
import pLimit from 'p-limit';
import { z } from 'zod';
import { BridgeError } from './errors';

const HOLD_SECONDS = 25;

// Records are taken as they come, so that a later release's fields and values hold nothing back.
const pageSchema = syncPageSchema
  .omit({ role: true, serverTime: true })
  .extend({ changes: z.array(z.custom<Change>()) });
export type Page = z.infer<typeof pageSchema>;

const PORTS: Parameters<typeof sendTo>[1] = {
  fetch: (url, request) => fetch(url, { ...request, redirect: 'error' }),
  clock: {
    now: Date.now,
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  },
};

export const sha256Of = (content: Buffer | string): string => createHash('sha256').update(content).digest('hex');

export function isRefusal(error: unknown, code: keyof typeof ERROR_CODES): boolean {
  return error instanceof ApiError && error.code === ERROR_CODES[code];
}

/** The clinic's server. The bridge only ever calls out. */
export class Server {
  private readonly proof: DeviceProof;
  private readonly oneLargeFile = pLimit(1);

  constructor(
    private readonly url: string,
    { deviceId, deviceSecret }: DeviceProof,
    private readonly signal: AbortSignal,
  ) {
    this.proof = { deviceId, deviceSecret };
  }

  async enrol(code: string): Promise<void> {
    await this.send({ path: '/bridge/enrol', body: { code, ...this.proof } });
  }

  async standing(): Promise<BridgeStanding> {
    return readJson(await this.send({ path: '/bridge/standing', body: this.proof }), bridgeStandingSchema);
  }

  async changes(cursor: string | undefined, holds: boolean): Promise<Page> {
    const query = new URLSearchParams({ wait: String(holds ? HOLD_SECONDS : 0), ...(cursor && { since: cursor }) });
    const timeoutMs = holds ? (HOLD_SECONDS + 20) * 1000 : TRANSFER_TIMEOUT_MS;
    return readJson(await this.send({ path: `/bridge/changes?${query.toString()}`, timeoutMs }), pageSchema);
  }

  /** The whole file, once its hash has matched. */
  original({ id, bytes, sha256 }: Pick<Media, 'id' | 'bytes' | 'sha256'>): Promise<Buffer> {
    const download = async (): Promise<Buffer> => {
      const content = Buffer.alloc(bytes);
      let length = 0;
      const onPiece = (piece: Uint8Array): void => {
        content.set(piece, length);
        length += piece.length;
      };
      await this.send({ path: `/bridge/files/${id}`, onPiece }).catch((error: unknown) => {
        // The server also breaks off where its own copy is damaged.
        throw error instanceof ApiError ? error : new BridgeError(`File ${id} could not be fetched from the server`);
      });
      if (sha256Of(content) !== sha256) throw new BridgeError(`File ${id} arrived damaged, and was not delivered`);
      return content;
    };
    return bytes > MAX_FILE_BYTES.photo ? this.oneLargeFile(download) : download();
  }

  async report(body: BridgeReport): Promise<void> {
    await this.send({ path: '/bridge/report', body });
  }

  private send(call: Call): Promise<Reply> {
    const token = `${BRIDGE_TOKEN_PREFIX}${this.proof.deviceId}.${this.proof.deviceSecret}`;
    return sendTo(this.url, PORTS, { ...call, token, signal: this.signal });
  }
}
