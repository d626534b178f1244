import { encodePhoto, type EncodingJob } from './canvas-encoder';
import type { PreparedPhoto } from '../photo/types';

export type EncodingReply = { photo: PreparedPhoto } | { problem: string; cause: unknown };

self.addEventListener('message', ({ data, ports: [replyPort] }: MessageEvent<EncodingJob>) => {
  const reply = (message: EncodingReply): void => replyPort?.postMessage(message);
  encodePhoto(data).then(
    (photo) => reply({ photo }),
    (error: Error) => reply({ problem: error.message, cause: error.cause }),
  );
});
self.postMessage('ready');
