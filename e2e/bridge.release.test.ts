import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { filesIn, newPhoto, photosIn } from '../apps/bridge/test/files';
import { launchOrthanc, ORTHANC_AS_PACS } from '../bench/orthanc/orthanc';
import { seededRandom } from '../demo/drawings/svg';
import { BridgeProcess, enrolBridge } from '../scripts/clinic/bridge-process';
import { expect, generatedPhoto, seedChart, test } from './support';
import { inOwnNetwork } from './support/own-network';

const KILLS = Number(process.env.BRIDGE_KILLS ?? 100);
const reason = 'A mistake';

function folderBeside({ dataFolder }: { dataFolder: string }, name: string) {
  mkdirSync(path.join(dataFolder, '..', name));
  return path.join(dataFolder, '..', name);
}

async function startStorescp(folder: string, port: number, ...flags: string[]) {
  const child = spawn('storescp', ['--output-directory', folder, ...flags, String(port)], { stdio: 'ignore' });
  onTestFinished(() => void child.kill('SIGKILL'));
  await vi.waitUntil(() => execFileSync('ss', ['-ltn'], { encoding: 'utf8' }).includes(`:${port} `), 30_000);
  return `STORESCP@127.0.0.1:${port}`;
}

function errorsIn(folder: string) {
  return readdirSync(folder)
    .flatMap((name) => spawnSync('dciodvfy', [path.join(folder, name)], { encoding: 'utf8' }).stderr.split('\n'))
    .filter((line) => line.startsWith('Error'));
}

inOwnNetwork(import.meta.filename, () => {
  test('storescp gets valid objects, with or without JPEG, and over TLS only if it is trusted', async ({
    server,
    clinic,
  }) => {
    const { photos } = await seedChart(clinic, { photos: [{ side: 'left', bodySite: 'Wange ä' }, {}] });
    const keys = folderBeside(server, 'keys');
    const [pacs, own] = ['pacs', 'bridge'].map((name) => {
      const [key, cert] = [path.join(keys, `${name}.key`), path.join(keys, `${name}.crt`)];
      const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`;
      execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], { stdio: 'ignore' });
      return { key, cert };
    });
    const [plain, secure] = [folderBeside(server, 'plain'), folderBeside(server, 'secure')];
    await enrolBridge(clinic, folderBeside(server, 'one'), ['--pacs', await startStorescp(plain, 11112)]);
    const address = await startStorescp(secure, 11113, '+xa', '+tls', pacs!.key, pacs!.cert, '+cf', own!.cert);
    const trust = ['--pacs-ca', pacs!.cert];
    const outputs = ['--pacs', address, '--pacs-cert', own!.cert, '--pacs-key', own!.key, ...trust];
    const flags = await enrolBridge(clinic, folderBeside(server, 'two'), outputs);

    await clinic.doctor.api.post(`/media/${photos[0]!.id}/delete`, { reason });
    const distrustful = new BridgeProcess(flags.slice(0, -trust.length));
    await distrustful.printed(/SELF_SIGNED_CERT/).finally(() => distrustful.stop());
    await new BridgeProcess([...flags, '--once']).succeeded();
    expect([readdirSync(plain).length, readdirSync(secure).length]).toEqual([2, 3]);
    expect([...errorsIn(plain), ...errorsIn(secure)]).toEqual([]);
  });

  test(
    `${KILLS} kills leave nothing missing, doubled or misfiled`,
    { timeout: 1_500_000 },
    async ({ server, clinic }) => {
      const { api } = clinic.doctor;
      const orthanc = await launchOrthanc(folderBeside(server, 'orthanc'), false);
      onTestFinished(() => orthanc.stop());
      const folder = folderBeside(server, 'photos');
      const outputs = ['--folder', folder, '--pacs', `${ORTHANC_AS_PACS.title}@127.0.0.1:${ORTHANC_AS_PACS.port}`];
      const flags = await enrolBridge(clinic, folderBeside(server, 'state'), outputs);
      const charts = await Promise.all(['K-1', 'K-2', 'K-3'].map((mrn) => seedChart(clinic, { mrn })));
      const random = seededRandom(18);
      const anyOf = <Item>(items: Item[]) => items[Math.floor(random() * items.length)]!;
      const live = new Map<string, { hash: string; mrn: string; site: string }>();
      const hashes = new Set<string>();
      const large = await generatedPhoto(0);
      let interrupted = 0;

      for (let kill = 0; kill < KILLS; kill++) {
        const bridge = new BridgeProcess(flags);
        for (let count = 0; count < 3; count++) {
          const { patient, episode } = anyOf(charts);
          const bytes = count === 0 ? Buffer.concat([large, Buffer.from(randomUUID())]) : await newPhoto();
          // Two of the three get one name.
          const bodySite = `Site ${kill}-${Math.min(count, 1)}`;
          const { id, sha256: hash } = await api.addFile(episode, bytes, { bodySite });
          live.set(id, { hash, mrn: patient.mrn, site: bodySite });
          hashes.add(hash);
        }
        const [id, photo] = anyOf([...live].slice(-12));
        const { patient, episode } = anyOf(charts);
        if (kill % 4 === 0) {
          await api.post(`/media/${id}/delete`, { reason });
          live.delete(id);
        } else {
          await api.post('/media/refile', { mediaIds: [id], patientId: patient.id, episodeId: episode.id, reason });
          photo.mrn = patient.mrn;
        }
        if (kill % 10 === 5)
          await api.send('PATCH', `/episodes/${episode.id}`, JSON.stringify({ title: `Title ${kill}` }));
        await bridge.printed(/Connected/);
        await sleep(random() ** 2 * 1200);
        await bridge.stop('SIGKILL');
        const found = Object.values(photosIn(folder));
        expect(found.filter((hash) => !hashes.has(hash))).toEqual([]);
        if (found.length !== live.size) interrupted++;
      }
      await new BridgeProcess([...flags, '--once']).succeeded();

      const inFolder = Object.entries(photosIn(folder)).map(([file, hash]) => `${file.split(' ')[0]} ${hash}`);
      expect(inFolder.sort()).toEqual([...live.values()].map(({ mrn, hash }) => `${mrn} ${hash}`).sort());
      expect(Object.keys(filesIn(folder))).toHaveLength(live.size + charts.length);
      expect(readdirSync(path.join(folder, '.clinic-photos'))).toEqual(['id']);

      const { items } = await clinic.admin.api.get<{ items: { uid: string }[] }>('/stray-copies?limit=500');
      const listed = new Set(items.map(({ uid }) => uid));
      const ids = await orthanc.client.json<string[]>('GET', '/instances');
      const tags = await Promise.all(
        ids.map((id) => orthanc.client.json<Record<string, string>>('GET', `/instances/${id}/simplified-tags`)),
      );
      const shown = tags.filter(({ Modality, SOPInstanceUID }) => Modality === 'XC' && !listed.has(SOPInstanceUID!));
      expect(
        shown.map(({ PatientID, SeriesDescription }) => `${PatientID} ${/Site.*/.exec(SeriesDescription!)}`).sort(),
      ).toEqual([...live.values()].map(({ mrn, site }) => `${mrn} ${site}`).sort());
      expect(tags.filter(({ Modality }) => Modality === 'KO')).toHaveLength(listed.size);
      expect(interrupted).toBeGreaterThan(KILLS / 10);
      console.info(
        `${live.size} photos and ${listed.size} recalls are right; ${interrupted} kills cut the folder short`,
      );
    },
  );
});
