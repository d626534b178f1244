import { isAsTaken } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { AnnotationChoice } from '@/components/annotations/switches';
import { useByline } from '@/components/annotations/words';
import { ExportHint, ExportSheet } from '@/components/media/ExportSheet';
import { useEngine } from '@/engine';
import { exportPhoto } from './export-photo';
import type { Overlay } from './useOverlays';

interface PhotoExportSheetProps {
  media: Media;
  overlay: Overlay | null;
  onClose: () => void;
}

/** The choice starts as the viewer shows the photo. */
export function PhotoExportSheet({ media, overlay, onClose }: PhotoExportSheetProps): ReactElement {
  const engine = useEngine();
  const annotation = overlay?.annotation.items.length ? overlay.annotation : undefined;
  const [on, setOn] = useState(overlay?.shown ?? false);
  const byline = useByline(annotation);
  const marks = on && annotation ? { annotation, byline } : null;
  return (
    <ExportSheet title="Export photo" onExport={() => exportPhoto(engine, media, marks)} onClose={onClose}>
      {annotation && <AnnotationChoice on={on} onChange={setOn} />}
      <ExportHint>
        {marks
          ? `A copy with the marks of version ${marks.annotation.version}, their author and their notes.`
          : `The original file, exactly as it is stored${isAsTaken(media) ? '' : ', and so not turned or flipped'}.`}
      </ExportHint>
    </ExportSheet>
  );
}
