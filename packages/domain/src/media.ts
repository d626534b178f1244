import { z } from 'zod';
import { changeIdField, idSchema, instantSchema, lineSchema, reasonSchema, sha256Schema, syncedFields } from './fields';
import { fileSizeProblem, MAX_THUMBNAIL_BYTES } from './limits';

export const PHASES = ['pre', 'intra', 'post', 'followup'] as const;
export const phaseSchema = z.enum(PHASES, 'Phase must be pre, intra, post or followup');
export type Phase = z.infer<typeof phaseSchema>;

export const mediaKindSchema = z.enum(['photo', 'dicom', 'document'], 'Kind must be photo, dicom or document');
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const sideSchema = z.enum(['left', 'right'], 'Side must be left or right');
export type Side = z.infer<typeof sideSchema>;

export const uploadStateSchema = z.enum(['queued', 'uploading', 'stored', 'failed']);
export type UploadState = z.infer<typeof uploadStateSchema>;

export const bodySiteSchema = lineSchema('A body site', 0, 100);
export const viewIdSchema = lineSchema('A view', 1, 100);

export const MAX_DICOM_TAGS = 64;
const dicomTagsSchema = z
  .record(z.string().max(64), z.union([z.string().max(400), z.number(), z.boolean(), z.null()]))
  .refine((tags) => Object.keys(tags).length <= MAX_DICOM_TAGS, `At most ${MAX_DICOM_TAGS} DICOM tags are kept`);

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
  view: viewIdSchema.nullish(),
  shotListId: lineSchema('A shot list id', 1, 100).nullish(),
  /** The camera's zoom, which means something only on the device that took the photo. */
  zoom: z.number().min(0).max(1).nullish(),
  /** The earlier shot that this one replaces; that shot is kept. */
  retakeOf: idSchema.nullish(),
  /** The photo that this one was framed to match, which pairs shots that have no view. */
  afterOf: idSchema.nullish(),
  fileName: lineSchema('A file name', 1, 255).nullish(),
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

export const fileResendSchema = z.object({ thumbnail: newMediaSchema.shape.thumbnail });

/** Corrects the filing of photos. Another patient is named with one of their episodes, and needs a reason. */
export const refileSchema = z
  .object({
    ...changeIdField,
    mediaIds: z.array(idSchema).min(1).max(1000),
    patientId: idSchema.optional(),
    episodeId: idSchema.optional(),
    phase: phaseSchema.optional(),
    view: viewIdSchema.nullish(),
    side: sideSchema.nullish(),
    bodySite: bodySiteSchema.nullish(),
    reason: reasonSchema.optional(),
  })
  .refine(({ patientId, episodeId }) => !patientId || episodeId, { path: ['episodeId'], error: 'Choose an episode' });
export type Refile = z.infer<typeof refileSchema>;

/** One change of patient. It stays on the photo, so that both charts can show it. */
export const patientChangeSchema = z.object({
  fromPatientId: z.string(),
  toPatientId: z.string(),
  reason: z.string(),
  by: z.string(),
  at: z.string(),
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
  view: z.string().nullable(),
  shotListId: z.string().nullable(),
  zoom: z.number().nullable(),
  retakeOf: z.string().nullable(),
  afterOf: z.string().nullable(),
  fileName: z.string().nullable(),
  capturedAt: z.string(),
  capturedBy: z.string(),
  deviceId: z.string(),
  /** The server's clock when the record arrived; null on a device until then. */
  receivedAt: z.string().nullable(),
  clockSkewed: z.boolean(),
  /** Sent again by a device after the server had lost it. */
  recovered: z.boolean(),
  objectKey: z.string(),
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
