import fs from 'node:fs';
import path from 'node:path';
import { EXPORT_SEAL_BYTES, EXPORT_SEAL_MARK } from '@clinic-photos/domain';
import { OfflineError, StorageFullError } from '@clinic-photos/sync';
import type { ServerCall } from '@clinic-photos/sync';
import { shareAsync } from 'expo-sharing';
import { saveExport } from '@/screens/evidence/save-export';
import { pathOf, phone } from '../support/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ZIP = `PK${'x'.repeat(500)}${EXPORT_SEAL_MARK.padEnd(EXPORT_SEAL_BYTES, '0')}`;
const order = { id: '0123abcd-0000-4000-8000-000000000000', patientId: 'patient', annotations: true };
const leftBehind = () => fs.readdirSync(path.join(phone.folder, 'cache', 'outgoing'));

/** Like the engine, it reports whatever breaks the answer as a lost connection. */
function exportFrom(answer: string, afterPiece = () => undefined) {
  async function bytes({ onPiece }: ServerCall) {
    try {
      for (const piece of answer.match(/.{1,100}/g) ?? []) {
        onPiece?.(new TextEncoder().encode(piece));
        afterPiece();
      }
    } catch {
      throw new OfflineError();
    }
    return new Uint8Array();
  }
  return saveExport({ bytes, json: jest.fn() }, order, { onProgress: () => undefined });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
});
afterEach(() => jest.useRealTimers());

test('an export is shared whole, and no file stays behind', async () => {
  let shared;
  jest.mocked(shareAsync).mockImplementation(async (uri) => void (shared = fs.readFileSync(pathOf(uri), 'utf8')));
  expect(await exportFrom(ZIP)).toBe('evidence-0123abcd.zip');
  expect(shared).toBe(ZIP);
  jest.runAllTimers();
  expect(leftBehind()).toEqual([]);
});

test('an export that is cut short, or meets a full disk, is removed and never shared', async () => {
  await expect(exportFrom(ZIP.slice(0, -1))).rejects.toThrow('nothing was saved');
  expect(leftBehind()).toEqual([]);
  await expect(exportFrom(ZIP, () => void (phone.diskIsFull = true))).rejects.toThrow(StorageFullError);
  expect(leftBehind()).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
});
