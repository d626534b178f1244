import { RECORD_TYPES } from '@clinic-photos/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { simulate } from './history';
import { Writer } from '../../../../apps/server/src/storage/writes/writer';

const SEARCH = { histories: 150, seed: 3 };
const PATIENT = { timeout: 900_000 };

function rewriting(pattern, rewrite) {
  return (request) => {
    const isPlain = request.payload && !request.headers['sealed-as'] && !request.headers['author-proof'];
    if (!isPlain || !pattern.test(`${request.method} ${request.url}`)) return request;
    return { ...request, payload: Buffer.from(JSON.stringify(rewrite(JSON.parse(request.payload)))) };
  };
}

test('the simulation catches an answer before the commit', PATIENT, async () => {
  const { runGroup } = Writer.prototype;
  const hasty = vi.spyOn(Writer.prototype, 'runGroup').mockImplementation(async function (...group) {
    for (const report of await runGroup.apply(this, group)) report();
    return [];
  });
  onTestFinished(() => hasty.mockRestore());
  await expect(simulate(SEARCH)).rejects.toThrow('what the server acknowledged was committed');
});

test('the simulation catches edits that overwrite what their author had not seen', PATIENT, async () => {
  const tamper = rewriting(/^PATCH /, ({ seen: _, ...edit }) => edit);
  await expect(simulate({ ...SEARCH, tamper })).rejects.toThrow('no saved value vanishes');
});

test('the simulation catches marks that replace those their author had not seen', PATIENT, async () => {
  const tamper = rewriting(/^POST \/annotations$/, ({ baseVersion: _, baseItems: __, ...save }) => save);
  await expect(simulate({ ...SEARCH, tamper })).rejects.toThrow('no saved value vanishes');
});

test.for(RECORD_TYPES)('the simulation catches recovery that is switched off for each %s', PATIENT, async (skipped) => {
  const tamper = rewriting(/^POST \/sync\/recover$/, ({ changes, ...rest }) => ({
    ...rest,
    changes: changes.filter(({ type }) => type !== skipped),
  }));
  await expect(simulate({ ...SEARCH, restoreOneIn: 1, tamper })).rejects.toThrow(
    /made or pulled is there|vanishes|holds/,
  );
});
