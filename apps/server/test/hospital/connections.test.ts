import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { S3Store } from '../../src/storage/blobs/s3-store';
import { openPostgres } from '../../src/storage/db/postgres';
import { openStorage } from '../../src/storage';
import { useFolder } from '../run-command';
import { newStorageSettings } from '../support/test-storage';
import { until } from '../upload-load';

const settings = await newStorageSettings(useFolder());

test('a signal reaches the other process by notice, and does not come back', async () => {
  const [sender, receiver] = [await openStorage(settings), openPostgres(settings.databaseUrl!)];
  onTestFinished(async () => void (await Promise.all([sender.db.destroy(), receiver.db.destroy()])));
  const [echo, heard] = [vi.fn(), vi.fn()];
  sender.relay!.listen(echo);
  receiver.relay.listen(heard);
  // There is no such clinic, so the periodic catch-up cannot be what finds it.
  await until(() => (sender.relay!.publish('absent'), heard.mock.calls.length > 1));
  expect(heard).toHaveBeenLastCalledWith('absent');
  expect(echo).not.toHaveBeenCalled();
});

test("the machine's AWS settings cannot send the S3 client elsewhere", async () => {
  const called = vi.fn((_request, response) => response.writeHead(404).end());
  const decoy = createServer(called).listen(0, '127.0.0.1');
  await once(decoy, 'listening');
  onTestFinished(() => void (decoy.close(), vi.unstubAllEnvs()));
  const url = `http://127.0.0.1:${(decoy.address() as AddressInfo).port}`;
  for (const name of [
    'ENDPOINT_URL',
    'ENDPOINT_URL_S3',
    'EC2_METADATA_SERVICE_ENDPOINT',
    'CONTAINER_CREDENTIALS_FULL_URI',
  ]) {
    vi.stubEnv(`AWS_${name}`, url);
  }
  vi.stubEnv('AWS_DEFAULTS_MODE', 'auto');
  const store = new S3Store(settings.s3!);
  await store.putNote('probe', Buffer.from('kept'));
  expect(String(await store.getNote('probe'))).toBe('kept');
  expect(called).not.toHaveBeenCalled();
});
