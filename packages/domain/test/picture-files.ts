import sharp from 'sharp';

export function flatPicture([r, g, b] = [175, 81, 73]) {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: { r: r!, g: g!, b: b! } } });
}

/** `written` is as EXIF has it, such as `2026:03:05 09:15:00`. */
export const takenAt = (written: string, colour?: number[]) =>
  flatPicture(colour)
    .withExif({ IFD2: { DateTimeOriginal: written } })
    .jpeg()
    .toBuffer();

/** As a camera writes Adobe RGB, with no profile. Its colour is sRGB (201, 80, 71). */
export const adobeRgbJpeg = () =>
  flatPicture()
    .withExif({ IFD2: { DateTimeOriginal: '2024:05:05 11:00:00' }, IFD4: { InteroperabilityIndex: 'R03' } })
    .jpeg({ quality: 100 })
    .toBuffer();
