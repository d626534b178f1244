import { type DicomFrame, frameFactsSchema } from './display';
import { viewOf } from './elements';
import { DicomError } from './source';

const VERSION = 1;
const FACTS_AT = 8;

/**
 * How a frame travels and is kept on a device, all little-endian: the version and the length of the facts in 32 bits
 * each, the facts as JSON, then the samples.
 */
export function encodeDicomFrame({ samples, ...facts }: DicomFrame): Uint8Array<ArrayBuffer> {
  const json = new TextEncoder().encode(JSON.stringify(facts));
  const bytes = new Uint8Array(FACTS_AT + json.length + samples.byteLength);
  viewOf(bytes).setUint32(0, VERSION, true);
  viewOf(bytes).setUint32(4, json.length, true);
  bytes.set(json, FACTS_AT);
  bytes.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), FACTS_AT + json.length);
  return bytes;
}

export function decodeDicomFrame(bytes: Uint8Array): DicomFrame {
  if (viewOf(bytes).getUint32(0, true) !== VERSION) throw new DicomError('Update the app to see this image.');
  const samplesAt = FACTS_AT + viewOf(bytes).getUint32(4, true);
  const facts = frameFactsSchema.parse(JSON.parse(new TextDecoder().decode(bytes.subarray(FACTS_AT, samplesAt))));
  const samples = new Uint8Array(bytes.subarray(samplesAt));
  return { ...facts, samples: facts.channels === 3 ? samples : new Uint16Array(samples.buffer) };
}
