import { execFile } from 'node:child_process';
import { readdirSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../scripts/bootstrap/run.js';
import { openTab, pressAndConfirm } from './screens/admin';
import { button, heading } from './screens/controls';
import { accessibilityProblems, expect, screenshot, seedChart, test } from './support';

test('an admin is warned until the photos are safe, and sees a damaged one mended', async ({
  server,
  clinic,
  openDevice,
}) => {
  const command = (name: string) =>
    promisify(execFile)(process.execPath, [
      ...[path.join(ROOT, 'dist/cli.js'), name, path.join(server.dataFolder, '../backup')],
      ...['--data', server.dataFolder, '--key-file', server.keyFile],
    ]);
  const { photos } = await seedChart(clinic, { photos: [{}] });
  const { page } = await openDevice({ role: 'admin', size: 'phone' });
  const warning = button(page, /The photos are at risk/);
  await warning.waitFor();
  await screenshot(page, 'status-warning');
  await warning.click();
  await heading(page, 'Status').waitFor();
  expect(await accessibilityProblems(page)).toEqual([]);
  await screenshot(page, 'status-at-risk');

  await pressAndConfirm(page, 'I have kept a copy', 'Yes, it is');
  await page.getByText('The master key is kept elsewhere').waitFor();
  await command('backup');
  await page.getByText(/^Last good backup/).waitFor();

  const objects = path.join(server.dataFolder, 'objects', photos[0].id.slice(0, 2));
  for (const name of readdirSync(objects)) truncateSync(path.join(objects, name), 9);
  await expect(clinic.doctor.api.download(`/media/${photos[0].id}/content`)).rejects.toThrow();
  await heading(page, 'Needs attention').waitFor();
  await page.getByText('1 damaged file').last().waitFor();
  await command('repair');
  await page.getByText('No damaged or lost files found').waitFor();
  await openTab(page, 'Staff');
  expect(await button(page, /backup|master key|damaged/).count()).toBe(0);
});
