import { brightnessTable, type DicomFrame, renderDicomFrame } from '@clinic-photos/domain';
import {
  AlphaType,
  Canvas,
  ColorType,
  createPicture,
  FilterMode,
  MipmapMode,
  Picture,
  Skia,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import type { PixelViewProps } from './types';

// A sample is two bytes, which cannot be blended. So each tap is looked up first, and the brightnesses are averaged.
const WINDOWING = `
uniform shader samples;
uniform shader table;
uniform float2 size;
uniform float2 samplesPerPoint;
uniform float2 spread;
uniform float isGrey;

float brightness(float low, float high) {
  return table.eval(floor(float2(low, high) * 255.0 + 0.5) + 0.5).r;
}

float3 tap(float2 place) {
  float2 at = floor(clamp(place, float2(0.0), size - 1.0));
  if (isGrey == 0.0) {
    float4 colour = samples.eval(at + 0.5);
    return float3(brightness(colour.r, 0.0), brightness(colour.g, 0.0), brightness(colour.b, 0.0));
  }
  float4 pair = samples.eval(float2(floor(at.x / 2.0), at.y) + 0.5);
  float2 bytes = mod(at.x, 2.0) < 0.5 ? pair.rg : pair.ba;
  return float3(brightness(bytes.x, bytes.y));
}

half4 main(float2 point) {
  float3 sum = float3(0.0);
  for (int y = -1; y <= 1; y++) {
    for (int x = -1; x <= 1; x++) sum += tap(point * samplesPerPoint + float2(x, y) * spread / 3.0);
  }
  return half4(sum / 9.0, 1.0);
}`;

const UNCHANGED = { slope: 1, intercept: 0, inverted: false, curve: null, window: { center: 128, width: 256 } };

/** The bytes reach the shader as they are: nothing is blended, and "premultiplied" asks for no conversion. */
function lookUpIn(bytes: ArrayBufferView, width: number, colorType: ColorType): SkShader {
  const rowBytes = colorType === ColorType.Gray_8 ? width : width * 4;
  const alphaType = colorType === ColorType.Gray_8 ? AlphaType.Opaque : AlphaType.Premul;
  const info = { width, height: bytes.byteLength / rowBytes, colorType, alphaType };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(bytes.buffer)), rowBytes);
  if (!image) throw new Error('This image is too large for the device');
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
}

/** Two grey samples fill one pixel of the texture, as Skia offers no format of 16 bits here. */
function samplesOf(frame: DicomFrame): SkShader {
  const { samples, width, height, channels } = frame;
  if (channels === 3) {
    return lookUpIn(renderDicomFrame({ ...frame, ...UNCHANGED }, UNCHANGED.window).rgba, width, ColorType.RGBA_8888);
  }
  const pairs = Math.ceil(width / 2);
  const rows = new Uint16Array(pairs * 2 * height);
  for (let row = 0; row < height; row++) rows.set(samples.subarray(row * width, (row + 1) * width), row * pairs * 2);
  return lookUpIn(rows, pairs, ColorType.RGBA_8888);
}

/** Windows on the graphics chip, since a phone's JavaScript needs half a second for the pixels of one X-ray. */
export default function SkiaPixels({ frame, window: { center, width }, box, scale }: PixelViewProps): ReactElement {
  const effect = useMemo(() => Skia.RuntimeEffect.Make(WINDOWING), []);
  const samples = useMemo(() => samplesOf(frame), [frame]);
  const table = useMemo(
    () => lookUpIn(brightnessTable(frame, { center, width }), 256, ColorType.Gray_8),
    [frame, center, width],
  );

  // A canvas has only the pixels of its own size, so under a zoom it is laid out larger and shrunk to fit.
  const detail = Math.max(1, Math.min(scale, frame.width / (box.width * PixelRatio.get())));
  const [canvasWidth, canvasHeight] = [box.width * detail, box.height * detail];
  const picture = useMemo(() => {
    const perPoint = [frame.width / canvasWidth, frame.height / canvasHeight];
    const spread = perPoint.map((count) => Math.max(1, count / PixelRatio.get()));
    const uniforms = [frame.width, frame.height, ...perPoint, ...spread, Number(frame.channels === 1)];
    const paint = Skia.Paint();
    paint.setShader(effect?.makeShaderWithChildren(uniforms, [samples, table]) ?? null);
    return createPicture((canvas) => canvas.drawRect(Skia.XYWHRect(0, 0, canvasWidth, canvasHeight), paint));
  }, [effect, frame, samples, table, canvasWidth, canvasHeight]);

  return (
    <View pointerEvents="none" style={[box, { alignItems: 'center', justifyContent: 'center' }]}>
      {/* On a wide-gamut canvas, Skia would convert the samples as if they were colours. */}
      <Canvas
        colorSpace="srgb"
        style={{ width: canvasWidth, height: canvasHeight, transform: [{ scale: 1 / detail }] }}
      >
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
