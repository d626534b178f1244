import { shownShape } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { describeMedia } from '@/format/media';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';
import type { CameraFrame } from '@/platform/camera';

function turnAdvice(photo: Media, frame: CameraFrame): string | null {
  const shape = shownShape(photo);
  if (!shape || (shape - 1) * (frame.width - frame.height) >= 0) return null;
  return `Turn the camera ${shape > 1 ? 'on its side' : 'upright'} to match`;
}

/** The whole earlier photo, centred on the preview and never stretched. */
export function BeforeOverlay({
  photo,
  frame,
  opacity,
}: {
  photo: Media;
  frame: CameraFrame;
  opacity: number;
}): ReactElement {
  const { uri, loading } = useMediaImage(photo, 'preview');
  useViewLog({ targetType: 'media', targetId: photo.id, patientId: photo.patientId }, uri !== null);
  const note = uri || loading ? turnAdvice(photo, frame) : 'The earlier photo has not reached this device';
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {!!uri && (
        <View
          testID="before-overlay"
          className="absolute inset-0"
          style={{ opacity, transform: [{ scaleX: frame.previewIsMirrored ? -1 : 1 }] }}
        >
          <Picture uri={uri} fit="contain" orientation={photo} label={`Overlay: ${describeMedia(photo)}`} />
        </View>
      )}
      {!!note && (
        <View role="status" className="mx-4 rounded-full bg-black/75 px-3 py-1.5">
          <Text variant="footnote" color="warning" weight="medium" className="text-center">
            {note}
          </Text>
        </View>
      )}
    </View>
  );
}
