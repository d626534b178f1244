import { drawSignature, SIGNATURE_SHAPE } from '@clinic-photos/domain';
import type { Signature } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SketchView } from '@/platform/sketch';

type Spot = [number, number];

const share = (at: number, length: number): number => Math.round(Math.min(1, Math.max(0, at / length)) * 1000) / 1000;

interface SignatureViewProps {
  signature: Signature;
  /** With it, a finger or a pen signs. */
  onStroke?: (stroke: Spot[]) => void;
}

/** Ink on white paper, in dark mode too. */
export function SignatureView({ signature, onStroke }: SignatureViewProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const [stroke, setStroke] = useState<Spot[]>([]);
  const [pen] = useState({ spots: [] as Spot[] });

  function follow({ x, y }: { x: number; y: number }): void {
    if (!size) return;
    pen.spots.push([share(x, size.width), share(y, size.height)]);
    setStroke([...pen.spots]);
  }
  function lift(): void {
    if (pen.spots.length > 0) onStroke?.(pen.spots.splice(0));
    setStroke([]);
  }
  // Not one chain, whose callbacks the compiler would turn into worklets.
  const pan = Gesture.Pan().withTestId('signing').runOnJS(true).maxPointers(1).minDistance(0);

  const paper = (
    <View
      testID="signature"
      accessible
      role="img"
      aria-label={signature.length > 0 ? 'Signature' : 'Signing area, empty'}
      collapsable={false}
      onLayout={onLayout}
      className="w-full overflow-hidden rounded-card border border-outline bg-white"
      style={{ aspectRatio: SIGNATURE_SHAPE }}
    >
      {onStroke && <View className="absolute inset-x-5 bottom-[22%] h-px bg-black/30" />}
      {size && (
        <SketchView
          sketch={drawSignature(stroke.length > 0 ? [...signature, stroke] : signature, size.width)}
          magnification={1}
        />
      )}
    </View>
  );
  return onStroke ? (
    <GestureDetector gesture={pan.onBegin(follow).onUpdate(follow).onFinalize(lift)}>{paper}</GestureDetector>
  ) : (
    paper
  );
}
