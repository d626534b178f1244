import { AlphaType, Canvas, ColorType, FilterMode, Image, MipmapMode, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import type { PixelViewProps } from './types';

const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export default function SkiaPixels({ picture, box, scale }: PixelViewProps): ReactElement {
  const image = useMemo(() => {
    const { width, height, rgba } = picture;
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
    return Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(rgba.buffer)), width * 4);
  }, [picture]);

  // A canvas has only the pixels of its own size, so under a zoom it is laid out larger and shrunk to fit.
  const detail = Math.max(1, Math.min(scale, picture.width / (box.width * PixelRatio.get())));
  const size = { width: box.width * detail, height: box.height * detail };
  return (
    <View pointerEvents="none" style={[box, { alignItems: 'center', justifyContent: 'center' }]}>
      <Canvas style={{ ...size, transform: [{ scale: 1 / detail }] }}>
        <Image image={image} fit="fill" x={0} y={0} {...size} sampling={SMOOTH} />
      </Canvas>
    </View>
  );
}
