import { shownSize, toShown, toStored } from '@clinic-photos/domain';
import type { InkMark, Media, PixelSize, Point } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ZoomablePhoto } from '@/components/media/ZoomablePhoto';
import { Crosshair, fitInside, isOnPicture, useAim, useMagnification, useZoom } from '@/components/zoom';
import type { Drag } from '@/components/zoom';
import { useShortcuts } from '@/keyboard/shortcuts';
import { SketchView } from '@/platform/sketch';
import { storedSpot } from '../editor/geometry';
import { nearest, withMoved, withTap, withTrace } from './draft';
import type { Draft, Tool } from './draft';

const COLORS: Record<Tool, string> = { ruler: '#FFD60A', length: '#FFFFFF', outline: '#4FDDD5' };
const SHADOW = '#00000099';
/** In points on the screen. */
const [DRAG_SLOP, GRIP_REACH, GRIP_ARM] = [4, 24, 9];
/** An outline with more was traced, and is corrected by tracing again. */
const MOST_GRIPS = 24;

/** Thin lines and open crosses, which leave the edge that is being measured in sight. */
function Overlay({ draft, photo, box }: { draft: Draft; photo: Media; box: PixelSize }): ReactElement {
  const magnification = useMagnification();
  const arm = GRIP_ARM / magnification;
  const marks = (['outline', 'length', 'ruler'] as const).flatMap((tool): InkMark[] => {
    const spots = draft[tool]
      .map((point) => toShown(point, photo))
      .map(({ x, y }) => ({ x: x * box.width, y: y * box.height }));
    if (spots.length === 0) return [];
    const grips =
      spots.length > MOST_GRIPS
        ? []
        : spots.map(({ x, y }) => `M${x - arm} ${y}h${2 * arm}M${x} ${y - arm}v${2 * arm}`);
    const path = `M${spots.map(({ x, y }) => `${x} ${y}`).join('L')}${tool === 'outline' ? 'Z' : ''}${grips.join('')}`;
    return [
      { kind: 'path', path, color: SHADOW, lineWidth: 3.5 / magnification },
      { kind: 'path', path, color: COLORS[tool], lineWidth: 1.5 / magnification },
    ];
  });
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <SketchView sketch={{ ...box, marks }} magnification={magnification} />
    </View>
  );
}

interface TracingCanvasProps {
  photo: Media;
  room: PixelSize;
  aspectRatio: number | null;
  draft: Draft;
  /** Null only shows the tracing. */
  tool: Tool | null;
  onShape: (aspectRatio: number) => void;
  onPoints: (points: readonly Point[]) => void;
}

export function TracingCanvas({
  photo,
  room,
  aspectRatio,
  draft,
  tool,
  onShape,
  onPoints,
}: TracingCanvasProps): ReactElement {
  const zoom = useZoom();
  const [moving, setMoving] = useState<readonly Point[] | null>(null);
  const spotOf = (onScreen: Point): Point => storedSpot(toStored(onScreen, photo));

  function sizeOnScreen(): PixelSize {
    const { width, height } = fitInside(shownSize(room, photo), aspectRatio ?? 1);
    const { scale } = zoom.pose.get();
    return { width: width * scale, height: height * scale };
  }

  function tap(at: Point): void {
    if (tool && isOnPicture(at)) onPoints(withTap(draft[tool], tool, spotOf(at), sizeOnScreen()));
  }

  function startDrag(from: Point): Drag | null {
    if (!tool || !isOnPicture(from)) return null;
    const [start, shown, held] = [spotOf(from), sizeOnScreen(), draft[tool]];
    const gripped = held.length > MOST_GRIPS ? -1 : nearest(held, start, shown, GRIP_REACH);
    const grip = held[gripped];
    if (!grip && tool !== 'outline') return null;
    let points: readonly Point[] = grip ? held : [start];
    return {
      move(onScreen) {
        const to = spotOf(onScreen);
        // The point keeps its distance from the finger, which would otherwise hide it.
        points = grip
          ? withMoved(held, gripped, storedSpot({ x: grip.x + to.x - start.x, y: grip.y + to.y - start.y }))
          : withTrace(points, to, shown);
        setMoving(points);
      },
      end(completed) {
        setMoving(null);
        if (completed) onPoints(points);
      },
    };
  }

  const aim = useAim(zoom, tap);
  useShortcuts(tool ? aim.shortcuts : {});
  return (
    <ZoomablePhoto
      media={photo}
      current
      size={room}
      zoom={zoom}
      onShape={onShape}
      doubleTap={!tool}
      onTap={tap}
      dragging={{ slop: DRAG_SLOP, start: startDrag }}
    >
      {(box) => (
        <>
          <Overlay draft={moving && tool ? { ...draft, [tool]: moving } : draft} photo={photo} box={box} />
          {aim.at && <Crosshair at={aim.at} />}
        </>
      )}
    </ZoomablePhoto>
  );
}
