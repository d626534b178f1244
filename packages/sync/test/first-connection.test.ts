import { expect, test } from 'vitest';
import { Connection } from '../src/net/connection';
import { MemoryDisk } from './support/memory-ports';

const LAN = 'clinic-0a1b2c.local:8080';
const CLOUD = 'photos.clinic.example';

function connect(address: string, fetch) {
  const ports = { ...new MemoryDisk().ports(), fetch, clock: { now: Date.now, after: () => () => {} } };
  return new Connection(ports, new AbortController().signal).useServer(address);
}

// expo/fetch passes on an URLError's description on iOS, and a Java exception's text on Android.
test.each([
  [
    LAN,
    'The certificate for this server is invalid. You might be connecting to a server that is pretending to be “clinic-0a1b2c.local”',
    /does not trust.*http:\/\/clinic-0a1b2c.local:8080\/phone/,
  ],
  [
    CLOUD,
    'An SSL error has occurred and a secure connection to the server cannot be made.',
    /does not trust.*Ask your admin/,
  ],
  [
    LAN,
    'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    /does not trust/,
  ],
  [
    CLOUD,
    'javax.net.ssl.SSLPeerUnverifiedException: Hostname photos.clinic.example not verified: certificate: sha256/',
    /for another name/,
  ],
  [CLOUD, 'javax.net.ssl.SSLException: Unable to parse TLS packet header', /does not use HTTPS/],
  ['192.168.1.20:8080', 'The Internet connection appears to be offline.', /cannot use the local network/],
  [LAN, 'java.net.ConnectException: connect failed: EPERM (Operation not permitted)', /cannot use the local network/],
  [CLOUD, 'The Internet connection appears to be offline.', /device is offline/],
  [CLOUD, 'A server with the specified hostname could not be found.', /No server has this name/],
  [
    'certificate.example',
    'java.net.UnknownHostException: Unable to resolve host "certificate.example"',
    /No server has this name/,
  ],
  [LAN, 'Could not connect to the server.', /No server is running/],
  [
    LAN,
    'java.net.ConnectException: Failed to connect to clinic-0a1b2c.local/192.168.1.20:8080',
    /No server is running/,
  ],
  [LAN, 'The request timed out.', /Nothing answers.*local network/],
])('at %s, "%s" is explained', async (address, failure, advice) => {
  const failing = () => Promise.reject(new Error(`fetch failed: ${failure}`));
  await expect(connect(address, failing)).rejects.toMatchObject({
    field: 'serverUrl',
    message: expect.stringMatching(advice),
  });
});

test('another site at the address is told apart from silence', async () => {
  const page = async () => new Response('<p>Welcome', { headers: { 'content-type': 'text/html' } });
  await expect(connect(CLOUD, page)).rejects.toThrow('Something answers at this address');
});
