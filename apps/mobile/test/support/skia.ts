import fs from 'node:fs';
import { TextDecoder } from 'node:util';
import { createElement } from 'react';
import { View } from 'react-native';

const LIBRARY = '@shopify/react-native-skia/lib/commonjs/skia';
const standIn = (testID: string) =>
  function StandIn(props: object) {
    return createElement(View, { testID, ...props });
  };

/** For `jest.mock`. Skia itself runs, on its WebAssembly build, once `startSkia` is done. Only its views are missing. */
export const skiaModule = {
  __esModule: true,
  ...require(`${LIBRARY}/types`),
  Canvas: View,
  Picture: standIn('skia-picture'),
  createPicture(draw: (canvas: unknown) => void) {
    const recorder = skiaModule.Skia.PictureRecorder();
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  },
};

export async function startSkia() {
  const script = require.resolve('canvaskit-wasm/bin/full/canvaskit');
  // CanvasKit asks for a decoder that a phone lacks, and looks for its file as a browser would.
  const phoneDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  const canvasKit = await require(script)({ wasmBinary: fs.readFileSync(script.replace(/js$/, 'wasm')) });
  Object.assign(globalThis, { TextDecoder: phoneDecoder });
  const Skia = require(`${LIBRARY}/web`).JsiSkApi(canvasKit);

  // One font stands in for the system's.
  const font = fs.readFileSync(require.resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'));
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(font))), 'sans-serif');
  const builders = Skia.ParagraphBuilder;
  skiaModule.Skia = { ...Skia, ParagraphBuilder: { Make: () => builders.Make({}, fonts) } };
}
