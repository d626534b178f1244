import { useContext } from 'react';
import type { ReactElement } from 'react';
import { AnnotationOverlay } from '@/components/annotations/AnnotationOverlay';
import { ZoomablePhoto } from '@/components/media/ZoomablePhoto';
import type { PhotoProps } from '@/components/media/ZoomablePhoto';
import { OverlayContext } from './useOverlays';

export interface PageProps extends PhotoProps {
  onTap: () => void;
}

export function PhotoPage(page: PageProps): ReactElement {
  const overlay = useContext(OverlayContext)(page.media.id);
  return (
    <ZoomablePhoto {...page}>
      {(box) =>
        overlay?.shown && (
          <AnnotationOverlay
            items={overlay.annotation.items}
            highlighted={overlay.highlighted}
            box={box}
            orientation={page.media}
          />
        )
      }
    </ZoomablePhoto>
  );
}
