import { calendarDateOf, isLost, type Media } from '@clinic-photos/domain';
import { recordJson, trailCsv } from './data-files';
import { indexPage } from './index-page';
import type { Absence, Original } from './originals';
import { annotatedPicture, comparisonPicture, type ReadPreview } from './pictures';
import type { PatientRecord } from './record';
import { serial } from './wording';
import type { ZipEntry } from './zip';

export interface FileSources {
  readOriginal: (media: Media) => Promise<Original | Absence>;
  readPreview: ReadPreview;
}

/** What became of each file, annotation and comparison, by its id. */
export interface Packing {
  paths: Map<string, string>;
  absences: Map<string, Absence | 'lost'>;
  stripped: Set<string>;
}

/** No name is made from typed text. Those in an encrypted ZIP can be read without its passphrase, so they are bare. */
function stemOf({ order }: PatientRecord, media: Media, index: number): string {
  return order.locked ? serial(index) : `${serial(index)}-${calendarDateOf(media.capturedAt)}-${media.phase}`;
}

/** The export's files, each read only when its turn comes. The index is last, since it reports on the others. */
export async function* contentsOf(record: PatientRecord, sources: FileSources): AsyncGenerator<ZipEntry> {
  const packing: Packing = { paths: new Map(), absences: new Map(), stripped: new Set() };
  const packed = new Map<string, Media>();
  function entry(id: string, path: string, content: ZipEntry['content']): ZipEntry {
    packing.paths.set(id, path);
    return { path, content };
  }

  for (const [index, media] of record.media.entries()) {
    const original = await sources.readOriginal(media);
    const stem = stemOf(record, media, index);
    if (typeof original === 'string') {
      const isGone = original === 'awaited' && isLost(media);
      packing.absences.set(media.id, isGone ? 'lost' : original);
      const standIn = isGone && (await sources.readPreview(media));
      if (standIn) yield entry(media.id, `reduced-copies/${stem}.jpg`, standIn);
      continue;
    }
    if (original.isStripped) packing.stripped.add(media.id);
    packed.set(media.id, media);
    yield entry(media.id, `originals/${stem}.${original.extension}`, original.content);
    for (const annotation of record.annotations.filter(({ mediaId }) => mediaId === media.id)) {
      const picture = await annotatedPicture(record, media, annotation, sources.readPreview);
      if (picture) yield entry(annotation.id, `annotated/${stem}-v${annotation.version}.svg`, picture);
    }
  }

  for (const [index, comparison] of record.comparisons.entries()) {
    const [before, after] = [packed.get(comparison.beforeMediaId), packed.get(comparison.afterMediaId)];
    if (!before || !after || comparison.withdrawn) continue;
    const picture = await comparisonPicture(record, comparison, { before, after }, sources.readPreview);
    if (picture) yield entry(comparison.id, `comparisons/${serial(index)}.svg`, picture);
  }

  yield { path: 'record.json', content: Buffer.from(recordJson(record, packing)) };
  yield { path: 'audit-trail.csv', content: Buffer.from(trailCsv(record)) };
  yield { path: 'index.html', content: Buffer.from(indexPage(record, packing)) };
}
