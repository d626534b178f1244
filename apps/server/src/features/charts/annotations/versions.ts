import type { Media } from '@clinic-photos/domain';
import type { Scope } from '../../../storage/db/schema';
import { parseRecord, selectRecords } from '../../../storage/records/store';

export async function annotationVersions(scope: Scope, media: Media): Promise<number[]> {
  const rows = await selectRecords(scope)
    .select('body')
    .where('chartId', '=', media.patientId)
    .where('type', '=', 'annotation')
    .where('mediaId', '=', media.id)
    .execute();
  return rows.map((row) => parseRecord<'annotation'>(row).version);
}

export async function nextVersion(scope: Scope, media: Media): Promise<number> {
  return Math.max(0, ...(await annotationVersions(scope, media))) + 1;
}
