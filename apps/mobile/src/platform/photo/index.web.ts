import { CHECKED_LONG_EDGE, PHOTO_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@clinic-photos/domain';
import { encodePhoto, type EncodingJob } from '../web/canvas-encoder';
import type { EncodingReply } from '../web/encoder-worker';
import type { PreparedPhoto, PreparePhoto, ShotOf, SweepPlainFiles } from './types';

export type { PreparedPhoto } from './types';
export type RawShot = ShotOf<ImageBitmap | VideoFrame>;

/** In a burst the shutter waits for an encoder, so there are two. */
export const PHOTOS_AT_ONCE = 2;

const readyWorkers: Worker[] = [];
let turn = 0;

// Started with the page, since the network may be gone by the first shot.
for (let count = 0; count < PHOTOS_AT_ONCE; count++) {
  const worker = new Worker(new URL('../web/encoder-worker', window.location.href));
  worker.addEventListener('message', () => readyWorkers.push(worker), { once: true });
}

function encodeInWorker(worker: Worker, job: EncodingJob): Promise<PreparedPhoto> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }: MessageEvent<EncodingReply>): void => {
      port1.close();
      if ('photo' in data) resolve(data.photo);
      else reject(new Error(data.problem, { cause: data.cause }));
    };
    worker.postMessage(job, job.source instanceof Blob ? [port2] : [port2, job.source]);
  });
}

export const preparePhoto: PreparePhoto<ImageBitmap | VideoFrame> = async (shot, photoEdge = PHOTO_LONG_EDGE) => {
  const source = 'frame' in shot ? shot.frame : shot.picked.file;
  if (!source) throw new Error('The chosen file could not be read');
  const job = { source, photoEdge, sampleEdge: CHECKED_LONG_EDGE, thumbnailEdge: THUMBNAIL_LONG_EDGE };
  const worker = readyWorkers[turn++ % readyWorkers.length];
  // A shot never waits for a script that may not arrive.
  return worker ? encodeInWorker(worker, job) : encodePhoto(job);
};

/** In a browser no picture is ever written to a plain file. */
export const sweepPlainFiles: SweepPlainFiles = () => {};
