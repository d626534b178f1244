import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { Sharp } from 'sharp';
import { pathOf, phone, uriOf } from '../phone';
import { writeFile } from './file-system';

interface Pixels {
  data: Buffer;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

// Loaded on first use: most tests show no picture.
const sharp = (...input: unknown[]): Sharp => require('sharp')(...input);
const edit = ({ data, info: { width, height, channels } }: Pixels) => sharp(data, { raw: { width, height, channels } });
const pixelsOf = (image: Sharp) => image.raw().toBuffer({ resolveWithObject: true });

/** Both systems decode BMP, which sharp does not. */
async function decode(file: string): Promise<Pixels> {
  const bytes = fs.readFileSync(file);
  if (bytes.toString('latin1', 0, 2) !== 'BM') return pixelsOf(sharp(bytes).rotate());
  const { data, width, height } = require('bmp-ts').decode(bytes, { toRGBA: true });
  return pixelsOf(edit({ data, info: { width, height, channels: 4 } }).removeAlpha());
}

class Bitmap {
  width: number;
  height: number;

  constructor(private readonly held: Pixels) {
    ({ width: this.width, height: this.height } = held.info);
    phone.bitmaps.add(this);
  }

  get pixels() {
    if (!phone.bitmaps.has(this)) throw new Error('Cannot use shared object that was already released');
    return this.held;
  }

  async saveAsync({ compress }: { compress: number }) {
    const file = path.join(phone.folder, 'cache', 'ImageManipulator', `${randomUUID()}.jpg`);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    const jpeg = edit(this.pixels).jpeg({ quality: Math.round(compress * 100) });
    writeFile(file, await jpeg.toBuffer());
    return { uri: uriOf(file), width: this.width, height: this.height };
  }

  release() {
    phone.bitmaps.delete(this);
  }
}

class Context {
  private readonly sizes: { width: number; height: number }[] = [];

  constructor(private readonly source: Bitmap | string) {}

  resize(size: { width: number; height: number }) {
    this.sizes.push(size);
    return this;
  }

  async renderAsync() {
    const { source } = this;
    let pixels = typeof source === 'string' ? await decode(pathOf(source)) : source.pixels;
    for (const size of this.sizes) pixels = await pixelsOf(edit(pixels).resize({ ...size, fit: 'fill' }));
    return new Bitmap(pixels);
  }

  release() {}
}

export const manipulatorModule = {
  Context,
  Image: Bitmap,
  manipulate: (source: Bitmap | string) => new Context(source),
};

async function permission() {
  const granted = phone.cameraIsAllowed;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: false, expires: 'never' };
}

export const cameraModule = {
  Picture: Bitmap,
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
};

interface CameraViewProps {
  ref: Ref<unknown>;
  facing: string;
  mirror?: boolean;
  onCameraReady(): void;
}

/** Found in a test by the id `native-camera`, on which `barcodeScanned` can be fired. */
export function CameraNativeView({ ref, ...props }: CameraViewProps) {
  useImperativeHandle(ref, () => {
    async function takePicture({ pictureRef = false }) {
      await phone.exposure;
      if (!pictureRef || !phone.scene) throw new Error('Image could not be captured');
      const upright = sharp(phone.scene).rotate();
      return new Bitmap(await pixelsOf(upright.flop(props.facing === 'front' && !!props.mirror)));
    }
    return { takePicture, takePictureRef: takePicture };
  });
  const reportReady = useEffectEvent(props.onCameraReady);
  useEffect(() => reportReady(), []);
  return <View testID="native-camera" {...props} />;
}
