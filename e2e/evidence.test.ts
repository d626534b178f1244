import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { onTestFinished } from 'vitest';
import { openTab } from './screens/admin';
import { button, fill, heading, shown } from './screens/controls';
import { chooseFromChartMenu } from './screens/filing';
import { openPatient } from './screens/patient-list';
import { accessibilityProblems, expect, screenshot, seedChart, test } from './support';

const MARKUP = `=Zoë <img src=x onerror="alert(1)"> 山田`;

async function exported(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  await page.getByText(`Exported ${download.suggestedFilename()}.`).waitFor();
  return new Uint8Array(await readFile(await download.path()));
}

/** Gives the address of the unpacked index. */
async function unpack(zip, password?: string) {
  const folder = await mkdtemp(path.join(tmpdir(), 'clinic-photos-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const entry of await new ZipReader(new Uint8ArrayReader(zip), { password }).getEntries()) {
    await mkdir(path.join(folder, path.dirname(entry.filename)), { recursive: true });
    await writeFile(path.join(folder, entry.filename), await entry.getData(new Uint8ArrayWriter()));
  }
  return pathToFileURL(path.join(folder, 'index.html')).href;
}

test('a doctor exports a record, and opens an admin’s export with its passphrase', async ({ clinic, openDevice }) => {
  const { patient, episode, photos } = await seedChart(clinic, {
    fullName: MARKUP,
    photos: [{ phase: 'pre', bodySite: 'Cheek' }, { phase: 'post' }, { phase: 'post' }],
  });
  const [before, after, deleted] = photos.map(({ id }) => id);
  const { api } = clinic.doctor;
  const items = [{ type: 'point', x: 0.4, y: 0.5, color: '#FF3B30', text: MARKUP }];
  await api.post('/annotations', { id: randomUUID(), mediaId: before, items, visibleDefault: true });
  await api.post('/comparisons', {
    id: randomUUID(),
    episodeId: episode.id,
    beforeMediaId: before,
    afterMediaId: after,
  });
  await api.post(`/media/${deleted}/delete`, { reason: 'Blurred' });

  const { page: admin } = await openDevice({ role: 'admin', size: 'workstation' });
  await openTab(admin, 'Audit Log');
  await button(admin, /^Export a record/).click();
  await fill(admin, { MRN: 'NOBODY' });
  await button(admin, 'Find record').click();
  await admin.getByText('No patient has this MRN').waitFor();
  await fill(admin, { MRN: patient.mrn.toLowerCase() });
  await button(admin, 'Find record').click();
  await admin.route(
    '**/exports',
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.body()).subarray(0, 1000) });
    },
    { times: 1 },
  );
  await button(admin, 'Export').click();
  await admin.getByText('nothing was saved').waitFor();
  await expect
    .poll(async () => (await clinic.admin.api.get('/audit-events?action=export')).items[0].reason)
    .toContain('cut short');
  const locked = await exported(admin);
  await screenshot(admin, 'export-admin');

  const { page } = await openDevice({ role: 'doctor', size: 'phone' });
  await openPatient(page, patient.fullName);
  await button(page, /^Exported by an admin/).waitFor();
  await screenshot(page, 'export-note');
  await button(page, /^Exported by an admin/).click();
  const passphrase = await shown(page, 'export-passphrase').first().innerText();
  await screenshot(page, 'export-passphrase');
  await button(page, 'Close').click();
  await chooseFromChartMenu(page, 'Export record');
  const plain = await exported(page);
  await screenshot(page, 'export-doctor');
  expect(await accessibilityProblems(page)).toEqual([]);

  const reader = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 1440, height: 2600 } });
  onTestFinished(() => reader.close());
  const painted = () => reader.evaluate(() => [...document.images].map((image) => image.naturalWidth > 0));
  await reader.goto(await unpack(locked, passphrase));
  await expect.poll(painted).toEqual(Array(5).fill(true));
  await reader.goto(await unpack(plain));
  await expect.poll(painted).toEqual(Array(4).fill(true));
  await heading(reader, MARKUP).waitFor();
  await reader.getByText(`1. ${MARKUP}`).waitFor();
  await screenshot(reader, 'export-index');
  expect(await accessibilityProblems(reader)).toEqual([]);
});
