import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { type ChartIds, newMedia, putPart, sha256 } from './fixtures';
import type { Answer, ApiClient } from './support';

const FILE_BYTES = 150_000;
const PART_BYTES = 60_000;

export function until<Result>(condition: () => Result, timeout = 90_000) {
  return vi.waitUntil(condition, { timeout, interval: 20 });
}

/** Writers that upload in parts without a pause, each call to the next server, and retry only as a device would. */
export function startUploadLoad(servers: ApiClient[], chart: ChartIds, writers: number) {
  const load = { stored: new Map<string, string>(), setbacks: 0, stop };
  let running = true;
  let abandoned = false;
  let turn = 0;
  onTestFinished(() => void (abandoned = true));

  async function persist(call: (api: ApiClient) => Promise<Answer>) {
    const answer = await until(async () => {
      const tried = await call(servers[turn++ % servers.length]!).catch(() => null);
      if (abandoned || (tried && tried.status !== 503)) return tried ?? { status: 0, body: null };
      load.setbacks++;
      return null;
    });
    expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
    return answer.body;
  }

  async function write() {
    while (running && !abandoned) {
      const content = randomBytes(FILE_BYTES);
      const details = newMedia(chart, content, { kind: 'document' });
      let { offset, uploadState } = await persist((api) => api.call('POST', '/media', details));
      while (uploadState !== 'stored') {
        const [start, end] = [offset, Math.min(offset + PART_BYTES, FILE_BYTES)];
        ({ offset, uploadState } = await persist((api) =>
          putPart(api, `/media/${details.id}/content`, content, start, end),
        ));
        expect(offset).toBeGreaterThanOrEqual(end);
      }
      load.stored.set(details.id, details.sha256);
    }
  }

  const done = Promise.all(Array.from({ length: writers }, write));
  async function stop() {
    running = false;
    await done;
  }
  return load;
}

export async function expectHashes(api: ApiClient, files: Iterable<[id: string, hash: string]>) {
  for (const [id, hash] of files) expect(sha256(await api.get(`/media/${id}/content`))).toBe(hash);
}
