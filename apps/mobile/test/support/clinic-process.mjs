// Jest cannot load the server's ES modules, so the server runs here, in a process of its own.
import { createTestClinic, startTestServer } from '@clinic-photos/server/testing';

const server = await startTestServer({ inMemory: true });
const clinic = await createTestClinic(server);
const { email, password } = await clinic.addAccount('doctor');

process.on('message', async ({ approve, online, media }) => {
  if (approve) await clinic.approvePendingDevices();
  if (online !== undefined) server.failWhen(online ? null : () => 503);
  process.send(media ? (await (await clinic.addDoctor()).api.get('/media')).items : 'done');
});
process.on('disconnect', () => server.stop());
process.send({ url: server.url, doctor: { email, password } });
