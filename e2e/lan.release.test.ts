import { execFile, execFileSync, spawn } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { chromium, devices } from 'playwright-core';
import { onTestFinished, test } from 'vitest';
import { findBrowser } from '../scripts/bootstrap/browser.js';
import { ROOT } from '../scripts/bootstrap/run.js';
import { setUpClinic } from '../scripts/clinic/clinic';
import { ServerProcess } from '../scripts/clinic/server-process';
import { capture, finishCapture, openCapture } from './screens/capture';
import { button, heading } from './screens/controls';
import { storedTiles } from './screens/patient-detail';
import { createPatient } from './screens/patient-form';
import { pendingCode, signIn } from './screens/session';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PASSWORD,
  PATIENT,
  screenshot,
  seedChart,
  sha256,
} from './support';
import { inOwnNetwork } from './support/own-network';

const SERVER = '192.168.77.2';
const MOVED = '192.168.77.9';
const words = (line) => line.split(' ');
const ip = (line) => execFileSync('ip', words(line));
const run = async (command, ...args) => (await promisify(execFile)(command, args, { cwd: ROOT })).stdout;

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'clinic-lan-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

async function startServer(flags) {
  const server = await ServerProcess.start(flags);
  onTestFinished(() => server.dispose());
  return server;
}

/** A second namespace, joined to this one by a cable. Gives the command that enters it. */
async function joinPhone() {
  const holder = spawn('unshare', ['--net', 'sh', '-c', 'echo; exec cat']);
  onTestFinished(() => void holder.kill());
  await once(holder.stdout, 'data');
  const enter = words(`nsenter --target ${holder.pid} --net`);
  ip(`link add name wifi type veth peer name phone netns ${holder.pid}`);
  ip(`address add ${SERVER}/24 dev wifi`);
  ip('link set wifi up');
  for (const line of ['address add 192.168.77.50/24 dev phone', 'link set phone up', 'route add default dev phone'])
    await run(...enter, 'ip', ...words(line));
  return enter;
}

/** From port 5353 as an iPhone asks, and from any other as Android does. */
async function lookUp(enter, name, port) {
  const script = `
    const mdns = require('multicast-dns')({ port: ${port}, multicast: ${port > 0} });
    mdns.on('response', ({ answers }) => (console.log(answers[0].data), process.exit()));
    setInterval(() => mdns.query([{ name: '${name}', type: 'A' }], { address: '224.0.0.251', port: 5353 }), 200);
    setTimeout(process.exit, 10_000);`;
  return (await run(...enter, process.execPath, '-e', script)).trim();
}

async function openPhone(enter, home, names = 'MAP *.local ~NOTFOUND') {
  const executablePath = join(home, 'chromium');
  writeFileSync(executablePath, `#!/bin/sh\nexec ${enter.join(' ')} ${await findBrowser()} "$@"`, { mode: 0o700 });
  const browser = await chromium.launch({
    executablePath,
    env: { PATH: process.env.PATH, HOME: home },
    args: [`--host-resolver-rules=${names}`, '--use-fake-device-for-media-stream', '--disable-gpu'],
  });
  onTestFinished(() => browser.close());
  return browser.newPage({ ...devices['Pixel 7'], deviceScaleFactor: 1, locale: 'en-GB', permissions: ['camera'] });
}

inOwnNetwork(import.meta.filename, () => {
  test('a phone on the network goes from the printed address to a stored photo, and follows the server when it moves', async () => {
    const [enter, home] = [await joinPhone(), newFolder()];
    const server = await startServer(['--lan']);
    const clinic = await setUpClinic(server, 'Test Clinic', PASSWORD);
    const printed = await server.phoneInstructions();
    const phonePage = /http\S+/.exec(printed)[0];
    const { hostname, port } = new URL(/listening on (\S+)/.exec(server.output)[1]);
    const curl = (...args) => run(...enter, 'curl', '--silent', '--noproxy', '*', ...args);
    expect(JSON.parse(await curl('--json', '{}', `http://${SERVER}:${port}/auth/login`)).code).toBe('https_required');
    expect([await lookUp(enter, hostname, 5353), await lookUp(enter, hostname, 0)]).toEqual([SERVER, SERVER]);

    const stranger = await openPhone(enter, home, `MAP ${hostname} ${SERVER}`);
    await stranger.goto(`http://${hostname}:${port}`);
    await stranger.getByText('does not trust the certificate yet').waitFor();
    expect(await accessibilityProblems(stranger)).toEqual([]);
    await screenshot(stranger, 'lan/untrusted');
    const download = stranger.waitForEvent('download');
    await stranger.getByRole('link', { name: 'Download the certificate' }).click();
    const certificate = join(home, 'ca.crt');
    await (await download).saveAs(certificate);
    const { fingerprint256 } = new X509Certificate(readFileSync(certificate));
    expect(printed.replace(/\s+/g, ':')).toContain(fingerprint256);
    mkdirSync(join(home, '.pki/nssdb'), { recursive: true });
    await run('certutil', '-d', `sql:${home}/.pki/nssdb`, ...words('-A -t C,, -n clinic -i'), certificate);

    const nameless = await openPhone(enter, home);
    await nameless.goto(phonePage);
    await nameless.getByRole('link', { name: 'Open the app by address' }).click();
    await heading(nameless, 'Install the app first').waitFor();

    const page = await openPhone(enter, home, `MAP ${hostname} ${SERVER}`);
    await page.goto(phonePage);
    await page.getByRole('link', { name: 'Open the app', exact: true }).click();
    await button(page, 'Continue in the browser').click();
    await signIn(page, clinic.doctor);
    await pendingCode(page);
    await clinic.admin.api.approveDevice((await clinic.admin.api.devices()).find(({ kind }) => kind === 'phone').id);
    await createPatient(page, PATIENT);
    await openCapture(page);
    await button(capture(page), 'Take photo').click();
    await finishCapture(page);
    await expect.poll(() => storedTiles(page).count()).toBe(1);
    // A browser runs a service worker only under a certificate that it trusts.
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));

    ip(`address del ${SERVER}/24 dev wifi`);
    ip(`address add ${MOVED}/24 dev wifi`);
    expect(await lookUp(enter, hostname, 0)).toBe(MOVED);
    await expect.poll(() => curl('--cacert', certificate, `https://${MOVED}:${port}/health`)).toContain('"ok"');
  });

  test('the manual’s Caddyfile carries a photo, and logs no address of a request', async () => {
    const [folder, host] = [newFolder(), 'photos.clinic.example'];
    const recipe = /```caddyfile\n([^`]+)```/.exec(readFileSync(join(ROOT, 'docs/install.md'), 'utf8'))[1];
    const server = await startServer(['--behind-proxy', `https://${host}`]);
    const clinic = await setUpClinic(server, 'Test Clinic', PASSWORD);
    const { doctor } = clinic;
    // Caddy's own authority stands in for Let's Encrypt.
    const caddyfile = recipe
      .replace('{', '{\nlocal_certs\nskip_install_trust')
      .replace('8080', new URL(server.url).port);
    writeFileSync(join(folder, 'Caddyfile'), caddyfile);
    const caddy = spawn('caddy', ['run'], { cwd: folder, env: { PATH: process.env.PATH, HOME: folder } });
    onTestFinished(() => void caddy.kill('SIGKILL'));
    let log = '';
    caddy.stderr.on('data', (text) => (log += text));
    const authority = join(folder, '.local/share/caddy/pki/authorities/local/root.crt');
    const curl = (path, ...args) =>
      run(
        'curl',
        ...words(`--silent --noproxy * --resolve ${host}:443:127.0.0.1 --cacert`),
        authority,
        '-H',
        `authorization: ${doctor.api.authorization}`,
        ...args,
        `https://${host}${path}`,
      );
    await expect.poll(() => curl('/health')).toContain('"ok"');
    expect(await curl('/', '--head')).toContain('strict-transport-security');

    const { episode } = await seedChart(clinic);
    const photo = await generatedPhoto(1, 2400, 1800);
    const details = {
      id: crypto.randomUUID(),
      patientId: episode.patientId,
      episodeId: episode.id,
      kind: 'photo',
      phase: 'pre',
    };
    const record = { ...details, capturedAt: new Date().toISOString(), sha256: sha256(photo), bytes: photo.length };
    const { uploadUrl } = JSON.parse(await curl('/media', '--json', JSON.stringify(record)));
    writeFileSync(join(folder, 'photo.jpg'), photo);
    await curl(uploadUrl, '--upload-file', join(folder, 'photo.jpg'));
    expect(sha256(await doctor.api.download(`/media/${record.id}/content`))).toBe(record.sha256);

    await server.stop();
    expect(await curl('/patients?q=Lovelace', '--write-out', '%{http_code}')).toBe('502');
    await expect.poll(() => log).toContain('connection refused');
    expect(log).not.toContain('Lovelace');
  });
});
