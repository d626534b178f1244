import { icdQuerySchema, icdResultsSchema } from '@clinic-photos/domain';
import type { Feature } from '../../api';
import { IcdIndex } from './search';
import { loadEntries, releaseDigest } from './store';

export const icdRoutes: Feature = (api, { db }) => {
  let loaded: { digest: string | undefined; index: IcdIndex } | undefined;

  api.get(
    '/icd/search',
    {
      config: { access: 'writeCharts' },
      schema: {
        summary: 'Search ICD-11 by words or code',
        querystring: icdQuerySchema,
        response: { 200: icdResultsSchema },
      },
    },
    async ({ query }) => {
      const digest = await releaseDigest(db);
      if (!loaded || loaded.digest !== digest) loaded = { digest, index: new IcdIndex(await loadEntries(db)) };
      const matches = loaded.index.search(query.q);
      const end = query.cursor + query.limit;
      const nextCursor = end < matches.length ? String(end) : null;
      return { items: matches.slice(query.cursor, end), total: matches.length, nextCursor };
    },
  );
};
