import { z } from 'zod';
import { authoredFields, calendarDateSchema, changeIdField, idSchema, lineSchema, syncedFields } from './fields';

export const episodeDetailsSchema = z.object({
  title: lineSchema('A title', 1, 120),
  procedureDate: calendarDateSchema('The procedure date'),
});
export type EpisodeDetails = z.infer<typeof episodeDetailsSchema>;

export const newEpisodeSchema = episodeDetailsSchema.extend({ id: idSchema, patientId: idSchema });
export type NewEpisode = z.infer<typeof newEpisodeSchema>;

export const episodeEditSchema = episodeDetailsSchema.partial().extend(changeIdField);
export type EpisodeEdit = z.infer<typeof episodeEditSchema>;

export const episodeSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  patientId: z.string(),
  title: z.string(),
  procedureDate: z.string(),
});
export type Episode = z.infer<typeof episodeSchema>;
