import { z } from 'zod';
import { edit } from '../charts/conflicts';
import { chartExists, chartForNewWork, requireEpisodeIn, requireShown } from '../charts/intake';
import type { Ledger } from '../charts/ledger';
import { change, contentsOf } from '../charts/moves';
import { invalidInput, notFound, Refusal } from '../errors';
import {
  authoredFields,
  calendarDateSchema,
  deletionSchema,
  idSchema,
  lineSchema,
  phaseSchema,
  reasonSchema,
  seenField,
  syncedFields,
} from '../fields';
import { DAY_MS } from '../limits';
import { defineOperation, type RecordDefinition } from './definition';

export const EPISODE_KINDS = ['procedure', 'planned', 'monitoring'] as const;
const kindSchema = z.enum(EPISODE_KINDS, 'Kind must be procedure, planned or monitoring');
export type EpisodeKind = z.infer<typeof kindSchema>;

const MOST_YEARS_AHEAD = 10;

export const episodeDetailsSchema = z.object({
  title: lineSchema('A title', 1, 120),
  /** For a planned or monitoring episode, the day that it began. */
  procedureDate: calendarDateSchema('The date')
    .refine((date) => date >= '1900', 'The date cannot be before 1900')
    .refine(
      (date) => Date.parse(date) <= Date.now() + MOST_YEARS_AHEAD * 366 * DAY_MS,
      `The date cannot be more than ${MOST_YEARS_AHEAD} years ahead`,
    ),
  kind: kindSchema.optional(),
});
export type EpisodeDetails = z.infer<typeof episodeDetailsSchema>;

export const episodeSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  title: z.string(),
  procedureDate: z.string(),
  /** An episode without one is a procedure. */
  kind: kindSchema.nullish(),
  /** Removed while empty, or merged into another. */
  deleted: z.boolean().nullish(),
  deleteReason: z.string().nullish(),
  mergedIntoId: z.string().nullish(),
});
export type Episode = z.infer<typeof episodeSchema>;

declare module './definition' {
  interface RecordTypes {
    episode: Episode;
  }
}

function keptEpisode(ledger: Ledger, chartId: string, id: string): Episode | undefined {
  const passed = new Set<Episode>();
  let episode = ledger.find('episode', id);
  while (episode?.patientId === chartId && episode.mergedIntoId && !passed.has(episode)) {
    passed.add(episode);
    const into = ledger.find('episode', episode.mergedIntoId);
    if (into?.patientId === chartId) episode = into;
  }
  return episode?.patientId === chartId ? episode : undefined;
}

/** The episode that takes work meant for this one. A colleague may have merged it since, or removed it as empty. */
export function episodeForNewWork(ledger: Ledger, chartId: string, id: string): string {
  const episode = keptEpisode(ledger, chartId, id);
  if (episode?.deleted) ledger.amend('episode', episode, { deleted: false, deleteReason: null, mergedIntoId: null });
  return episode?.id ?? id;
}

function changeEpisode(ledger: Ledger, episode: Episode, values: Partial<Episode>, reason?: string): void {
  const { id, patientId } = episode;
  if (values.deleted && ledger.inChart('media', patientId).some((file) => file.episodeId === id && !file.deleted)) {
    throw new Refusal(
      409,
      'episode_not_empty',
      'This episode still holds files. Merge it into another, or refile them first',
    );
  }
  const movesTo = values.patientId === patientId ? undefined : values.patientId;
  if (movesTo && !chartExists(ledger, movesTo)) throw notFound('patient');
  if (movesTo) requireShown(ledger.find('patient', movesTo));
  ledger.amend('episode', episode, values, reason, movesTo ? 'refile' : undefined);
}

const mergeSchema = z.object({
  intoEpisodeId: idSchema,
  /** Given to all of its files. Without it, each keeps its own. */
  phase: phaseSchema.optional(),
});

function mergeEpisode(ledger: Ledger, { intoEpisodeId, phase }: z.infer<typeof mergeSchema>, id: string): void {
  const episode = ledger.get('episode', id);
  if (intoEpisodeId === id) throw invalidInput('Choose another episode to merge into', 'intoEpisodeId');
  requireEpisodeIn(ledger, episode.patientId, intoEpisodeId);
  const episodeId = episodeForNewWork(ledger, episode.patientId, intoEpisodeId);
  // Two doctors may each have merged one of the two into the other.
  if (episodeId === id || episode.mergedIntoId) return;
  for (const { type, record } of contentsOf(ledger, episode.patientId)) {
    if (!('episodeId' in record) || record.episodeId !== id) continue;
    change(ledger, type, record, { episodeId, ...(type === 'media' && phase && { phase }) });
  }
  const merged = { deleted: true, deleteReason: 'Merged into another episode', mergedIntoId: episodeId };
  ledger.amend('episode', episode, merged, undefined, 'merge');
}

const operations = {
  createEpisode: defineOperation({
    label: 'New episode',
    summary: 'Create an episode',
    route: 'POST /episodes',
    creates: 'episode',
    input: episodeDetailsSchema.extend({ id: idSchema, patientId: idSchema }),
    refers: { patientId: 'patient' },
    example: (number) => ({ title: `Operation ${number}`, procedureDate: '2025-03-01' }),
    apply(ledger, input) {
      ledger.create('episode', input.id, [input.patientId], () => ({
        ...input,
        kind: input.kind ?? 'procedure',
        ...ledger.authorship,
        patientId: chartForNewWork(ledger, input.patientId),
      }));
    },
  }),
  editEpisode: defineOperation({
    label: 'Episode edit',
    summary: 'Change an episode',
    route: 'PATCH /episodes/:id',
    target: 'episode',
    input: episodeDetailsSchema.partial().extend(seenField),
    example: (number) => ({ title: `Revision ${number}` }),
    apply(ledger, { seen, ...values }, id) {
      const episode = ledger.get('episode', id);
      if (episode.kind === 'planned' && values.procedureDate) values.kind ??= 'procedure';
      edit(ledger, 'episode', episode, values, { seen });
    },
  }),
  deleteEpisode: defineOperation({
    label: 'Removed episode',
    summary: 'Remove an empty episode',
    route: 'POST /episodes/:id/delete',
    target: 'episode',
    input: deletionSchema,
    example: (number) => ({ reason: `Made twice ${number}` }),
    apply(ledger, { reason, seen }, id) {
      const episode = ledger.get('episode', id);
      if (!episode.deleted) edit(ledger, 'episode', episode, { deleted: true, deleteReason: reason }, { seen, reason });
    },
  }),
  mergeEpisode: defineOperation({
    label: 'Merged episode',
    summary: 'Merge an episode into another of the same patient',
    route: 'POST /episodes/:id/merge',
    target: 'episode',
    input: mergeSchema,
    refers: { intoEpisodeId: 'episode' },
    example: () => ({}),
    apply: mergeEpisode,
  }),
  moveEpisode: defineOperation({
    label: 'Moved episode',
    summary: 'Move an episode, with all that it holds, to another patient',
    route: 'POST /episodes/:id/move',
    target: 'episode',
    input: z.object({ ...seenField, patientId: idSchema, reason: reasonSchema }),
    refers: { patientId: 'patient' },
    example: (number) => ({ reason: `Wrong chart ${number}` }),
    apply: (ledger, { patientId, reason, seen }, id) =>
      edit(ledger, 'episode', ledger.get('episode', id), { patientId }, { seen, reason }),
  }),
};

export const EPISODE = {
  name: 'episode',
  path: '/episodes',
  schema: episodeSchema,
  home: 'chart',
  references: { mergedIntoId: { type: 'episode', whenItLeaves: 'stay' } },
  fields: {
    title: 'Title',
    procedureDate: 'Procedure date',
    kind: 'Procedure date',
    deleted: 'Deletion',
    deleteReason: 'Deletion',
    mergedIntoId: 'Deletion',
  },
  describe: ({ title }) => title,
  phrase: ({ kind, procedureDate }) =>
    kind && kind !== 'procedure' ? `None: ${kind} since ${procedureDate ?? 'its start'}` : procedureDate,
  operations,
  change: changeEpisode,
} satisfies RecordDefinition<'episode'>;
