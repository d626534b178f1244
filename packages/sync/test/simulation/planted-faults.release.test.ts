import { RECORD_TYPES } from '@clinic-photos/domain';
import { expect, test, vi } from 'vitest';
import { simulate } from './history';
import { Writer } from '../../../../apps/server/src/storage/writes/writer';

/** An alignment is only the server's cache, and is worked out again. */
const RECOVERED_TYPES = RECORD_TYPES.filter((type) => type !== 'alignment');
const SEARCH = { histories: 150, seed: 3 };
const PATIENT = { timeout: 900_000 };

function rewriting(pattern, rewrite) {
  return (request) => {
    const isPlain = request.payload && !request.headers['sealed-as'] && !request.headers['author-proof'];
    if (!isPlain || !pattern.test(`${request.method} ${request.url}`)) return request;
    return { ...request, payload: Buffer.from(JSON.stringify(rewrite(JSON.parse(request.payload)))) };
  };
}

/** The history that breaks with the fault must hold without it. */
async function expectCaught(invariant, { tamper, ...settings }, mend = () => {}) {
  const failure = await simulate({ ...SEARCH, ...settings, tamper }).catch((error) => error);
  mend();
  expect(failure?.message).toMatch(invariant);
  await simulate({ ...SEARCH, ...settings, histories: 1, path: /SIMULATION_PATH=(\d+)/.exec(failure.message)[1] });
}

test('the simulation catches an answer before the commit', PATIENT, async () => {
  const { runGroup } = Writer.prototype;
  const hasty = vi.spyOn(Writer.prototype, 'runGroup').mockImplementation(async function (...group) {
    for (const report of await runGroup.apply(this, group)) report();
    return [];
  });
  await expectCaught('what the server acknowledged was committed', {}, () => hasty.mockRestore());
});

test('the simulation catches edits that overwrite what their author had not seen', PATIENT, async () => {
  await expectCaught('no saved value vanishes', { tamper: rewriting(/^PATCH /, ({ seen: _, ...edit }) => edit) });
});

test('the simulation catches marks that replace those their author had not seen', PATIENT, async () => {
  const tamper = rewriting(/^POST \/annotations$/, ({ baseVersion: _, baseItems: __, ...save }) => save);
  await expectCaught('no saved value vanishes', { tamper });
});

test.for(RECOVERED_TYPES)(
  'the simulation catches recovery that is switched off for each %s',
  PATIENT,
  async (skipped) => {
    const tamper = rewriting(/^POST \/sync\/recover$/, ({ changes, ...rest }) => ({
      ...rest,
      changes: changes.filter(({ type }) => type !== skipped),
    }));
    await expectCaught(/made or pulled is there|vanishes|holds|is stored/, { restoreOneIn: 1, tamper });
  },
);
