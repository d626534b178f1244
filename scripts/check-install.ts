import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { allSteps, main, npm, ROOT, run, StepFailed } from './bootstrap/run.js';
import { NOTICES_FILE } from './build/notices';
import { enrolBridge } from './clinic/bridge-process';
import { setUpClinic } from './clinic/clinic';
import { ServerProcess } from './clinic/server-process';

const SQLITE = 'better-sqlite3-multiple-ciphers';

async function versionOf(folder: string): Promise<string> {
  return (JSON.parse(await readFile(path.join(folder, 'package.json'), 'utf8')) as { version: string }).version;
}

/** Offers the checkout's compiled SQLite as its prebuilt binary. Any other version is fetched or compiled as usual. */
async function offerCompiledSqlite(scratch: string): Promise<NodeJS.ProcessEnv> {
  const compiled = path.join(ROOT, 'node_modules', SQLITE);
  const { versions, platform, arch } = process;
  const name = `${SQLITE}-v${await versionOf(compiled)}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  await run('tar', ['-czf', path.join(scratch, name), '-C', compiled, 'build/Release/better_sqlite3.node']);
  return { [`npm_config_${SQLITE.replaceAll('-', '_')}_local_prebuilds`]: scratch };
}

async function syncAPhoto(server: ServerProcess, cli: string): Promise<void> {
  const page = await (await fetch(server.url)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'the web app is not served');
  assert.match((await fetch(new URL(script, server.url))).headers.get('content-type') ?? '', /javascript/);
  assert.match(await (await fetch(new URL(NOTICES_FILE, server.url))).text(), /^heic-to .*LGPL[^]*^react /m);

  const clinic = await setUpClinic(server, 'Example Clinic', 'correct horse battery');
  const { doctor, therapist } = clinic;
  const patient = await doctor.api.addPatient({ mrn: '1', fullName: 'Sample Patient', dob: '1980-01-01', sex: 'F' });
  const episode = await doctor.api.addEpisode(patient, { title: 'Sample episode', procedureDate: '2025-03-01' });
  const photo = await sharp({ create: { width: 640, height: 480, channels: 3, background: '#c98' } })
    .jpeg()
    .toBuffer();
  await doctor.api.addFile(episode, photo, { phase: 'pre', capturedAt: '2025-03-01T09:00:00Z' });
  const [synced] = await therapist.api.records('media');
  assert.deepEqual(await therapist.api.download(`/media/${synced?.id}/content`), photo);
  assert.equal((await sharp(await therapist.api.download(`/media/${synced?.id}/preview`)).metadata()).width, 640);

  const [state, folder] = [path.join(server.dataFolder, '../bridge'), path.join(server.dataFolder, '../photos')];
  await enrolBridge(clinic, state, ['--folder', folder], cli);
  assert.deepEqual(await readFile(path.join(folder, '1 Sample Patient/Sample episode/2025-03-01 Pre.jpg')), photo);
}

/** Installs as docs/install.md says, in an empty folder, and uses the command that this gives. */
async function checkInstall(folder: string, source: string, settings: NodeJS.ProcessEnv): Promise<void> {
  const startedAt = Date.now();
  await mkdir(folder);
  const [, manifest] =
    /^echo '(.+)' > package\.json$/m.exec(await readFile(path.join(ROOT, 'docs/install.md'), 'utf8')) ?? [];
  assert.ok(manifest, 'docs/install.md writes no package.json');
  await writeFile(path.join(folder, 'package.json'), manifest);
  // `npm run` passes this checkout's settings on in the environment, and a user's install has none of them.
  const own = /^npm_(config_(local_prefix|engine_strict)|package_|lifecycle_)/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !own.test(name)));
  const flags = ['--prefer-offline', '--no-audit', '--no-fund', '--loglevel=error'];
  if (source.startsWith('git+')) flags.push('--allow-git=root');
  await npm(['install', ...flags, source], { cwd: folder, env: { ...env, ...settings } });
  assert.ok(!existsSync(path.join(folder, 'node_modules', 'expo')), 'the package brought the Expo toolchain');
  const cli = path.join(folder, 'node_modules', '.bin', 'clinic-photos');
  const server = await ServerProcess.start([], cli);
  await syncAPhoto(server, cli).finally(() => server.dispose());
  console.log(
    `The ${path.basename(folder)} install synced a photo, after ${Math.round((Date.now() - startedAt) / 1000)} s`,
  );
}

const SOURCES: Record<string, (scratch: string) => Promise<string>> = {
  async packed(scratch) {
    await npm(['pack', '--loglevel=error', '--pack-destination', scratch]);
    return path.join(scratch, `clinic-photos-${await versionOf(ROOT)}.tgz`);
  },
  git: () => Promise.resolve(`git+${pathToFileURL(path.resolve(ROOT)).href}`),
};

await main(async () => {
  const [only] = process.argv.slice(2);
  const sources = Object.entries(SOURCES).filter(([name]) => only === undefined || name === only);
  if (sources.length === 0) throw new StepFailed('Usage: npm run test:install [packed|git]');
  const scratch = await mkdtemp(path.join(os.tmpdir(), 'clinic-photos-install-'));
  try {
    const settings = await offerCompiledSqlite(scratch);
    await allSteps(
      sources.map(async ([name, make]) => checkInstall(path.join(scratch, name), await make(scratch), settings)),
    );
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
});
