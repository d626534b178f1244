import { cpSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { version } from '../../../../package.json';
import { addChart, holdsStored, openWard, sha256, shoot, untilChart } from '../support';
import { DEVICE_KINDS, FIXTURES, saveDisk, writeJson } from './fixture';

// It runs under Vitest because the test devices do.
test(`write the formats of ${version}`, async () => {
  const folder = join(FIXTURES, version);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  const { server, signedInDevice } = await openWard({ embedded: true });
  const devices = [await signedInDevice('phone'), await signedInDevice('workstation')];
  const chart = await addChart(devices[0]);
  const photoOn = async (device) => {
    const { id, content } = await shoot(device, chart, { side: 24 });
    return { id, sha256: sha256(content) };
  };
  const stored = await photoOn(devices[0]);
  const unsent = {};
  for (const device of devices) {
    await untilChart(device, chart.patientId, holdsStored(1));
    await device.untilSent();
    await device.goOffline();
    unsent[device.kind] = await photoOn(device);
    await device.engine.stop();
    saveDisk(device, join(folder, `${device.kind}.json`));
  }

  await server.backUp();
  cpSync(server.backupFolder, join(folder, 'backup'), { recursive: true });
  cpSync(server.storage.keyFile, join(folder, 'master.key'));
  await server.restart(() => cpSync(server.storage.data, join(folder, 'data'), { recursive: true }));
  writeJson(join(folder, 'contents.json'), { madeAt: Date.now(), serverUrl: server.url, ...chart, stored, unsent });
  expect(readdirSync(folder)).toEqual(expect.arrayContaining(DEVICE_KINDS.map((kind) => `${kind}.json`)));
});
