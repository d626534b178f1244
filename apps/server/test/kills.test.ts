import { expect, test } from 'vitest';
import { addChart } from './fixtures';
import { runCommand, useFolder } from './run-command';
import { createTestClinic } from './support';
import { newStorageSettings, sharedHospital } from './support/test-storage';
import { expectHashes, startUploadLoad, until } from './upload-load';

const KILLS = Number(process.env.SERVER_KILLS ?? 2);
const WRITERS = 6;
const root = useFolder();

// The tests on PostgreSQL and S3 kill a server of their own.
test.skipIf(sharedHospital)(
  `${KILLS} kills under uploads lose nothing that was called stored`,
  { timeout: (KILLS + 2) * 60_000 },
  async () => {
    const storage = await newStorageSettings(root);
    let server = runCommand(storage, 'serve');
    const url = await server.printed(/listening on (\S+)/);
    const clinic = await createTestClinic({ url, setupCode: await server.printed(/Setup code: (\S+)/) });
    const { api } = await clinic.addDoctor();
    const load = startUploadLoad([api], await addChart(api), WRITERS);

    for (let kill = 0; kill < KILLS; kill++) {
      const { setbacks, stored } = load;
      const goal = stored.size + WRITERS + (kill % WRITERS);
      await until(() => stored.size >= goal);
      server.child.kill('SIGKILL');
      await server.ended;
      await until(() => load.setbacks > setbacks);
      server = runCommand(storage, 'serve', '--port', new URL(url).port);
      await server.printed(/listening on (\S+)/);
    }
    await load.stop();

    const { changes, hasMore } = await api.get('/sync');
    const media = changes.filter(({ type }) => type === 'media').map(({ record }) => record);
    expect(hasMore).toBe(false);
    expect(new Map(media.map(({ id, sha256 }) => [id, sha256]))).toEqual(load.stored);
    await expectHashes(api, load.stored);
    console.info(`${load.stored.size} files are whole after ${KILLS} kills`);
  },
);
