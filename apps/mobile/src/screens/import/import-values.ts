import { calendarDateSchema, episodeDetailsSchema, PHASES } from '@clinic-photos/domain';
import type { Episode } from '@clinic-photos/domain';
import { z } from 'zod';
import { today } from '@/format/dates';

export const NEW_EPISODE = 'new';

const fieldsSchema = z.object({
  episodeId: z.string().min(1, 'Choose an episode'),
  title: z.string(),
  procedureDate: z.string(),
  phase: z.string().pipe(z.enum(PHASES, 'Choose a phase')),
  date: z.string(),
});
export type ImportInput = z.input<typeof fieldsSchema>;
export type ImportValues = z.output<typeof fieldsSchema>;

const dateSchema = z.object({
  date: z
    .string()
    .min(1, { error: 'Enter the date', abort: true })
    .pipe(calendarDateSchema('The date'))
    .refine((date) => date >= '1900' && date <= today(), 'The date must be between 1900 and today'),
});

export function importSchema(needsDate: boolean): z.ZodType<ImportValues, ImportInput> {
  return fieldsSchema.superRefine(
    (values, context) => {
      const shown = [values.episodeId === NEW_EPISODE && episodeDetailsSchema, needsDate && dateSchema];
      for (const schema of shown) {
        const issues = (schema && schema.safeParse(values).error?.issues) || [];
        for (const { path, message } of issues) context.addIssue({ code: 'custom', path, message });
      }
    },
    // Even where another field is wrong, so that every error shows at once.
    { when: () => true },
  );
}

/** Imported files are often old, so today says nothing of their episode, phase or date, and none is guessed. */
export function openingValues(episodes: readonly Episode[], askedEpisodeId: string | undefined): ImportInput {
  const asked = episodes.find(({ id }) => id === askedEpisodeId);
  const episodeId = asked?.id ?? (episodes.length > 1 ? '' : (episodes[0]?.id ?? NEW_EPISODE));
  return { episodeId, title: '', procedureDate: '', phase: '', date: '' };
}
