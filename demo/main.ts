import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import type { ApiClient } from '../scripts/clinic/api-client';
import { setUpClinic } from '../scripts/clinic/clinic';
import { ServerProcess } from '../scripts/clinic/server-process';
import { seedDemoClinic } from './seed';

const APPROVAL_INTERVAL_MS = 1000;

async function approveNewDevices(admin: ApiClient): Promise<void> {
  for (const { id, status, label } of await admin.devices()) {
    if (status !== 'pending') continue;
    await admin.approveDevice(id);
    console.log(`Approved a new device: ${label}`);
  }
}

const ending = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => ending.abort());

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const server = await ServerProcess.start(lan ? ['--lan'] : []);
try {
  console.log('Drawing the demo clinic’s photos…');
  const password = `demo-${randomInt(100_000, 1_000_000)}`;
  const { doctor, therapist, admin } = await setUpClinic(server, 'Demo Clinic', password);
  await seedDemoClinic(doctor.api);

  if (lan) console.log(`\n${await server.phoneInstructions()}`);
  console.log(`\nThe demo clinic is at ${server.url}\n`);
  for (const { role, email } of [doctor, therapist, admin])
    console.log(`  ${role.padEnd(11)}${email.padEnd(27)}${password}`);
  console.log('\nA private window or another browser is a second device. New devices are approved for you.');
  console.log('Everyone in it is fictional. Ctrl+C ends the demo and deletes its data.\n');
  if (lan) console.log('Each demo has a certificate of its own. Remove it, and the app, from the phone afterwards.\n');

  for (;;) {
    await approveNewDevices(admin.api);
    await sleep(APPROVAL_INTERVAL_MS, undefined, { signal: ending.signal });
  }
} catch (error) {
  if (!ending.signal.aborted) throw error;
} finally {
  await server.dispose();
}
