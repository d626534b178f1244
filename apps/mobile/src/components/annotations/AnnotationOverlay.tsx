import { drawAnnotation, shownItems } from '@clinic-photos/domain';
import type { AnnotationItem, Oriented, PixelSize, Similarity } from '@clinic-photos/domain';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMagnification } from '@/components/zoom';
import { SketchView } from '@/platform/sketch';
import { describeMarks } from './words';

/** On the screen, at any zoom. It is smaller on a small picture, so as to leave the skin in view. */
export function pinSizeIn({ width, height }: PixelSize): number {
  return Math.min(30, Math.max(22, Math.max(width, height) / 16));
}

export interface ShownMarks {
  items: readonly AnnotationItem[];
  highlighted?: number | null;
}

interface AnnotationOverlayProps extends ShownMarks {
  box: PixelSize;
  /** The photo's record, so that the marks turn with it. */
  orientation?: Oriented;
  /** Where the photo lies in the box, if it does not just fill it. */
  photo?: { size: PixelSize; placement: Similarity };
}

const FILLING = { a: 1, b: 0, x: 0, y: 0 };

/** Lies over a photo in a ZoomView. Strokes grow with the photo, while pins and labels keep their size. */
export function AnnotationOverlay({
  items,
  highlighted,
  box,
  photo,
  orientation,
}: AnnotationOverlayProps): ReactElement | null {
  const magnification = useMagnification();
  const { width, height } = box;
  const sketch = useMemo(() => {
    const frame = { x: 0, y: 0, width, height };
    const lying = photo ?? { size: frame, placement: FILLING };
    const pinSize = pinSizeIn(frame) / magnification;
    return {
      width,
      height,
      marks: drawAnnotation(shownItems(items, orientation ?? {}), { ...lying, frame, pinSize, highlighted }),
    };
  }, [items, highlighted, width, height, photo, orientation, magnification]);

  if (items.length === 0) return null;
  return (
    <View
      testID="annotation-overlay"
      accessible
      role="figure"
      aria-label={`Annotations: ${describeMarks(items)}`}
      pointerEvents="none"
      className="absolute inset-0"
    >
      <SketchView sketch={sketch} magnification={magnification} />
    </View>
  );
}
