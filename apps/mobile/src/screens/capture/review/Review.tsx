import { shownShape, versionsOf } from '@clinic-photos/domain';
import type { Annotation, Media } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AnnotationOverlay } from '@/components/annotations/AnnotationOverlay';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { useZoom, ZoomView } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import { describeMedia, PHASE_NAMES } from '@/format/media';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import { useShortcuts } from '@/keyboard/shortcuts';
import { cx } from '@/theme';
import { CaptureHeader } from '../controls/CaptureHeader';
import { ShotStrip, slotName } from '../controls/ShotStrip';
import { Guide } from '../guides/Guide';
import type { CaptureLayout } from '../layout';
import type { Slot } from '../plan/shot-set';
import type { Subject } from '../useShots';

const SHARPNESS_ZOOM = 4;
const SWIPE_DISTANCE = 40;
const EMPTY_NOTES = { open: 'Not taken', saving: 'Saving…', failed: 'Not saved', taken: '' } as const;

function Photo({
  photo,
  annotations,
  zoom,
}: {
  photo: Media;
  annotations: readonly Annotation[];
  zoom: Zoom;
}): ReactElement {
  const latest = versionsOf(annotations, photo.id).at(-1);
  const { uri } = useMediaImage(photo, 'content');
  useViewLog({ targetType: 'media', targetId: photo.id, patientId: photo.patientId }, uri !== null);
  return (
    <ZoomView zoom={zoom} aspectRatio={shownShape(photo)}>
      {(box) =>
        !!uri && (
          <>
            <Picture zoomable uri={uri} fit="contain" orientation={photo} label={describeMedia(photo)} />
            {latest?.visibleDefault && <AnnotationOverlay items={latest.items} box={box} orientation={photo} />}
          </>
        )
      }
    </ZoomView>
  );
}

interface ReviewProps {
  chart: Subject['chart'];
  slots: readonly Slot[];
  firstKey: string;
  layout: CaptureLayout;
  /** Back to the camera, to shoot the given slot or to go on as before. */
  onCamera: (slot?: Slot) => void;
  onDone: () => void;
}

/** Covers the camera, which keeps running so that a retake is ready at once. */
export function Review({ chart, slots, firstKey, layout, onCamera, onDone }: ReviewProps): ReactElement {
  const { patient, annotations } = chart;
  const { navigate } = useNavigation();
  const zoom = useZoom();
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      slots.findIndex(({ key }) => key === firstKey),
    ),
  );
  const slot = slots[index];
  const photo = slot?.state === 'taken' ? slot.photo : null;

  function show(wanted: number): void {
    if (!slots[wanted]) return;
    zoom.reset();
    setIndex(wanted);
  }

  useShortcuts({
    ArrowLeft: { label: 'Previous photo', run: () => show(index - 1) },
    ArrowRight: { label: 'Next photo', run: () => show(index + 1) },
    Escape: { label: 'Back to the camera', run: () => onCamera() },
  });
  const swipe = Gesture.Pan()
    .enabled(!zoom.zoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) => show(index - Math.sign(translationX)));

  return (
    <View testID="review" className="absolute inset-0 justify-between gap-2 bg-black pt-2">
      <View className={layout.controls}>
        <CaptureHeader
          chart={chart}
          trailing={<Button label="Done" variant="capture" size="small" onPress={onDone} />}
        />
      </View>
      <View className={layout.preview}>
        <GestureDetector gesture={swipe}>
          <View collapsable={false} style={{ flex: 1 }}>
            {photo ? (
              <Photo photo={photo} annotations={annotations} zoom={zoom} />
            ) : (
              slot?.view && <Guide viewId={slot.view.id} />
            )}
          </View>
        </GestureDetector>
        {photo && patient && (
          <Button
            label="Annotate"
            icon="pencil"
            variant="grey"
            size="small"
            className="absolute bottom-2 left-3"
            onPress={() => navigate('PhotoEditor', { patientId: patient.id, mediaId: photo.id })}
          />
        )}
        {photo && (
          <IconButton
            icon={zoom.zoomed ? 'contract' : 'search'}
            label={zoom.zoomed ? 'Show the whole photo' : 'Check sharpness'}
            variant="glass"
            className="absolute bottom-2 right-3"
            onPress={() => (zoom.zoomed ? zoom.reset() : zoom.zoomBy(SHARPNESS_ZOOM))}
          />
        )}
      </View>
      <View className={cx(layout.controls, 'gap-3', layout.tallStrip && 'flex-1')}>
        <View className="flex-row items-center">
          <IconButton icon="chevron-back" label="Previous" disabled={index === 0} onPress={() => show(index - 1)} />
          <View aria-live="polite" className="flex-1 items-center">
            <Text variant="headline" numberOfLines={1}>
              {slot && `${slotName(slot, slots)} · ${index + 1} of ${slots.length}`}
            </Text>
            <Text variant="footnote" color="secondary" numberOfLines={1}>
              {photo
                ? [PHASE_NAMES[photo.phase], photo.bodySite, photo.retakeOf && 'Retake'].filter(Boolean).join(' · ')
                : slot && EMPTY_NOTES[slot.state]}
            </Text>
          </View>
          <IconButton
            icon="chevron-forward"
            label="Next"
            disabled={index >= slots.length - 1}
            onPress={() => show(index + 1)}
          />
        </View>
        <View className={layout.tallStrip ? 'flex-1' : 'flex-row justify-center'}>
          <ShotStrip
            slots={slots}
            current={slot ?? null}
            tall={layout.tallStrip}
            onChoose={(chosen) => show(slots.indexOf(chosen))}
          />
        </View>
        <View className="flex-row gap-3">
          <Button label="Camera" icon="camera-outline" variant="grey" className="flex-1" onPress={() => onCamera()} />
          <Button
            label={slot?.state === 'open' ? 'Take now' : 'Retake'}
            icon="refresh"
            variant="tinted"
            className="flex-1"
            onPress={() => onCamera(slot)}
          />
        </View>
      </View>
    </View>
  );
}
