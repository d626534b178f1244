import { z } from 'zod';
import { edit } from '../charts/conflicts';
import { chartForNewWork, isBoundFor } from '../charts/intake';
import type { Ledger } from '../charts/ledger';
import { change } from '../charts/moves';
import { catalogueOf } from '../course/catalogue';
import { describeSite, isSameName, siteFinder } from '../course/sites';
import { invalidInput, wrongPatient } from '../errors';
import { authoredFields, fractionSchema, idSchema, lineSchema, seenField, sideSchema, syncedFields } from '../fields';
import { sideOfView } from '../views';
import { defineOperation, type Draft, type RecordDefinition } from './definition';

const spotSchema = z.object({ x: fractionSchema, y: fractionSchema });

export const siteDetailsSchema = z.object({ name: lineSchema('A site’s name', 1, 100), side: sideSchema.nullable() });

const newSiteSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    ...siteDetailsSchema.partial().shape,
    overviewId: idSchema.nullish(),
    pin: spotSchema.nullish(),
  })
  .refine(({ name, side, pin }) => name ?? side ?? pin, { path: ['name'], error: 'A site needs a name or a pin' })
  .refine(({ overviewId, pin }) => !pin || overviewId, { path: ['overviewId'], error: 'A pin needs its photo' });

/** Naming a site on a photo is enough to make it one. It gets a record once it is pinned, renamed, merged or closed. */
export const siteSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  name: z.string(),
  side: sideSchema.nullable(),
  /** The photo that its pin is on. */
  overviewId: z.string().nullable(),
  pin: spotSchema.extend({ number: z.number() }).nullable(),
  /** Healed or removed, and so no longer due at a follow-up. */
  closed: z.boolean(),
  mergedIntoId: z.string().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

declare module './definition' {
  interface RecordTypes {
    site: Site;
  }
}

/** The server numbers pins as they arrive, so two doctors' lesions never share a number, nor one a typed name. */
function nextNumber(ledger: Ledger, chartId: string): number {
  const typed = [...new Set(ledger.inChart('media', chartId).map(({ bodySite }) => bodySite ?? ''))];
  let number = Math.max(0, ...ledger.inChart('site', chartId).map(({ pin }) => pin?.number ?? 0)) + 1;
  while (typed.some((name) => isSameName(name, `Lesion ${number}`))) number++;
  return number;
}

function draftSite(
  ledger: Ledger,
  { id, name = '', side = null, ...input }: z.infer<typeof newSiteSchema>,
): Draft<'site'> {
  const overview = input.pin && input.overviewId ? ledger.get('media', input.overviewId) : null;
  // While it waited in a queue, its photo may have been refiled.
  if (overview && !ledger.occasion.intake.queued && !isBoundFor(ledger, overview.patientId, input.patientId))
    throw wrongPatient('This photo belongs to another patient', 'overviewId');
  const chartId = overview?.patientId ?? input.patientId;
  const pin = overview && input.pin ? { ...input.pin, number: nextNumber(ledger, chartId) } : null;
  return {
    ...{ id, side, pin, closed: false, mergedIntoId: null, ...ledger.authorship },
    patientId: chartForNewWork(ledger, chartId),
    name: name || (pin ? `Lesion ${pin.number}` : ''),
    overviewId: overview?.id ?? null,
  };
}

/** A new name, side or merge corrects every photo of the site, deleted ones too. */
function changeSite(ledger: Ledger, site: Site, values: Partial<Site>, reason?: string): void {
  const isRelabelled = !values.patientId && ['name', 'side', 'mergedIntoId'].some((field) => field in values);
  if (!isRelabelled) return void ledger.amend('site', site, values, reason, values.patientId ? 'refile' : undefined);
  const chart = {
    media: ledger.inChart('media', site.patientId),
    records: { site: ledger.inChart('site', site.patientId) },
  };
  const { shots, siteOf } = catalogueOf(chart);
  const { key } = siteOf({ siteId: site.id });
  // Its history then holds each name whole, for the photos that still arrive under it.
  const changed = ledger.amend(
    'site',
    site,
    { name: site.name, side: site.side, ...values },
    reason,
    values.mergedIntoId ? 'merge' : 'edit',
  );
  const kept = changed.mergedIntoId ? ledger.get('site', changed.mergedIntoId) : changed;
  for (const { photo } of shots.filter((shot) => shot.site.key === key)) {
    const side = sideOfView(photo.view ?? '') ? photo.side : kept.side;
    change(ledger, 'media', photo, { bodySite: kept.name || null, side, siteId: kept.id }, reason);
  }
}

function mergeSite(ledger: Ledger, { intoSiteId }: { intoSiteId: string }, id: string): void {
  const [site, named] = [ledger.get('site', id), ledger.get('site', intoSiteId)];
  if (named.patientId !== site.patientId) throw wrongPatient('This site belongs to another patient', 'intoSiteId');
  if (intoSiteId === id) throw invalidInput('Choose another site to merge into', 'intoSiteId');
  const { record: into } = siteFinder(ledger.inChart('site', site.patientId))({ siteId: intoSiteId });
  if (into && into.id !== id && !site.mergedIntoId) change(ledger, 'site', site, { mergedIntoId: into.id });
}

const operations = {
  createSite: defineOperation({
    label: 'New site',
    summary: 'Create a site',
    route: 'POST /sites',
    creates: 'site',
    input: newSiteSchema,
    refers: { patientId: 'patient', overviewId: 'media' },
    example: (number) => ({ name: `Mole ${number}`, pin: { x: (number % 89) / 89, y: 0.5 } }),
    apply: (ledger, input) => ledger.create('site', input.id, [input.patientId], () => draftSite(ledger, input)),
  }),
  editSite: defineOperation({
    label: 'Site edit',
    summary: 'Rename or close a site, or move its pin',
    route: 'PATCH /sites/:id',
    target: 'site',
    input: siteDetailsSchema.extend({ closed: z.boolean(), pin: spotSchema }).partial().extend(seenField),
    example: (number) => ({ name: `Naevus ${number}` }),
    apply(ledger, { seen, pin, ...values }, id) {
      const site = ledger.get('site', id);
      edit(ledger, 'site', site, { ...values, ...(pin && site.pin && { pin: { ...site.pin, ...pin } }) }, { seen });
    },
  }),
  mergeSite: defineOperation({
    label: 'Merged site',
    summary: 'Merge a site into another of the same patient',
    route: 'POST /sites/:id/merge',
    target: 'site',
    input: z.object({ intoSiteId: idSchema }),
    refers: { intoSiteId: 'site' },
    example: () => ({}),
    apply: mergeSite,
  }),
};

export const SITE = {
  name: 'site',
  path: '/sites',
  schema: siteSchema,
  home: 'chart',
  references: {
    overviewId: { type: 'media', whenItLeaves: 'follow' },
    mergedIntoId: { type: 'site', whenItLeaves: { mergedIntoId: null } },
  },
  fields: { name: 'Name', side: 'Name', pin: 'Pin', closed: 'Follow-up', mergedIntoId: 'Merge' },
  describe: describeSite,
  phrase({ pin, closed }) {
    if (pin) return `${Math.round(pin.x * 100)}% across and ${Math.round(pin.y * 100)}% down`;
    return closed === undefined ? undefined : closed ? 'No longer followed' : 'Followed';
  },
  operations,
  change: changeSite,
} satisfies RecordDefinition<'site'>;
