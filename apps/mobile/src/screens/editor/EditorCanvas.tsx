import { shownSize, toStored } from '@clinic-photos/domain';
import type { AnnotationItem, Media, PixelSize, Point } from '@clinic-photos/domain';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnnotationOverlay, pinSizeIn } from '@/components/annotations/AnnotationOverlay';
import { ZoomablePhoto } from '@/components/media/ZoomablePhoto';
import { Text } from '@/components/Text';
import { AIM_HINT, Crosshair, fitInside, isOnPicture, TAP_SLOP, useAim, useZoom } from '@/components/zoom';
import type { Drag } from '@/components/zoom';
import { useShortcuts } from '@/keyboard/shortcuts';
import { extended, markAt, storedSpot } from './geometry';
import { Loupe } from './Loupe';
import type { Editing } from './useEditing';

const PEN_SLOP = 3;
/** Of the pin size. A tap just beside a pin places another, while a drag from there still takes hold of it. */
const REACH = { tap: 0.4, drag: 0.8 };

/** A stroke or a move under the finger, which enters the history only once it ends. */
interface Unfinished {
  index: number;
  item: AnnotationItem;
}

interface EditorCanvasProps {
  media: Media;
  room: PixelSize;
  editing: Editing;
}

export function EditorCanvas({ media, room, editing }: EditorCanvasProps): ReactElement {
  const { items, tool, color, width, selected, shown } = editing;
  const zoom = useZoom();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [unfinished, setUnfinished] = useState<Unfinished | null>(null);
  // Marks are kept in the original's fractions, so they are worked on as if the photo had not been turned.
  const box = aspectRatio ? fitInside(shownSize(room, media), aspectRatio) : room;

  function sizeOnScreen(): PixelSize {
    const { scale } = zoom.pose.get();
    return { width: box.width * scale, height: box.height * scale };
  }

  function find(at: Point, by: keyof typeof REACH): number | null {
    const reach = pinSizeIn(box) * REACH[by];
    return shown ? markAt(items, at, { shown: sizeOnScreen(), reach, strokes: tool === 'stroke' }) : null;
  }

  function tap(onScreen: Point, byKey = false): void {
    const at = toStored(onScreen, media);
    const index = find(at, 'tap');
    if (index !== null || tool === 'stroke' || !isOnPicture(at)) editing.select(index);
    else editing.add({ type: tool, ...storedSpot(at), color }, byKey);
  }

  function follow(start: Unfinished, next: (item: AnnotationItem, to: Point) => AnnotationItem): Drag {
    let { item } = start;
    const { index } = start;
    return {
      move(to) {
        item = next(item, toStored(to, media));
        setUnfinished({ index, item });
      },
      end(completed) {
        setUnfinished(null);
        if (!completed) return;
        if (item.type === 'stroke') editing.add(item);
        else editing.change(index, { x: item.x, y: item.y });
      },
    };
  }

  function startDrag(onScreen: Point): Drag | null {
    const from = toStored(onScreen, media);
    if (tool === 'stroke') {
      if (!isOnPicture(from)) return null;
      const { x, y } = storedSpot(from);
      const item: AnnotationItem = { type: 'stroke', x, y, points: [[x, y]], width, color };
      editing.setShown(true);
      return follow({ index: items.length, item }, (stroke, to) => extended(stroke, to, sizeOnScreen()));
    }
    const index = find(from, 'drag');
    const item = index === null ? undefined : items[index];
    if (index === null || !item) return null;
    editing.select(index);
    return follow({ index, item }, (_moved, to) => ({
      ...item,
      ...storedSpot({ x: item.x + to.x - from.x, y: item.y + to.y - from.y }),
    }));
  }

  const aim = useAim(zoom, (at) => tap(at, true));
  useShortcuts(aspectRatio ? aim.shortcuts : {});

  function tapByHand(at: Point): void {
    aim.putAway();
    tap(at);
  }

  const drawn = useMemo(
    () =>
      unfinished ? [...items.slice(0, unfinished.index), unfinished.item, ...items.slice(unfinished.index + 1)] : items,
    [items, unfinished],
  );
  return (
    <>
      <ZoomablePhoto
        media={media}
        current
        size={room}
        zoom={zoom}
        onShape={setAspectRatio}
        doubleTap={false}
        onTap={tapByHand}
        dragging={{ slop: tool === 'stroke' ? PEN_SLOP : TAP_SLOP, start: startDrag }}
      >
        {(photoBox) => (
          <>
            {shown && <AnnotationOverlay items={drawn} highlighted={selected} box={photoBox} orientation={media} />}
            {unfinished && unfinished.item.type !== 'stroke' && (
              <Loupe media={media} spot={unfinished.item} box={photoBox} />
            )}
            {aim.at && <Crosshair at={aim.at} />}
          </>
        )}
      </ZoomablePhoto>
      {(!shown || aim.at) && (
        <View pointerEvents="none" className="absolute inset-x-4 bottom-2 items-center">
          <Text role="status" variant="footnote" className="overflow-hidden rounded-card bg-black/75 px-3 py-1.5">
            {shown ? AIM_HINT : 'Annotations hidden'}
          </Text>
        </View>
      )}
    </>
  );
}
