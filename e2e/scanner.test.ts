import { button, dialog, field } from './screens/controls';
import { editor, openEditor, saveAnnotations } from './screens/editor';
import { countPainted, mediaTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { scanBand } from './screens/scanner';
import { accessibilityProblems, expect, seedChart, test } from './support';

test('a scanner of another layout opens the band’s patient from any field, and the chart prints alone', async ({
  clinic,
  openDevice,
}) => {
  const yara = await seedChart(clinic, { mrn: 'Y1001', fullName: 'Yara Band', photos: [{}, {}] });
  const zeno = await seedChart(clinic, { mrn: 'Z1001', fullName: 'Zeno Other' });
  const { page } = await openDevice();
  const shows = ({ patient }) => expect.poll(() => page.url()).toMatch(new RegExp(`${patient.id}$`));

  await openPatient(page, 'Zeno Other');
  await button(page, 'Edit patient').click();
  await field(page, 'Full name').click();
  await scanBand(page, 'Y1001', { arrivesAs: 'Z1001' });
  await dialog(page).getByText('Which MRN is printed on the wristband?').waitFor();
  expect(await field(page, 'Full name').inputValue()).toBe('Zeno Other');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(dialog(page), 'Y1001').click();
  await shows(yara);

  // The answer is kept, also for the search. A French computer needs none.
  await field(page, 'Search patients').click();
  await scanBand(page, 'Z1001', { arrivesAs: 'Y1001' });
  await shows(zeno);
  await scanBand(page, 'Y1001', { arrivesAs: 'Y&àà&' });
  await shows(yara);

  await expect.poll(() => countPainted(mediaTiles(page))).toBe(2);
  const pdf = await page.pdf();
  await page.emulateMedia({ media: 'print' });
  await page.locator('[data-printout]').waitFor();
  const text = await page.locator('body').innerText();
  await page.emulateMedia({ media: 'screen' });
  expect(text).toMatch(/Yara Band[^]*Y1001[^]*Scar revision/);
  expect(text).not.toMatch(/Zeno|Z1001/);
  expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);

  await mediaTiles(page).first().click();
  await openEditor(page);
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('xBotox 4 units\n');
  await editor(page).getByText('Botox 4 units').waitFor();
  await saveAnnotations(page);
  await scanBand(page, 'Z1001', { arrivesAs: 'Y1001', paceMs: 110 });
  await shows(zeno);
  expect(await clinic.doctor.api.records('annotation')).toMatchObject([{ items: [{ text: 'Botox 4 units' }] }]);
});
