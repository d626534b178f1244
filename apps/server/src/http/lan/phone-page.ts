import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { renderSVG } from 'uqr';
import { isLoopback } from '../../runtime/addresses';
import type { Authority } from './authority';

export const PHONE_PAGE = '/phone';
const CERTIFICATE = '/ca.crt';
const TRUST_CHECK = '/phone/check';
/** All that another machine is told without encryption. */
export const TRUST_ROUTES = [PHONE_PAGE, CERTIFICATE];

export interface Places {
  /** The app, under the server's lasting name. */
  url: string;
  /** This page, on each of the server's networks. */
  phonePages: string[];
}

const STYLE = `
  :root { color-scheme: light dark; --page: #f2f2f7; --card: #fff; --label: #000; --quiet: #5c5c63; --good: #176b2f; --wait: #8a4b00 }
  @media (prefers-color-scheme: dark) { :root { --page: #000; --card: #1c1c1e; --label: #fff; --quiet: #aeaeb4; --good: #5fdb80; --wait: #ffbc57 } }
  body { font: 17px/1.35 system-ui, sans-serif; background: var(--page); color: var(--label); max-width: 30rem; margin: 0 auto; padding: 24px 16px 48px; overflow-wrap: anywhere }
  h1 { font-size: 28px; margin: 0 } h2 { font-size: 20px; margin: 0 0 8px } h3 { font-size: 17px; margin: 12px 0 0 }
  p, ol { margin: 8px 0 } ol { padding-left: 24px } li { margin: 6px 0 } .quiet { color: var(--quiet); font-size: 15px }
  section { background: var(--card); border-radius: 12px; padding: 20px; margin-top: 16px }
  pre { font: 600 17px/1.5 ui-monospace, monospace; background: var(--page); border-radius: 8px; padding: 12px; margin: 12px 0; text-align: center }
  svg { display: block; width: 220px; margin: 12px auto }
  .button { display: block; margin: 12px 0; padding: 14px; border-radius: 14px; background: #0066db; color: #fff; font-weight: 600; text-align: center; text-decoration: none }
  .button:active { opacity: .7 } .good { color: var(--good); font-weight: 600 } .wait { color: var(--wait) }
  [hidden], .iphone [data-for=android], .android [data-for=iphone] { display: none }`;

// A browser does not say why a request failed, so the cause is told from which of three requests pass.
const SCRIPT = `
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1;
  document.body.className = isApple ? 'iphone' : /Android/.test(navigator.userAgent) ? 'android' : '';
  const byName = document.getElementById('by-name').href;
  const byAddress = (document.getElementById('by-address').href = 'https://' + location.host + '/');
  const answers = (base, path) =>
    fetch(new URL(path, base), { mode: 'no-cors', cache: 'no-store', signal: AbortSignal.timeout(4000) }).then(() => true, () => false);
  async function standing() {
    if (await answers(byName, '${TRUST_CHECK}')) return 'ready';
    if (await answers(byAddress, '${TRUST_CHECK}')) return 'nameless';
    return (await answers(location.href, '${CERTIFICATE}')) ? 'untrusted' : 'away';
  }
  async function check() {
    const found = await standing();
    for (const part of document.querySelectorAll('[data-when]')) part.hidden = part.dataset.when !== found;
    if (found !== 'ready') setTimeout(check, 2000);
  }
  check();`;

const hashOf = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export function fingerprintRows({ fingerprint }: Authority): string[] {
  return [0, 8, 16, 24].map((start) => fingerprint.slice(start, start + 8).join(' '));
}

/** For the server's own screen. Only there can no one on the network have altered the fingerprint. */
function invitation(authority: Authority, { phonePages: [page] }: Places): string {
  const way = page
    ? `<p>Put the phone on the same network as this computer, and scan this with its camera.</p>
       <div role="img" aria-label="QR code">${renderSVG(page, { border: 3 })}</div><p class="quiet">Or type ${page}</p>`
    : '<p class="wait">This computer is on no network. Connect it, and load this page again.</p>';
  return `<section><h2>Scan</h2>${way}</section>
    <section><h2>Compare</h2><p>The phone must show this SHA-256 fingerprint for “${authority.title}”.</p>
    <pre>${fingerprintRows(authority).join('\n')}</pre></section>`;
}

function steps(authority: Authority, { url }: Places): string {
  const { title, hostname } = authority;
  return `<section><h2>1. Trust your clinic’s server</h2>
      <p class="quiet">Its certificate encrypts photos on their way. It is valid for no site on the internet.</p>
      <a class="button" href="${CERTIFICATE}">Download the certificate</a>
      <div data-for="iphone"><h3>On an iPhone or iPad, in Safari</h3><ol>
        <li>Allow the download, then open <b>Settings → Profile Downloaded</b>.</li>
        <li>Under <b>More Details</b>, open “${title}” and compare its fingerprint. Then tap <b>Install</b>.</li>
        <li>Open <b>Settings → General → About → Certificate Trust Settings</b>, and switch it on.</li></ol></div>
      <div data-for="android"><h3>On Android, in Chrome</h3><ol>
        <li>Search Settings for <b>CA certificate</b>, tap <b>Install anyway</b>, and pick the downloaded file.</li>
        <li>Search Settings for <b>Trusted credentials</b>. Under <b>User</b>, open “${title}” and compare its fingerprint.</li></ol></div>
      <pre>${fingerprintRows(authority).join('\n')}</pre>
      <p>The SHA-256 fingerprint in Settings must match the one <b>on the server’s own screen</b>. If it does not, remove the certificate and tell your admin.</p>
    </section>
    <section><h2>2. Add the app to your Home Screen</h2><div aria-live="polite">
      <p data-when="checking" class="quiet">Checking the connection…</p>
      <p data-when="untrusted" class="wait" hidden>This phone does not trust the certificate yet. Finish step 1 and come back.</p>
      <p data-when="away" class="wait" hidden>The server does not answer. Check that this phone is on the clinic’s Wi-Fi, and that this browser may use the local network.</p>
      <div data-when="nameless" hidden><p class="wait">The certificate is trusted, but this phone cannot find the name ${hostname}. The Wi-Fi may block such names (multicast DNS), and Android needs version 12.</p>
        <p>You can use the server’s address instead. Have it reserved in the router first: if it changes, the app and its unsent photos are cut off. You then unlock by password only.</p>
        <a class="button" id="by-address" href="${url}">Open the app by address</a></div>
      <div data-when="ready" hidden><p class="good">This phone trusts the server.</p>
        <a class="button" id="by-name" href="${url}">Open the app</a></div></div>
      <p data-for="iphone">In Safari, tap <b>Share</b>, then <b>Add to Home Screen</b>.</p>
      <p data-for="android">In Chrome, tap <b>Install</b>, or <b>⋮ → Add to Home screen</b>.</p>
    </section>
    <section><h2>3. Join</h2>
      <p>Open <b>Clinic Photos</b> from the Home Screen. Sign in, or choose <b>Use an invite code</b>. Your admin then approves the phone.</p>
      <p class="quiet">If your clinic gave you its own phone app, skip step 2 and enter ${new URL(url).host} there.</p>
    </section>
    <script>${SCRIPT}</script>`;
}

/** The way onto a phone. Nothing that a caller sends is put into the page. */
export function servePhonePage(app: FastifyInstance, authority: Authority, places: () => Places): void {
  const open = { config: { access: 'public' }, schema: { hide: true } } as const;
  app.get(CERTIFICATE, open, (_request, reply) => reply.type('application/x-x509-ca-cert').send(authority.pem));
  app.get(TRUST_CHECK, open, (_request, reply) =>
    reply.header('cross-origin-resource-policy', 'cross-origin').code(204).send(),
  );
  app.get(PHONE_PAGE, open, ({ socket }, reply) => {
    const content = isLoopback(socket.remoteAddress ?? '') ? invitation : steps;
    const policy = `default-src 'none'; style-src ${hashOf(STYLE)}; script-src ${hashOf(SCRIPT)}; connect-src 'self' https:; frame-ancestors 'none'`;
    return reply.type('text/html; charset=utf-8').header('content-security-policy', policy).send(`<!doctype html>
      <html lang="en"><meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Add a phone · Clinic Photo Records</title><style>${STYLE}</style>
      <main><h1>Add a phone</h1><p class="quiet">Clinic Photo Records</p>${content(authority, places())}</main></html>`);
  });
}
