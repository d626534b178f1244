import { expect, test } from 'vitest';
import { addChart, openWard, shoot, until } from './support';

test('the admin’s list shows a device’s last sync and what it has not sent', async () => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  phone.intercept = async ({ line }, pass) =>
    line.startsWith('PUT') ? Response.json({ code: 'busy', message: 'Busy' }, { status: 503 }) : pass();
  await shoot(phone, await addChart(phone));
  await until(() => phone.status.outbox[0].state === 'failed');
  // The count goes with the next pull, which a launch makes at once.
  await phone.restart();
  await expect
    .poll(async () => (await ward.asAdmin('GET', '/devices')).items, { timeout: 30_000 })
    .toContainEqual(
      expect.objectContaining({ id: phone.status.deviceId, unsentCount: 1, lastSyncAt: expect.any(String) }),
    );
});
