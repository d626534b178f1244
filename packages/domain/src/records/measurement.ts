import { z } from 'zod';
import { openConflict } from '../charts/conflicts';
import { chartForAddition } from '../charts/intake';
import type { Ledger } from '../charts/ledger';
import { describeSize, measuredSize, outlineProblem, rulerProblem, type Tracing } from '../course/measuring';
import { Refusal } from '../errors';
import { authoredFields, fractionSchema, idSchema, isSameValue, syncedFields } from '../fields';
import { defineOperation, type RecordDefinition } from './definition';

export const MAX_OUTLINE_POINTS = 400;

const spotSchema = z.object({ x: fractionSchema, y: fractionSchema });
const lineSchema = z.object({ from: spotSchema, to: spotSchema });
const RULER_RULE = 'The marks can be 1 to 1,000 mm apart';
export const rulerLengthSchema = z.number(RULER_RULE).min(1, RULER_RULE).max(1000, RULER_RULE);

const tracingSchema = z.object({
  aspectRatio: z.number().min(0.05).max(20),
  ruler: lineSchema.extend({ millimetres: rulerLengthSchema }),
  length: lineSchema.nullable(),
  outline: z.array(spotSchema).max(MAX_OUTLINE_POINTS, `An outline can have ${MAX_OUTLINE_POINTS} points`).nullable(),
});

const newMeasurementSchema = tracingSchema
  .extend({
    id: idSchema,
    mediaId: idSchema,
    /** The measurement that its author saw; null for none. */
    baseId: idSchema.nullish(),
  })
  .superRefine(({ ruler, outline, aspectRatio }, context) => {
    const isTraced = outline && outline.length <= MAX_OUTLINE_POINTS;
    const problems = { ruler: rulerProblem(ruler, aspectRatio), outline: isTraced && outlineProblem(outline) };
    for (const [field, message] of Object.entries(problems))
      if (message) context.addIssue({ code: 'custom', path: [field], message });
  });

/** Each save is a further version, and the highest is the one shown. */
export const measurementSchema = tracingSchema.extend({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  mediaId: z.string(),
  version: z.number(),
});
export type Measurement = z.infer<typeof measurementSchema>;

declare module './definition' {
  interface RecordTypes {
    measurement: Measurement;
  }
}

/** One photo's measurements, oldest first. */
export function measurementsOf(measurements: readonly Measurement[], mediaId: string): Measurement[] {
  return measurements
    .filter((each) => each.mediaId === mediaId)
    .sort((first, second) => first.version - second.version);
}

const tracingOf = ({ aspectRatio, ruler, length, outline }: Tracing): Tracing => ({
  aspectRatio,
  ruler,
  length,
  outline,
});
const inWords = (tracing: Tracing): string => describeSize(measuredSize(tracing)) || 'Only the ruler';

function versionsInChart(ledger: Ledger, mediaId: string): Measurement[] {
  return measurementsOf(ledger.inChart('measurement', ledger.get('media', mediaId).patientId), mediaId);
}

/** One that was made without sight of the latest is shown, and a doctor is asked which of the two should stand. */
function measure(ledger: Ledger, { baseId, ...input }: z.infer<typeof newMeasurementSchema>): void {
  const { id, mediaId } = input;
  if (ledger.findRepeat('measurement', id, mediaId)) return;
  const photo = ledger.get('media', mediaId);
  if (photo.kind !== 'photo') throw new Refusal(422, 'not_a_photo', 'Only photos can be measured');
  const latest = versionsInChart(ledger, mediaId).at(-1);
  const patientId = chartForAddition(ledger, photo.patientId, {
    id,
    kind: 'edit',
    note: `Measurement: ${inWords(input)}`,
  });
  const draft = { ...input, ...ledger.authorship, patientId, version: (latest?.version ?? 0) + 1 };
  const saved = ledger.create('measurement', id, [mediaId], () => draft);
  const isUnseen = latest && baseId !== undefined && baseId !== latest.id && patientId === photo.patientId;
  if (!isUnseen || isSameValue(tracingOf(latest), tracingOf(saved))) return;
  const [shown, earlier] = [saved, latest].map((each) => ({
    values: { ...tracingOf(each) },
    text: inWords(each),
    by: each.createdBy,
    at: each.createdAt,
  }));
  if (earlier) openConflict(ledger, 'measurement', saved, 'Size', earlier, shown);
}

export const MEASUREMENT = {
  name: 'measurement',
  path: '/measurements',
  schema: measurementSchema,
  home: 'chart',
  references: { mediaId: { type: 'media', whenItLeaves: 'follow' } },
  fields: {},
  describe: (measurement) => `${inWords(measurement)}, version ${measurement.version}`,
  operations: {
    measure: defineOperation({
      label: 'Measurement',
      summary: 'Save a new version of a photo’s measurement',
      route: 'POST /measurements',
      creates: 'measurement',
      input: newMeasurementSchema,
      refers: { mediaId: 'media' },
      alters: ['mediaId'],
      example: (number) => ({
        aspectRatio: 1.5,
        ruler: { from: { x: 0.2, y: 0.9 }, to: { x: 0.7, y: 0.9 }, millimetres: 50 },
        length: { from: { x: 0, y: 0.5 }, to: { x: ((number % 997) + 1) / 997, y: 0.5 } },
        outline: null,
      }),
      apply: measure,
    }),
  },
  // A held or recovered one joins its photo, under the next number if its own has been taken.
  arrive(ledger, measurement) {
    const others = versionsInChart(ledger, measurement.mediaId).filter(({ id }) => id !== measurement.id);
    const isTaken = others.some(({ version }) => version === measurement.version);
    const version = isTaken ? (others.at(-1)?.version ?? 0) + 1 : measurement.version;
    ledger.save('measurement', {
      ...measurement,
      version,
      patientId: ledger.get('media', measurement.mediaId).patientId,
    });
  },
  accept: (ledger, { mediaId }, { proposed }) =>
    measure(ledger, { ...tracingSchema.parse(proposed.values), id: ledger.newId('measurement'), mediaId }),
} satisfies RecordDefinition<'measurement'>;
