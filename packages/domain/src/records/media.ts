import { z } from 'zod';
import { edit } from '../charts/conflicts';
import { chartForNewFile, holdsEpisode, isBoundFor, reopened, requireEpisodeIn, requireShown } from '../charts/intake';
import type { Ledger } from '../charts/ledger';
import { change, datesOf, noteNewMedia, recountLastMedia } from '../charts/moves';
import { isAsTaken, ROTATIONS } from '../course/orientation';
import { siteFinder, siteFormerlyNamed } from '../course/sites';
import { idConflict, invalidInput } from '../errors';
import {
  deletionSchema,
  idSchema,
  instantSchema,
  lineSchema,
  phaseSchema,
  reasonSchema,
  seenField,
  sha256Schema,
  sideSchema,
  syncedFields,
  type Values,
  valuesSchema,
} from '../fields';
import { CLOCK_SKEW_TOLERANCE_MS, DAY_MS, fileSizeProblem, MAX_THUMBNAIL_BYTES } from '../limits';
import { sideOfView } from '../views';
import { defineOperation, type Draft, type RecordDefinition } from './definition';
import { episodeForNewWork } from './episode';

export const mediaKindSchema = z.enum(['photo', 'dicom', 'document'], 'Kind must be photo, dicom or document');
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const uploadStateSchema = z.enum(['queued', 'uploading', 'stored', 'failed']);
export type UploadState = z.infer<typeof uploadStateSchema>;

export const bodySiteSchema = lineSchema('A body site', 0, 100);
export const viewIdSchema = lineSchema('A view', 1, 100);

const rotationSchema = z.literal(ROTATIONS, 'Rotation must be 0, 90, 180 or 270');

export const MAX_DICOM_TAGS = 64;
const dicomTagsSchema = z
  .record(z.string().max(64), z.union([z.string().max(400), z.number(), z.boolean(), z.null()]))
  .refine((tags) => Object.keys(tags).length <= MAX_DICOM_TAGS, `At most ${MAX_DICOM_TAGS} DICOM tags are kept`);

/** Where an imported file's date came from, if not from the camera or the study. */
const dateSourceSchema = z.enum(['name', 'saved', 'typed'], 'A date’s source must be name, saved or typed');
export type DateSource = z.infer<typeof dateSourceSchema>;

/** What the device knows of a file before it is hashed. */
export const mediaDetailsSchema = z.object({
  episodeId: idSchema,
  /** A patient's id, or a bundle's where the patient is not yet known. */
  patientId: idSchema,
  kind: mediaKindSchema,
  phase: phaseSchema,
  capturedAt: instantSchema,
  bodySite: bodySiteSchema.nullish(),
  side: sideSchema.nullish(),
  /** The site's record, where it has one. */
  siteId: idSchema.nullish(),
  /** Any text that is the same for one sitting's shots of one site with one list. */
  setKey: lineSchema('A set’s key', 1, 100).nullish(),
  view: viewIdSchema.nullish(),
  shotListId: lineSchema('A shot list id', 1, 100).nullish(),
  /** The camera's zoom, which means something only on the device that took the photo. */
  zoom: z.number().min(0).max(1).nullish(),
  /** The earlier shot that this one replaces; that shot is kept. */
  retakeOf: idSchema.nullish(),
  /** The photo that this one was framed to match, which pairs shots that have no view. */
  afterOf: idSchema.nullish(),
  fileName: lineSchema('A file name', 1, 255).nullish(),
  /** Of the file that was imported, by which it is known again although its photo was encoded anew. */
  sourceSha256: sha256Schema.nullish(),
  dateSource: dateSourceSchema.nullish(),
  rotation: rotationSchema.nullish(),
  flipped: z.boolean().nullish(),
  width: z.int32().positive().nullish(),
  height: z.int32().positive().nullish(),
  dicomTags: dicomTagsSchema.nullish(),
});
export type MediaDetails = z.infer<typeof mediaDetailsSchema>;

export const newMediaSchema = mediaDetailsSchema
  .extend({
    id: idSchema,
    sha256: sha256Schema,
    bytes: z.int().nonnegative(),
    thumbnail: z
      .string()
      // Many encoders break their lines.
      .overwrite((text) => text.replace(/\s/g, ''))
      .check(z.base64('A thumbnail must be a JPEG in base64'))
      .max(Math.ceil(MAX_THUMBNAIL_BYTES / 3) * 4, `A thumbnail can be up to ${MAX_THUMBNAIL_BYTES / 1024} KB`)
      .nullish(),
  })
  .superRefine(({ kind, bytes }, context) => {
    const message = fileSizeProblem(kind, bytes);
    if (message) context.addIssue({ code: 'custom', path: ['bytes'], message });
  });
export type NewMedia = z.infer<typeof newMediaSchema>;

/** In base64 and with a thumbnail, it still fits in one request. */
export const MAX_STAND_IN_BYTES = 600_000;
export const fileResendSchema = z.object({
  thumbnail: newMediaSchema.shape.thumbnail,
  /** A screen-size JPEG from a device that lacks the original. It stands in until that arrives. */
  preview: z
    .base64()
    .max((MAX_STAND_IN_BYTES / 3) * 4)
    .nullish(),
});

/** Corrects the filing of photos. Another patient needs a reason, and without an episode gets the photos' own. */
export const refileSchema = z.object({
  ...seenField,
  /** What the author saw of each photo, by its id, where they differ. */
  seenEach: z.record(z.string(), valuesSchema).optional(),
  mediaIds: z.array(idSchema).min(1).max(1000),
  patientId: idSchema.optional(),
  episodeId: idSchema.optional(),
  phase: phaseSchema.optional(),
  view: viewIdSchema.nullish(),
  side: sideSchema.nullish(),
  bodySite: bodySiteSchema.nullish(),
  siteId: idSchema.nullish(),
  capturedAt: instantSchema
    .refine((instant) => instant >= '1900', 'A capture date cannot be before 1900')
    .refine((instant) => Date.parse(instant) <= Date.now() + DAY_MS, 'A capture date cannot be in the future')
    .optional(),
  rotation: rotationSchema.optional(),
  flipped: z.boolean().optional(),
  reason: reasonSchema.optional(),
});
export type Refile = z.infer<typeof refileSchema>;

/** One change of patient. It stays on the photo, so that both charts can show it. */
export const patientChangeSchema = z.object({
  fromPatientId: z.string(),
  toPatientId: z.string(),
  reason: z.string(),
  by: z.string(),
  at: z.string(),
  /** It had no patient before, and so was never under a wrong one. */
  wasUnidentified: z.boolean().optional(),
});
export type PatientChange = z.infer<typeof patientChangeSchema>;

export const mediaSchema = z.object({
  ...syncedFields,
  episodeId: z.string(),
  patientId: z.string(),
  kind: mediaKindSchema,
  phase: phaseSchema,
  bodySite: z.string().nullable(),
  side: sideSchema.nullable(),
  siteId: z.string().nullish(),
  setKey: z.string().nullish(),
  /** How it is shown: mirrored if flipped, then turned clockwise. The original never changes. */
  rotation: rotationSchema.nullish(),
  flipped: z.boolean().nullish(),
  view: z.string().nullable(),
  shotListId: z.string().nullable(),
  zoom: z.number().nullable(),
  retakeOf: z.string().nullable(),
  afterOf: z.string().nullable(),
  fileName: z.string().nullable(),
  sourceSha256: z.string().nullish(),
  dateSource: dateSourceSchema.nullish(),
  capturedAt: z.string(),
  capturedBy: z.string(),
  deviceId: z.string(),
  /** The server's clock when the record arrived; null on a device until then. */
  receivedAt: z.string().nullable(),
  clockSkewed: z.boolean(),
  /** Sent again by a device after the server had lost it. */
  recovered: z.boolean(),
  objectKey: z.string(),
  /** True while the stored file does not read back whole, and false once it has been mended. */
  damaged: z.boolean().optional(),
  sha256: z.string(),
  bytes: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  dicomTags: dicomTagsSchema.nullable(),
  hasThumbnail: z.boolean(),
  uploadState: uploadStateSchema,
  patientChanges: z.array(patientChangeSchema),
  deleted: z.boolean(),
  deleteReason: z.string().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

export const uploadProgressSchema = z.object({ offset: z.number(), uploadState: uploadStateSchema });
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

export const uploadTargetSchema = mediaSchema.extend({ uploadUrl: z.string(), offset: z.number() });
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

declare module './definition' {
  interface RecordTypes {
    media: Media;
  }
}

/** The server once stored its original, lost that in a restore, and has not been sent it again. */
export function isLost({ recovered, uploadState }: Pick<Media, 'recovered' | 'uploadState'>): boolean {
  return recovered && uploadState !== 'stored';
}

/** The date that a file came with, where a doctor has since corrected it. */
export function firstCapturedAt({ edits, capturedAt }: Media): string | null {
  const first = edits?.find(({ from }) => 'capturedAt' in from)?.from.capturedAt;
  return typeof first === 'string' && first !== capturedAt ? first : null;
}

/** How a JPEG begins, in base64. A bad thumbnail must not hold back its photo: the server makes another. */
export function isThumbnail(base64: string | null | undefined): base64 is string {
  return base64?.startsWith('/9j/') ?? false;
}

/** An old `capturedAt` proves nothing, since the photo may have waited offline. */
function isClockSkewed(serverTime: number, capturedAt: string, deviceTime = serverTime): boolean {
  return Math.max(Math.abs(deviceTime - serverTime), Date.parse(capturedAt) - serverTime) > CLOCK_SKEW_TOLERANCE_MS;
}

/** A file's record as it is before any of its bytes have arrived. */
export function draftMedia(
  { clinicId, userId, deviceId, at, intake }: Ledger['occasion'],
  input: NewMedia,
): Draft<'media'> {
  const { id, episodeId, patientId, kind, phase, capturedAt, sha256, bytes } = input;
  return {
    ...{ id, episodeId, patientId, kind, phase, capturedAt, sha256, bytes },
    bodySite: input.bodySite || null,
    side: input.side ?? null,
    ...(input.siteId && { siteId: input.siteId }),
    ...(input.setKey && { setKey: input.setKey }),
    ...(input.sourceSha256 && { sourceSha256: input.sourceSha256 }),
    ...(input.dateSource && { dateSource: input.dateSource }),
    ...(!isAsTaken(input) && { rotation: input.rotation ?? 0, flipped: !!input.flipped }),
    view: input.view ?? null,
    shotListId: input.shotListId ?? null,
    zoom: input.zoom ?? null,
    retakeOf: input.retakeOf ?? null,
    afterOf: input.afterOf ?? null,
    fileName: input.fileName ?? null,
    width: input.width ?? null,
    height: input.height ?? null,
    dicomTags: input.dicomTags ?? null,
    capturedBy: userId,
    deviceId,
    receivedAt: intake.unsent ? null : at,
    clockSkewed: isClockSkewed(Date.parse(at), capturedAt, intake.deviceTime),
    recovered: intake.recovering ?? false,
    objectKey: `${clinicId}/${id}`,
    // A device keeps a queued thumbnail on its disk, and not in the input that it shows.
    hasThumbnail: intake.unsent ? kind === 'photo' : isThumbnail(input.thumbnail),
    uploadState: 'queued',
    patientChanges: [],
    deleted: false,
    deleteReason: null,
  };
}

/** A file that its author knows to be misfiled never enters the chart that it names. */
function place(ledger: Ledger, input: NewMedia): NewMedia {
  const { refiledTo, handOver } = ledger.occasion.intake;
  if (!refiledTo || refiledTo.patientId === input.patientId)
    return { ...input, patientId: chartForNewFile(ledger, input) };
  const refiled = { ...input, ...refiledTo };
  const unconfirmed = { handOver: handOver ?? 'unknown_patient', queued: true } as const;
  return { ...refiled, patientId: chartForNewFile(ledger, refiled, unconfirmed) };
}

/** While the photo waited on its device, its site may have been numbered, renamed or merged. */
function siteNow(ledger: Ledger, input: NewMedia): Partial<NewMedia> {
  if (!input.bodySite && !input.siteId) return {};
  const sites = ledger.inChart('site', input.patientId);
  const isSided = !!sideOfView(input.view ?? '');
  const label = { ...input, side: isSided ? null : input.side };
  const { intake, madeAt, at } = ledger.occasion;
  // An app of 0.1.0 tells its clock, but not when it queued its work.
  const filedAt = Date.parse(intake.deviceTime && madeAt === at ? input.capturedAt : madeAt);
  const siteId = input.siteId ?? siteFormerlyNamed(sites, label, filedAt)?.id;
  const { record } = siteFinder(sites)({ ...label, siteId });
  return record ? { siteId: record.id, bodySite: record.name, side: isSided ? input.side : record.side } : {};
}

function createMedia(ledger: Ledger, input: NewMedia): void {
  const media = ledger.create('media', input.id, [input.patientId, input.sha256, String(input.bytes)], () => {
    const placed = place(ledger, input);
    const episodeId = episodeForNewWork(ledger, placed.patientId, placed.episodeId);
    const draft = draftMedia(ledger.occasion, { ...placed, ...siteNow(ledger, placed), episodeId });
    noteNewMedia(ledger, draft.patientId, datesOf([draft]));
    return draft;
  });
  if (media.sha256 !== input.sha256) throw idConflict();
}

/** Takes the files' episodes to the patient: the episode itself where all of its files go, and otherwise a copy. */
function takeEpisodesAlong(
  ledger: Ledger,
  files: readonly Media[],
  patientId: string,
  reason?: string,
): Map<string, string> {
  const going = new Set(files.map(({ id }) => id));
  const taken = new Map<string, string>();
  for (const { episodeId, patientId: fromId } of files) {
    if (fromId === patientId || taken.has(episodeId)) continue;
    const episode = ledger.get('episode', episodeId);
    const staying = ledger
      .inChart('media', fromId)
      .filter((file) => file.episodeId === episodeId && !going.has(file.id));
    // A bundle's episode stays, for the photos that its camera may still send.
    const goesWhole =
      episode.patientId === fromId && ledger.find('patient', fromId) && staying.every(({ deleted }) => deleted);
    const id = goesWhole ? episodeId : ledger.newId('episode', episodeId);
    const { title, procedureDate, kind } = episode;
    if (goesWhole) change(ledger, 'episode', episode, { patientId }, reason);
    else
      ledger.create('episode', id, [patientId], () => ({
        id,
        patientId,
        title,
        procedureDate,
        kind,
        ...ledger.authorship,
      }));
    taken.set(episodeId, id);
  }
  return taken;
}

/** Corrects all of the named media, or none. */
function refile(ledger: Ledger, { mediaIds, reason, seen, seenEach, ...correction }: Refile): void {
  ledger.expect('media', mediaIds);
  if (correction.bodySite === '') correction.bodySite = null;
  const files = [...new Set(mediaIds)].map((id) => ledger.get('media', id));
  const sightOf = ({ id }: Media): Values | undefined => (seenEach?.[id] ? { ...seen, ...seenEach[id] } : seen);
  const isAsSeen = (file: Media): boolean =>
    isBoundFor(ledger, file.patientId, (sightOf(file)?.patientId ?? file.patientId) as string);
  const toId = correction.patientId && !correction.episodeId && ledger.resolveChartId(correction.patientId);
  const episodes = toId ? takeEpisodesAlong(ledger, files.filter(isAsSeen), toId, reason) : null;
  for (const file of files) {
    const values = { ...correction, episodeId: correction.episodeId ?? episodes?.get(file.episodeId) };
    // A site's side is not that of a left profile.
    if (values.siteId !== undefined && values.view === undefined && sideOfView(file.view ?? '')) delete values.side;
    edit(ledger, 'media', file, values, { seen: sightOf(file), reason });
  }
}

function changeMedia(ledger: Ledger, media: Media, wanted: Partial<Media>, reason?: string): void {
  // A site's record would otherwise outweigh the new name.
  const leavesSite = media.siteId && (wanted.bodySite !== undefined || (wanted.side !== undefined && !wanted.view));
  const values = leavesSite ? { siteId: null, ...wanted } : { ...wanted };
  const { patientId, episodeId, deleted } = { ...media, ...values };
  const changesChart = patientId !== media.patientId;
  if (changesChart || 'episodeId' in values) requireEpisodeIn(ledger, patientId, episodeId);
  if (!deleted && (values.episodeId || media.deleted)) {
    const keptId = episodeForNewWork(ledger, patientId, episodeId);
    if (keptId !== episodeId) values.episodeId = keptId;
  }
  let { patientChanges } = media;
  if (changesChart) {
    if (!reason) throw invalidInput('A change of patient needs a reason', 'reason');
    const { userId: by, madeAt: at } = ledger.occasion;
    const origin = ledger.find('bundle', media.patientId)?.reason === 'unidentified' && { wasUnidentified: true };
    patientChanges = [
      ...patientChanges,
      { fromPatientId: media.patientId, toPatientId: patientId, reason, by, at, ...origin },
    ];
  }
  if (changesChart || (media.deleted && !deleted)) {
    requireShown(ledger.find('patient', patientId));
    const bundle = ledger.find('bundle', patientId);
    if (bundle) reopened(ledger, bundle);
  }
  ledger.amend('media', { ...media, patientChanges }, values, reason, 'deleted' in values ? undefined : 'refile');
  for (const chartId of [media.patientId, patientId]) recountLastMedia(ledger, chartId);
}

const operations = {
  createMedia: defineOperation({
    label: 'File',
    summary: 'Create a media record, or learn where its upload stands',
    route: 'POST /media',
    creates: 'media',
    input: newMediaSchema,
    refers: { patientId: 'patient', episodeId: 'episode' },
    example: () => ({ kind: 'photo' as const, phase: 'pre' as const, capturedAt: '2025-03-01T09:00:00+01:00' }),
    apply: createMedia,
  }),
  deleteMedia: defineOperation({
    label: 'Deletion',
    summary: 'Delete a file',
    route: 'POST /media/:id/delete',
    target: 'media',
    input: deletionSchema,
    example: (number) => ({ reason: `Blurred ${number}` }),
    // It is only hidden. The bytes stay, and may still arrive.
    apply(ledger, { reason, seen }, id) {
      const media = ledger.get('media', id);
      if (!media.deleted) edit(ledger, 'media', media, { deleted: true, deleteReason: reason }, { seen, reason });
    },
  }),
  restoreMedia: defineOperation({
    label: 'Restored file',
    summary: 'Bring back a deleted file',
    route: 'POST /media/:id/restore',
    target: 'media',
    input: z.object({ ...seenField, reason: reasonSchema.optional() }),
    example: () => ({}),
    apply(ledger, { reason, seen }, id) {
      const media = ledger.get('media', id);
      if (media.deleted) edit(ledger, 'media', media, { deleted: false, deleteReason: null }, { seen, reason });
    },
  }),
  refile: defineOperation({
    label: 'Refiling',
    summary: 'Refile',
    route: 'POST /media/refile',
    input: refileSchema,
    refers: { mediaIds: ['media'], episodeId: 'episode', patientId: 'patient' },
    alters: ['mediaIds'],
    example: (number) => ({ bodySite: `Site ${number}`, reason: `Wrong chart ${number}` }),
    apply: refile,
    answer: {
      schema: z.object({ items: z.array(mediaSchema) }),
      read(ledger, { mediaIds }) {
        ledger.expect('media', mediaIds);
        return { items: [...new Set(mediaIds)].map((id) => ledger.get('media', id)) };
      },
    },
  }),
};

export const MEDIA = {
  name: 'file',
  path: '/media',
  schema: mediaSchema,
  home: 'chart',
  references: {
    episodeId: { type: 'episode', whenItLeaves: 'follow' },
    shotListId: { type: 'shotList', whenItLeaves: 'stay' },
    siteId: { type: 'site', whenItLeaves: { siteId: null } },
  },
  fields: {
    episodeId: 'Episode',
    phase: 'Phase',
    view: 'View',
    side: 'Side',
    bodySite: 'Body site',
    siteId: 'Body site',
    capturedAt: 'Capture date',
    rotation: 'Rotation',
    flipped: 'Rotation',
    deleted: 'Deletion',
    deleteReason: 'Deletion',
  },
  describe: ({ capturedAt }) => `taken ${capturedAt.slice(0, 19).replace('T', ' ')}`,
  phrase: ({ rotation, flipped }) =>
    rotation === undefined ? undefined : `Turned ${rotation ?? 0}°${flipped ? ' and flipped' : ''}`,
  operations,
  change: changeMedia,
  recoverMissing(ledger, lost) {
    const chartId = ledger.resolveChartId(lost.patientId);
    // What was deleted is no reason to open a bundle.
    const staysPut = lost.deleted && holdsEpisode(ledger, chartId, lost.episodeId);
    const patientId = staysPut ? chartId : chartForNewFile(ledger, lost);
    // One that was still on its way is not lost: its device goes on sending it.
    const recovered = lost.recovered || lost.uploadState === 'stored';
    ledger.save('media', { ...lost, patientId, recovered, uploadState: 'queued', hasThumbnail: false });
    noteNewMedia(ledger, patientId, datesOf([lost]));
  },
  recoverState(ledger, held, lost) {
    const hasLostItsFile = lost.uploadState === 'stored' && held.uploadState !== 'stored';
    if (hasLostItsFile && !held.recovered) ledger.save('media', { ...held, recovered: true });
  },
} satisfies RecordDefinition<'media'>;
