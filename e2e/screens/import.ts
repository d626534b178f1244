import type { Locator, Page } from 'playwright-core';
import { button, dialog, field, shown } from './controls';
import { patientDetail } from './patient-detail';

/** Paths, or bytes by file name. */
export type Files = string[] | Record<string, Buffer>;

export function importScreen(page: Page): Locator {
  return shown(page, 'import');
}

export function importTile(page: Page, name: string): Locator {
  return importScreen(page)
    .getByTestId('import-file')
    .filter({ has: page.getByText(name, { exact: true }) });
}

/** The fields of the group whose heading has these words. */
export function importGroup(page: Page, heading: string | RegExp): Locator {
  return importScreen(page)
    .getByTestId('import-group')
    .filter({ has: page.getByRole('heading', { name: heading }) });
}

export async function chooseFolder(page: Page, folder: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(importScreen(page), 'Choose a folder or card').click(),
  ]);
  await chooser.setFiles(folder);
}

export async function chooseFiles(page: Page, files: Files): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(importScreen(page), 'Choose files').click(),
  ]);
  const mimeType = 'application/octet-stream';
  await chooser.setFiles(
    Array.isArray(files) ? files : Object.entries(files).map(([name, buffer]) => ({ name, mimeType, buffer })),
  );
}

/** Drags files from the desktop to the middle of the window, and gives the step that lets go of them. */
export async function dragFilesIn(page: Page, paths: string[]): Promise<() => Promise<unknown>> {
  const devtools = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  const drag = { x: width / 2, y: height / 2, data: { items: [], files: paths, dragOperationsMask: 1 } };
  await devtools.send('Input.dispatchDragEvent', { type: 'dragEnter', ...drag });
  await devtools.send('Input.dispatchDragEvent', { type: 'dragOver', ...drag });
  return () => devtools.send('Input.dispatchDragEvent', { type: 'drop', ...drag });
}

export function importButton(page: Page): Locator {
  return button(importScreen(page), /^Import [\d,]+ files?$/);
}

interface ImportChoices {
  /** For files that have none. */
  date?: string;
  /** Whether a DICOM file's patient ID is not the MRN. */
  otherId?: boolean;
}

/** From an open chart with one episode, imports the files as the app suggests, and waits for the chart. */
export async function importFiles(page: Page, files: Files, { date, otherId }: ImportChoices = {}): Promise<void> {
  await button(patientDetail(page), 'Import').click();
  await chooseFiles(page, files);
  await button(importScreen(page), /^Import( [\d,]+ files?)?$/).waitFor({ timeout: 150_000 });
  for (const day of date ? await field(importScreen(page), 'Date taken or written').all() : [])
    await day.fill(date ?? '');
  await importButton(page).click();
  if (otherId) await button(dialog(page), 'Import anyway').click();
  await importScreen(page).waitFor({ state: 'detached', timeout: 150_000 });
}
