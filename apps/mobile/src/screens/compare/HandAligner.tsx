import { wholePane } from '@clinic-photos/domain';
import type { Fit, Point } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { AIM_HINT, Crosshair, isOnPicture, Steady, useAim, useZoom } from '@/components/zoom';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useShortcuts } from '@/keyboard/shortcuts';
import { haptic } from '@/platform/haptics';
import type { Role } from './captions';
import { ComparedPhoto } from './ComparedPhoto';
import type { ShownPhoto } from './ComparedPhoto';
import { alignByLandmarks, withLandmark } from './geometry';
import type { Landmarks } from './geometry';
import { TwoPanes } from './stages';

const RING = 28;
const NONE: Landmarks = { before: [], after: [] };

/** A ring that keeps its size at any zoom, and leaves the spot itself in view. */
function Landmark({ at, number }: { at: Point; number: number }): ReactElement {
  return (
    <Steady at={at} size={RING} testID="landmark">
      <View className="flex-1 items-center justify-center rounded-full border-2 border-on-fill bg-accent-fill/30">
        <View className="h-1 w-1 rounded-full bg-on-fill" />
      </View>
      <View className="absolute -right-3 -top-3 h-5 w-5 items-center justify-center rounded-full bg-accent-fill">
        <Text variant="caption" weight="bold" color="on-fill" allowFontScaling={false}>
          {number}
        </Text>
      </View>
    </Steady>
  );
}

function nextStep({ before, after }: Landmarks): string {
  if (before.length > after.length) return `Tap spot ${after.length + 1} on the after photo`;
  if (before.length < after.length) return `Tap spot ${before.length + 1} on the before photo`;
  if (before.length === 0) return 'Tap a spot on the before photo';
  return before.length === 1 ? 'Tap a second spot, far from the first' : 'Tap near a spot to move it';
}

interface HandAlignerProps {
  photos: Record<Role, ShownPhoto>;
  onAlign: (fit: Fit) => void;
  /** Offered where an alignment by hand is in place. */
  onAutomatic: (() => void) | null;
  onCancel: () => void;
}

export function HandAligner({ photos, onAlign, onAutomatic, onCancel }: HandAlignerProps): ReactElement {
  const [room, onLayout] = useLayoutSize();
  const [history, setHistory] = useState<readonly Landmarks[]>([]);
  // The photos do not match yet, so each zooms by itself.
  const zooms = { before: useZoom(), after: useZoom() };
  const panes = { before: wholePane(photos.before.media), after: wholePane(photos.after.media) };
  const landmarks = history.at(-1) ?? NONE;
  const { fit, problem } = alignByLandmarks(landmarks, { before: photos.before.media, after: photos.after.media });
  const undo = (): void => setHistory(history.slice(0, -1));

  function place(role: Role, at: Point): void {
    if (!isOnPicture(at)) return;
    haptic('light');
    setHistory((steps) => {
      const last = steps.at(-1) ?? NONE;
      return [...steps, { ...last, [role]: withLandmark(last[role], at) }];
    });
  }

  // The crosshair goes to the other photo after each landmark, and starts there from the same spot.
  const [aimedRole, setAimedRole] = useState<Role>('before');
  const changePhoto = (): void => setAimedRole(aimedRole === 'before' ? 'after' : 'before');
  const aim = useAim(zooms[aimedRole], (at) => {
    place(aimedRole, at);
    changePhoto();
  });
  useShortcuts({
    ...aim.shortcuts,
    s: { label: 'Crosshair to the other photo', run: changePhoto },
    a: !!fit && { label: 'Align', run: () => onAlign(fit) },
    z: { label: 'Undo', run: undo },
    Escape: { label: 'Cancel', run: onCancel },
  });

  return (
    <View className="flex-1 gap-2 py-2">
      <View aria-live="polite" className="min-h-16 justify-center px-4">
        <Text variant="headline" color={problem ? 'warning' : 'label'} className="text-center">
          {problem ?? nextStep(landmarks)}
        </Text>
        <Text variant="footnote" color="secondary" className="text-center">
          {aim.at
            ? `${AIM_HINT} S changes the photo.`
            : 'Choose ones that the treatment does not move, such as the corners of the eyes. Zoom in to be exact.'}
        </Text>
      </View>
      <View testID="landmark-room" className="flex-1" onLayout={onLayout}>
        {room && (
          <TwoPanes room={room} photos={photos} panes={panes} zooms={zooms} doubleTap={false} onTap={place}>
            {(role, box) => (
              <>
                <ComparedPhoto photo={{ ...photos[role], items: undefined }} pane={panes[role]} box={box} />
                {landmarks[role].map((at, index) => (
                  <Landmark key={index} at={at} number={index + 1} />
                ))}
                {aim.at && role === aimedRole && <Crosshair at={aim.at} />}
              </>
            )}
          </TwoPanes>
        )}
      </View>
      <View className="w-full max-w-form flex-row gap-2 self-center px-4">
        <Button label="Cancel" variant="grey" size="small" className="grow" onPress={onCancel} />
        {onAutomatic && history.length === 0 ? (
          <Button label="Automatic" variant="grey" size="small" className="grow" onPress={onAutomatic} />
        ) : (
          <Button label="Undo" variant="grey" size="small" className="grow" disabled={!history.length} onPress={undo} />
        )}
        <Button label="Align" size="small" className="grow" disabled={!fit} onPress={() => fit && onAlign(fit)} />
      </View>
    </View>
  );
}
