import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from '../scripts/bootstrap/run.js';
import { countPainted, storedTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { signIn } from './screens/session';
import { expect, test } from './support';
import { TestDevice } from './support/device';
import { Guard } from './support/guard';

test('the sign-in that the demo prints opens a drawn course on a new device', async ({
  sharedBrowser,
  onTestFinished,
}) => {
  const demo = spawn(process.execPath, ['--import', 'tsx', 'demo/main.ts'], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(demo, 'close');
  onTestFinished(async () => {
    demo.kill();
    await ended;
  });
  let output = '';
  demo.stdout.setEncoding('utf8').on('data', (text) => (output += text));
  await expect.poll(() => output.includes('Ctrl+C') || demo.exitCode !== null, { timeout: 120_000 }).toBe(true);
  for (const role of ['doctor', 'therapist', 'admin']) expect(output).toContain(`${role}@`);
  const [url] = /http:\S+/.exec(output);
  const [, email, password] = /(doctor@\S+) +(\S+)/.exec(output);

  const guard = new Guard(url);
  const device = await TestDevice.create({ url, guard, sharedBrowser }, {});
  onTestFinished(() => device.dispose());
  await device.open();
  await signIn(device.page, { email, password });
  await openPatient(device.page, 'Dev Placeholder');
  await expect.poll(() => countPainted(storedTiles(device.page))).toBe(3);
  expect(guard.faults).toEqual([]);
});
