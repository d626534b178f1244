import { episodeEditSchema, episodeSchema, newEpisodeSchema } from '@clinic-photos/domain';
import { QUEUED_WRITE } from '../http/access';
import { type Feature, idParamsSchema } from '../http/api';
import { addReadRoutes } from '../records/read-routes';
import { createEpisode, editEpisode } from './service';

const response = { 200: episodeSchema };

export const episodeRoutes: Feature = (api) => {
  addReadRoutes(api, '/episodes', 'episode', episodeSchema);

  api.post(
    '/episodes',
    { config: QUEUED_WRITE, schema: { summary: 'Create an episode', body: newEpisodeSchema, response } },
    ({ commit, body }) => commit((write) => createEpisode(write, body)),
  );

  api.patch(
    '/episodes/:id',
    {
      config: QUEUED_WRITE,
      schema: { summary: 'Change the given fields', params: idParamsSchema, body: episodeEditSchema, response },
    },
    ({ commit, params, body }) => commit((write) => editEpisode(write, params.id, body)),
  );
};
