import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { AuditHeads, headNoteName } from '../src/features/oversight/audit/heads';
import { verifyAuditLogs } from '../src/features/oversight/audit/verify';
import { addChart, addMedia, createWorld, drawPicture } from './fixtures';
import { runCommand } from './run-command';

async function auditedWorld(options?) {
  const world = await createWorld(options);
  const { server } = world;
  onTestFinished(() => server.stop());
  const clinicId = world.doctor.clinic.id;
  const events = () => server.services.db.selectFrom('auditEvents').selectAll().orderBy('position').execute();
  const findings = () => verifyAuditLogs(server.services, () => undefined);
  const problems = async () => (await findings()).problems.map((problem) => problem.replace(/^.*?: /, ''));

  /** As someone who knows the schema would: the clinic's own row is wound back too. */
  async function removeLastEvent() {
    const [previous, last] = (await events()).slice(-2);
    const { db, auditHeads } = server.services;
    await vi.waitUntil(async () => (await auditHeads.read(clinicId))?.position === last.position, { timeout: 30_000 });
    await db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('auditEvents').where('position', '=', last.position).execute();
      await transaction
        .updateTable('clinics')
        .set({ auditPosition: previous.position, auditHash: previous.hash })
        .execute();
    });
    return last.position;
  }
  return { ...world, clinicId, events, findings, problems, removeLastEvent };
}

test('a change to any field of an event, or its removal, is found and named once', async () => {
  const { server, events, problems } = await auditedWorld();
  const { db } = server.services;
  expect(await problems()).toEqual([]);
  const event = (await events())[2];
  const third = db.updateTable('auditEvents').where('position', '=', 3);
  for (const column of Object.keys(event).filter((name) => name !== 'position' && name !== 'clinicId')) {
    await third.set({ [column]: 'changed' }).execute();
    expect(await problems(), column).toEqual(['event 3 was changed']);
    await third.set(event).execute();
  }
  await db.deleteFrom('auditEvents').where('position', 'in', [1, 3, 4]).execute();
  expect(await problems()).toEqual(['event 1 was removed', 'events 3 to 4 were removed']);
});

test('a removed last event is still found after the log has grown again, until a restore is declared', async () => {
  const { server, api, clinicId, findings, problems, removeLastEvent } = await auditedWorld();
  const position = await removeLastEvent();
  expect(await problems()).toEqual([expect.stringMatching(`^event ${position}.* removed`)]);
  await addChart(api);
  await server.restart();
  expect(await problems()).toEqual([expect.stringMatching(`^event ${position}, the last then signed`)]);

  await server.services.auditHeads.declareRestored();
  expect(await findings()).toMatchObject({ problems: [], remarks: [expect.stringContaining('a restore')] });

  await server.services.blobs.putNote(headNoteName(clinicId), Buffer.from('{"position":0}'));
  await new AuditHeads(server.services, Date.now).signAll();
  expect(await problems()).toEqual([expect.stringContaining('signed head was found missing or damaged')]);
});

test('processes that sign while events arrive raise no false alarm', async () => {
  const { server, api, problems } = await auditedWorld();
  const others = [1, 2].map(() => new AuditHeads(server.services, Date.now));
  for (let round = 0; round < 10; round++) {
    const [found] = await Promise.all([problems(), addChart(api), ...others.map((heads) => heads.signAll())]);
    expect(found).toEqual([]);
  }
});

test('a restored log verifies, and a backup does not hide a cut', async () => {
  const { server, api, problems, removeLastEvent } = await auditedWorld({ embedded: true });
  await addChart(api);
  const sound = await server.backUp();
  await addChart(api);
  const position = await removeLastEvent();
  await server.backUp();
  await server.restore();
  expect(await problems()).toEqual([expect.stringMatching(`^event ${position}, `)]);
  await server.restore(sound);
  expect(await problems()).toEqual([]);
});

test('the command passes sound storage, and names a changed original, preview and event', async () => {
  const { server, api } = await auditedWorld();
  const { db, blobs } = server.services;
  const chart = await addChart(api);
  const [original, previewed] = [
    await addMedia(api, chart),
    await addMedia(api, chart, await drawPicture(40, 30).toBuffer()),
  ];
  await api.get(`/media/${previewed.id}/preview`);
  const verify = () => runCommand(server.storage, 'verify').ended;
  expect(await verify()).toEqual({ status: 0, output: expect.stringContaining('intact. Stored files: 2.') });

  const part = await db.selectFrom('fileParts').selectAll().where('mediaId', '=', original.id).execute();
  for (const { objectKey } of [...part, ...(await db.selectFrom('previews').selectAll().execute())]) {
    const bytes = await buffer(blobs.read(objectKey, { start: 0, end: (await blobs.sizeOf(objectKey))! }));
    bytes[3] ^= 1;
    await blobs.remove(objectKey);
    await blobs.put(objectKey, [bytes], bytes.length);
  }
  await db.updateTable('auditEvents').set({ userId: null }).where('position', '=', 2).execute();
  const { status, output } = await verify();
  expect(status).toBe(1);
  for (const finding of [`File ${original.id}`, `preview of file ${previewed.id}`, 'event 2 was changed', 'found: 3.'])
    expect(output).toContain(finding);
});
