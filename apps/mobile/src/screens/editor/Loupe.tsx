import { toShown } from '@clinic-photos/domain';
import type { Media, PixelSize, Point } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Steady, useMagnification } from '@/components/zoom';
import { useMediaImage } from '@/hooks/useMediaImage';

const SIZE = 100;
const RIM = 2;
const ABOVE_FINGER = 110;
const POWER = 2;

interface LoupeProps {
  media: Media;
  /** In the original's fractions. */
  spot: Point;
  box: PixelSize;
}

/** The skin under a dragged mark, enlarged where the finger does not hide it. */
export function Loupe({ media, spot, box }: LoupeProps): ReactElement {
  const { uri } = useMediaImage(media, 'preview');
  const magnification = useMagnification();
  const at = toShown(spot, media);
  const [width, height] = [box.width * magnification * POWER, box.height * magnification * POWER];
  const middle = SIZE / 2 - RIM;
  const hasRoomAbove = at.y * box.height * magnification > ABOVE_FINGER + SIZE / 2;
  const aside = { translateX: at.x < 0.5 ? ABOVE_FINGER : -ABOVE_FINGER };
  return (
    <Steady at={at} size={SIZE} testID="loupe">
      <View
        className="flex-1 items-center justify-center overflow-hidden rounded-full border-white bg-black"
        style={{ borderWidth: RIM, transform: [hasRoomAbove ? { translateY: -ABOVE_FINGER } : aside] }}
      >
        <View className="absolute" style={{ width, height, left: middle - at.x * width, top: middle - at.y * height }}>
          {uri && <Picture uri={uri} fit="contain" orientation={media} />}
        </View>
        <View className="h-3 w-3 rounded-full border-2 border-white" />
      </View>
    </Steady>
  );
}
