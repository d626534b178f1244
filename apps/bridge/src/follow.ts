import type { Affected } from './charts';
import { FolderNames } from './folder/names';
import { INDEX_DELAY_MS } from './folder/output';
import type { Parts } from './output';
import type { Page } from './server';

/** An output that has ever been used keeps a backlog, also through runs that leave it out. */
function queueAffected({ state, queue }: Parts, affected: Affected[]): void {
  const mediaIds = new Set(affected.flatMap(({ mediaIds }) => mediaIds));
  if (state.setting('folderMark') !== undefined) {
    const names = new FolderNames(state);
    for (const { namedId } of affected) if (namedId) names.release(namedId);
    for (const id of mediaIds) queue.add('folder', 'file', id);
    const chartIds = new Set(affected.flatMap(({ chartIds }) => chartIds));
    for (const id of chartIds) queue.add('folder', 'index', id, INDEX_DELAY_MS);
  }
  if (state.setting('pacsTitle') !== undefined) {
    for (const id of mediaIds) {
      queue.add('pacs', 'file', id);
      if (state.get('select 1 from instances where mediaId = ?', id)) queue.add('recall', 'file', id);
    }
  }
}

/** Saves a page of changes, the work that it causes and its cursor, all or nothing. */
export function takePage(parts: Parts, { changes, cursor, hasMore }: Page): void {
  const { state, charts, queue } = parts;
  if (cursor === state.setting('cursor')) return;
  state.atomically(() => {
    queueAffected(
      parts,
      changes.flatMap((change) => charts.apply(change) ?? []),
    );
    state.set('cursor', cursor);
  });
  if (!hasMore) queue.nextWave();
}

/**
 * For a server that was put back to an older copy, or one that knows this bridge as a new device. Nothing is removed
 * for being unknown there, since the folder may hold the only copy. Everything is checked and reported again.
 */
export function startOver({ state, charts, queue, reports }: Parts): void {
  state.atomically(() => {
    state.set('cursor', '');
    charts.forgetVersions();
    reports.repeatStrayCopies();
    if (state.setting('folderMark') !== undefined) queue.addEveryFile('folder');
    if (state.setting('pacsTitle') !== undefined) queue.addEveryFile('pacs');
  });
}
