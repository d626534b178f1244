import { boxAround, overlapOf } from '@clinic-photos/domain';
import type { Box, Drawing, Point } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { Picture } from '@/components/media/Picture';
import { TAP_SLOP, useZoom, ZoomView } from '@/components/zoom';
import type { Drag } from '@/components/zoom';
import { formatSubject } from '@/format/media';
import { useColors } from '@/theme';
import type { Export } from './useExport';

/** Of the picture's width. */
const KEY_STEP = 0.01;
const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

interface MaskProps {
  box: Box;
  drawing: Drawing;
  /** Null removes it. */
  onChange?: (box: Box | null) => void;
}

/** By keyboard, the arrows move it, with Shift they size it, and Delete removes it. */
function Mask({ box, drawing: { width, height }, onChange }: MaskProps): ReactElement {
  function onKeyDown({ nativeEvent: { key, shiftKey } }: { nativeEvent: { key: string; shiftKey: boolean } }): void {
    const [dx = 0, dy = 0] = (ARROWS[key] ?? []).map((steps) => steps * KEY_STEP * width);
    if (key === 'Delete' || key === 'Backspace') onChange?.(null);
    else if (!dx && !dy) return;
    else if (!shiftKey) onChange?.({ ...box, x: box.x + dx, y: box.y + dy });
    else if (box.width + dx > 0 && box.height + dy > 0)
      onChange?.({ ...box, width: box.width + dx, height: box.height + dy });
  }
  const share = (length: number, whole: number): `${number}%` => `${(100 * length) / whole}%`;
  return (
    <View
      testID="mask"
      accessible
      focusable
      role="img"
      aria-label="Mask. The arrows move it, with Shift they size it, and Delete removes it"
      {...{ onKeyDown }}
      pointerEvents="none"
      className="absolute bg-black"
      style={{
        left: share(box.x, width),
        top: share(box.y, height),
        width: share(box.width, width),
        height: share(box.height, height),
      }}
    />
  );
}

function PaintedPage({ uri, drawing, state }: { uri: string; drawing: Drawing; state: Export }): ReactElement {
  const zoom = useZoom();
  const [dragged, setDragged] = useState<Box | null>(null);
  const { masks, setMasks } = state;
  const boxes = masks?.boxes ?? [];
  const inPixels = ({ x, y }: Point): Point => ({ x: x * drawing.width, y: y * drawing.height });
  const change = (old: Box, box: Box | null): void =>
    setMasks(boxes.flatMap((each) => (each === old ? (box ?? []) : each)));

  function start(from: Point): Drag {
    let box: Box | null = null;
    return {
      move(to) {
        box = overlapOf(boxAround([from, to].map(inPixels)), { x: 0, y: 0, ...drawing });
        setDragged(box);
      },
      end(completed) {
        setDragged(null);
        if (completed && box) setMasks([...boxes, box]);
      },
    };
  }

  function removeAt(at: Point): void {
    const hit = [...boxes].reverse().find((box) => overlapOf(box, { ...inPixels(at), width: 1, height: 1 }));
    if (hit) change(hit, null);
  }

  const masking = masks && { dragging: { slop: TAP_SLOP, start }, onTap: removeAt, doubleTap: false };
  return (
    <ZoomView testID="export-preview" zoom={zoom} aspectRatio={drawing.width / drawing.height} {...masking}>
      <Picture uri={uri} fit="contain" zoomable label="Preview of the export" />
      {boxes.map((box, index) => (
        <Mask key={index} box={box} drawing={drawing} onChange={(next) => change(box, next)} />
      ))}
      {dragged && <Mask box={dragged} drawing={drawing} />}
    </ZoomView>
  );
}

/** Fills its parent with the page as it will leave the app. For teaching, masks are drawn on it. */
export function ExportPreview({ state }: { state: Export }): ReactElement {
  const colors = useColors();
  const { drawing, original } = state.pages[state.index] ?? {};
  const { uri, error } = state.preview;
  if (error) return <EmptyState icon="image-outline" title="Preview unavailable" message={errorMessage(error)} />;
  if (original && !drawing)
    return (
      <EmptyState
        icon="document-text-outline"
        title={formatSubject(original) || 'File'}
        message="It may name the patient inside."
      />
    );
  if (!uri || !drawing)
    return <ActivityIndicator color={colors.secondary} aria-label="Making the preview" className="flex-1" />;
  return <PaintedPage key={state.index} uri={uri} drawing={drawing} state={state} />;
}
