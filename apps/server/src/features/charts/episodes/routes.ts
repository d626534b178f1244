import { episodeEditSchema, episodeSchema, newEpisodeSchema } from '@clinic-photos/domain';
import { EDIT_CHARTS, NEW_WORK } from '../../accounts/access';
import { type Feature, idParamsSchema } from '../../api';
import { addReadRoutes } from '../records/read-routes';
import { createEpisode, editEpisode } from './service';

const response = { 200: episodeSchema };

export const episodeRoutes: Feature = (api) => {
  addReadRoutes(api, '/episodes', 'episode', episodeSchema);

  api.post(
    '/episodes',
    { config: NEW_WORK, schema: { summary: 'Create an episode', body: newEpisodeSchema, response } },
    ({ commit, intake, body }) => commit((write) => createEpisode(write, intake, body)),
  );

  api.patch(
    '/episodes/:id',
    {
      config: EDIT_CHARTS,
      schema: { summary: 'Change the given fields', params: idParamsSchema, body: episodeEditSchema, response },
    },
    ({ commit, params, body }) => commit((write) => editEpisode(write, params.id, body)),
  );
};
