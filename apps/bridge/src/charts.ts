import { type Change, describeSite, HELD_VERSION, PHASE_NAMES, type RecordOf, viewName } from '@clinic-photos/domain';
import type { State } from './state';

/** The bridge keeps only what it writes out, so a change to anything else costs it nothing. */
const KEPT_FIELDS = {
  patient: ['id', 'mrn', 'fullName', 'dob', 'sex', 'diagnosisCode', 'diagnosisTitle', 'deleted'],
  bundle: ['id', 'status'],
  episode: ['id', 'patientId', 'title', 'kind', 'procedureDate', 'deleted'],
  media: [
    ...(['id', 'patientId', 'episodeId', 'kind', 'phase', 'bodySite', 'side', 'view', 'capturedAt'] as const),
    ...(['rotation', 'flipped', 'retakeOf', 'fileName', 'sha256', 'bytes', 'uploadState', 'deleted'] as const),
  ],
  annotation: ['id', 'mediaId', 'version', 'items', 'visibleDefault', 'createdAt'],
  shotList: ['id', 'name', 'views'],
} as const;

type KeptType = keyof typeof KEPT_FIELDS;
export type Kept<Type extends KeptType> = Pick<
  RecordOf<Type>,
  (typeof KEPT_FIELDS)[Type][number] & keyof RecordOf<Type>
>;

/** A file that belongs outside, with all that labels it. */
export interface Filing {
  media: Kept<'media'>;
  /** Undefined in Needs filing. */
  patient?: Kept<'patient'>;
  episode?: Kept<'episode'>;
  view: string;
  /** Its phase, site and view, in words. */
  label: string;
}

/** What a change may have put out of date. */
export interface Affected {
  mediaIds: string[];
  chartIds: string[];
  /** The patient or episode, whose name may now differ. */
  namedId?: string;
}

/** The bridge's copy of the clinic's records, on disk and indexed, so that a start reads none of it. */
export class Charts {
  constructor(private readonly state: State) {}

  find<Type extends KeptType>(type: Type, id: string): Kept<Type> | undefined {
    const row = this.state.get<{ body: string }>('select body from records where type = ? and id = ?', type, id);
    return row && (JSON.parse(row.body) as Kept<Type>);
  }

  inChart<Type extends KeptType>(type: Type, chartId: string): Kept<Type>[] {
    return this.parsed('select body from records where chartId = ? and type = ?', chartId, type);
  }

  /** Undefined for a chart that is deleted, merged or filed. */
  liveChart(id: string): Pick<Filing, 'patient'> | undefined {
    const patient = this.find('patient', id);
    if (patient && !patient.deleted) return { patient };
    return this.find('bundle', id)?.status === 'open' ? {} : undefined;
  }

  filingOf(mediaId: string): Filing | undefined {
    const media = this.find('media', mediaId);
    const chart = media && !media.deleted && this.liveChart(media.patientId);
    if (!chart) return undefined;
    const lists = media.view ? this.parsed<Kept<'shotList'>>(`select body from records where type = 'shotList'`) : [];
    const view = media.view ? viewName(media.view, lists) : '';
    const site = describeSite({ name: media.bodySite ?? '', side: media.side });
    const label = [PHASE_NAMES[media.phase], site, view].filter(Boolean).join(' ');
    return { media, ...chart, episode: this.find('episode', media.episodeId), view, label };
  }

  /** The photo's latest marks, where they are shown. */
  marksOn(mediaId: string): Kept<'annotation'> | undefined {
    const marks = this.find('annotation', mediaId);
    return marks?.visibleDefault && marks.items.length > 0 ? marks : undefined;
  }

  /** Null where nothing that the bridge keeps has changed. */
  apply(change: Change): Affected | null {
    if (!(change.type in KEPT_FIELDS)) return null;
    const type = change.type as KeptType;
    // Of a photo's annotations only the latest is kept, under the photo's id.
    const id = change.type === 'annotation' ? change.record.mediaId : change.record.id;
    const record = change.record as Record<string, unknown>;
    const body = JSON.stringify(Object.fromEntries(KEPT_FIELDS[type].map((field) => [field, record[field]])));
    const before = this.find(type, id);
    if (JSON.stringify(before) === body) return null;
    if (change.type === 'annotation') {
      const { version } = change.record;
      if (version === HELD_VERSION || version < (this.find('annotation', id)?.version ?? 0)) return null;
    }
    const chartId = change.type === 'media' || change.type === 'episode' ? change.record.patientId : null;
    this.state.run('insert or replace into records values (?, ?, ?, ?)', type, id, chartId, body);

    const mediaIdsIn = (chart: string, episodeId?: string): string[] =>
      this.inChart('media', chart).flatMap((media) => (!episodeId || media.episodeId === episodeId ? media.id : []));
    switch (change.type) {
      case 'patient':
      case 'bundle':
        return { mediaIds: mediaIdsIn(id), chartIds: [id], namedId: id };
      case 'episode': {
        const { patientId } = change.record;
        const chartIds = [patientId, (before as Kept<'episode'> | undefined)?.patientId ?? patientId];
        return { mediaIds: mediaIdsIn(patientId, id), chartIds, namedId: id };
      }
      case 'shotList':
        return { mediaIds: this.withRenamedViews(before as Kept<'shotList'> | undefined, change.record), chartIds: [] };
      default:
        // A file that has never been stored has gone nowhere yet.
        if (change.type === 'media' && !before && change.record.uploadState !== 'stored') return null;
        return { mediaIds: [id], chartIds: [] };
    }
  }

  /** After the server was put back, an earlier version may be the latest again. */
  forgetVersions(): void {
    this.state.run(`update records set body = json_set(body, '$.version', 0) where type = 'annotation'`);
  }

  private withRenamedViews(before: Kept<'shotList'> | undefined, after: Kept<'shotList'>): string[] {
    const renamed = [...(before?.views ?? []), ...after.views]
      .map(({ id }) => id)
      .filter((id) => viewName(id, before ? [before] : []) !== viewName(id, [after]));
    if (renamed.length === 0) return [];
    const sql = `select id from records where type = 'media' and body ->> 'view' in (select value from json_each(?))`;
    return this.state.all<{ id: string }>(sql, JSON.stringify(renamed)).map(({ id }) => id);
  }

  private parsed<Record>(sql: string, ...values: string[]): Record[] {
    return this.state.all<{ body: string }>(sql, ...values).map(({ body }) => JSON.parse(body) as Record);
  }
}
