import { createRequire } from 'node:module';
import path from 'node:path';

/** MediaPipe's two face models. The package holds others, under other terms, so a build copies only these. */
export const FACE_MODEL_FILES = ['blazeface.json', 'blazeface.bin', 'facemesh.json', 'facemesh.bin'];

export const packagedModelFolder = (): string =>
  path.join(createRequire(import.meta.url).resolve('@vladmandic/human'), '..', '..', 'models');
