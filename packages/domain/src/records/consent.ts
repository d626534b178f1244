import { z } from 'zod';
import { chartForNewWork, isBoundFor } from '../charts/intake';
import type { Ledger } from '../charts/ledger';
import type { PathMark, Sketch } from '../drawing';
import { invalidInput, wrongPatient } from '../errors';
import { authoredFields, idSchema, lineSchema, paragraphSchema, reasonSchema, syncedFields } from '../fields';
import { defineOperation, type RecordDefinition } from './definition';

export const PURPOSES = ['care', 'teaching', 'publication'] as const;
export const purposeSchema = z.enum(PURPOSES, 'A purpose is care, teaching or publication');
export type Purpose = z.infer<typeof purposeSchema>;

export const PURPOSE_NAMES: Record<Purpose, string> = {
  care: 'Care',
  teaching: 'Teaching',
  publication: 'Publication',
};

export const wordingSchema = z.record(purposeSchema, paragraphSchema('The wording', 1, 4000));
export type Wording = z.infer<typeof wordingSchema>;

/** Shown until the clinic has saved its own. */
export const STARTER_WORDING: Wording = {
  care: 'I agree to photographs being taken and kept in my medical record, and seen by the staff who care for me.',
  teaching:
    'I agree to my photographs being shown, without my name, to teach health professionals and students. I understand that I may still be recognised. I can withdraw this at any time, and my care will not be affected.',
  publication:
    'I agree to my photographs being published, without my name, in print or online. I understand that I may still be recognised, and that what has been published cannot be recalled. I can withdraw this for the future, and my care will not be affected.',
};

export const signerRoleSchema = z.enum(['patient', 'guardian'], 'The signer is the patient or a guardian');
export const signerNameSchema = lineSchema('The signer’s name', 1, 100);

/** The width of the signing area over its height. */
export const SIGNATURE_SHAPE = 2.4;
const MAX_SIGNATURE_POINTS = 10_000;

const fractionSchema = z.number().min(0).max(1);
/** Strokes, in fractions of the signing area. */
const signatureSchema = z
  .array(z.array(z.tuple([fractionSchema, fractionSchema])).min(1))
  .min(1)
  .refine(
    (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINTS,
    'The signature is too long. Clear it and sign again',
  );
export type Signature = z.infer<typeof signatureSchema>;

const purposesSchema = z
  .array(purposeSchema)
  .min(1, 'Choose what the consent is for')
  .overwrite((purposes) => PURPOSES.filter((purpose) => purposes.includes(purpose)));

const givenSchema = z.object({
  /** What the signer was shown for each purpose. A signed paper carries its own. */
  wording: z.partialRecord(purposeSchema, wordingSchema.valueType),
  signerName: signerNameSchema,
  signerRole: signerRoleSchema,
  signature: signatureSchema.nullish(),
});

/** A consent or its withdrawal. Neither is ever changed, so the chart keeps the whole history. */
const consentSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  purposes: z.array(purposeSchema),
  given: givenSchema.nullable(),
  /** The file that holds the signed paper. */
  paperId: z.string().nullable(),
  /** `ends` lists the consents that were there when it was made, so that no wrong clock keeps one alive. */
  withdrawal: z.object({ reason: z.string(), ends: z.array(z.string()) }).nullable(),
});
export type Consent = z.infer<typeof consentSchema>;

/** The latest is the clinic's. */
const consentWordingSchema = z.object({ ...syncedFields, ...authoredFields, wording: wordingSchema });
export type ConsentWording = z.infer<typeof consentWordingSchema>;

declare module './definition' {
  interface RecordTypes {
    consent: Consent;
    consentWording: ConsentWording;
  }
}

export type ConsentState = 'given' | 'withdrawn' | 'none';

interface ChartWithConsents {
  /** Without deleted media. */
  media: readonly { id: string }[];
  records: { consent: readonly Consent[] };
}

const timeOf = ({ createdAt }: { createdAt: string }): number => Date.parse(createdAt);
export const latestFirst = <Item extends { createdAt: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((first, second) => timeOf(second) - timeOf(first));

/** Where each purpose stands. A consent on paper counts only while that paper is in the chart. */
export function consentOf({ media, records: { consent: all } }: ChartWithConsents): Record<Purpose, ConsentState> {
  function stateOf(purpose: Purpose): ConsentState {
    const entries = all.filter(({ purposes }) => purposes.includes(purpose));
    const withdrawals = entries.filter(({ withdrawal }) => withdrawal);
    const stands = (consent: Consent): boolean =>
      !!consent.given &&
      (!!consent.given.signature || media.some(({ id }) => id === consent.paperId)) &&
      !withdrawals.some((each) => each.withdrawal?.ends.includes(consent.id) || timeOf(each) > timeOf(consent));
    if (entries.some(stands)) return 'given';
    return withdrawals.length > 0 ? 'withdrawn' : 'none';
  }
  return { care: stateOf('care'), teaching: stateOf('teaching'), publication: stateOf('publication') };
}

export const wordingOf = (saved: readonly ConsentWording[]): Wording =>
  latestFirst(saved)[0]?.wording ?? STARTER_WORDING;

export function drawSignature(signature: readonly (readonly (readonly [number, number])[])[], width: number): Sketch {
  const height = width / SIGNATURE_SHAPE;
  const marks = signature.map((stroke): PathMark => {
    // A dot is a line of no length.
    const spots = [...stroke.slice(0, 1), ...stroke].map(
      ([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`,
    );
    return { kind: 'path', path: `M${spots.join('L')}`, color: '#10204A', lineWidth: width / 160 };
  });
  return { width, height, marks };
}

const entryFields = { id: idSchema, patientId: idSchema, purposes: purposesSchema };
const newConsentSchema = z.object({
  ...entryFields,
  ...givenSchema.shape,
  wording: givenSchema.shape.wording.optional(),
  paperId: idSchema.nullish(),
});

function giveConsent(ledger: Ledger, input: z.infer<typeof newConsentSchema>): void {
  const { id, purposes, signerName, signerRole, signature = null, paperId = null } = input;
  ledger.create('consent', id, [input.patientId], () => {
    if (!signature && !paperId) throw invalidInput('Consent needs a signature or a signed paper', 'signature');
    const wording = Object.fromEntries(
      purposes.flatMap((each) => (input.wording?.[each] ? [[each, input.wording[each]]] : [])),
    );
    if (signature && Object.keys(wording).length < purposes.length)
      throw invalidInput('A signature needs the wording that was signed for each purpose', 'wording');
    const paper = paperId && ledger.get('media', paperId);
    if (paper && !ledger.occasion.intake.queued && !isBoundFor(ledger, paper.patientId, input.patientId))
      throw wrongPatient('This paper is in another patient’s chart', 'paperId');
    const given = { wording, signerName, signerRole, signature };
    return {
      id,
      ...ledger.authorship,
      patientId: chartForNewWork(ledger, input.patientId),
      purposes,
      given,
      paperId,
      withdrawal: null,
    };
  });
}

export const CONSENT = {
  name: 'consent',
  path: '/consents',
  schema: consentSchema,
  home: 'chart',
  references: { paperId: { type: 'media', whenItLeaves: 'stay' } },
  fields: {},
  describe: ({ purposes, given }) => `${given ? 'for' : 'withdrawn for'} ${purposes.join(', ')}`,
  operations: {
    giveConsent: defineOperation({
      label: 'Consent',
      summary: 'Record a signed consent',
      route: 'POST /consents',
      creates: 'consent',
      input: newConsentSchema,
      refers: { patientId: 'patient', paperId: 'media' },
      example: (number) => ({
        purposes: ['teaching' as const],
        wording: STARTER_WORDING,
        signerName: `Signer ${number}`,
        signerRole: 'patient' as const,
        signature: [[[0.5, 0.5] as [number, number]]],
      }),
      apply: giveConsent,
    }),
    withdrawConsent: defineOperation({
      label: 'Withdrawn consent',
      summary: 'Withdraw consent for some purposes',
      route: 'POST /consents/withdrawals',
      creates: 'consent',
      input: z.object({ ...entryFields, reason: reasonSchema, ends: z.array(idSchema).max(1000).optional() }),
      refers: { patientId: 'patient' },
      example: (number) => ({ purposes: ['teaching' as const], reason: `Asked on day ${number}` }),
      apply(ledger, { id, patientId, purposes, reason, ends }) {
        ledger.create('consent', id, [patientId], () => {
          const chartId = chartForNewWork(ledger, patientId);
          const withdrawal = { reason, ends: ends ?? ledger.inChart('consent', chartId).map((consent) => consent.id) };
          return { id, ...ledger.authorship, patientId: chartId, purposes, given: null, paperId: null, withdrawal };
        });
      },
    }),
  },
} satisfies RecordDefinition<'consent'>;

export const CONSENT_WORDING = {
  name: 'consent wording',
  path: '/consent-wordings',
  schema: consentWordingSchema,
  home: 'directory',
  references: {},
  fields: {},
  describe: ({ createdAt }) => `of ${createdAt.slice(0, 10)}`,
  operations: {
    wordConsent: defineOperation({
      label: 'Consent wording',
      summary: 'Set the clinic’s wording for consent',
      route: 'POST /consent-wordings',
      creates: 'consentWording',
      input: z.object({ id: idSchema, wording: wordingSchema }),
      example: (number) => ({ wording: { ...STARTER_WORDING, care: `Version ${number}` } }),
      apply: (ledger, input) =>
        ledger.create('consentWording', input.id, [], () => ({ ...input, ...ledger.authorship })),
    }),
  },
} satisfies RecordDefinition<'consentWording'>;
