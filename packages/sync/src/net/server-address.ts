import { InputError, OfflineError } from '../errors';

// The last is how an Android emulator names the computer that runs it.
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2'];
const ADDRESS = /^(?:(https?):\/\/)?(\[[0-9a-f:]+\]|[^\s/:?#@[\]]+)(:\d{1,5})?(?:[/?#]\S*)?$/;

/** The origin of an address as people type, paste or scan it. */
export function serverOrigin(typed: string): string {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!host) throw new InputError('Enter the server’s address, such as photos.clinic.example', 'serverUrl');
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  if (scheme === 'http' && !isLoopback) {
    throw new InputError('The address must start with https://, so that photos travel encrypted', 'serverUrl');
  }
  return `${scheme ?? (isLoopback ? 'http' : 'https')}://${host}${port}`;
}

const LOCAL_ADDRESS = /\/\/([^:]+\.local|(10|192\.168|172\.(1[6-9]|2\d|3[01]))\.[\d.]+)(:|$)/;
const ALLOW_LOCAL_NETWORK = 'In Settings, allow this app to use the local network, and join the clinic’s Wi-Fi.';

/**
 * Says why a first connection failed, and what to do. A phone tells the cause only in words: those of Apple's
 * URLError, or the name of a Java exception.
 */
export function whyUnreachable(origin: string, error: unknown): string {
  const cause = error instanceof OfflineError ? error.cause : undefined;
  if (!cause)
    return 'Something answers at this address, but no working Clinic Photo Records server. Check the address, and whether the Wi-Fi wants a sign-in.';
  const said = (words: RegExp): boolean => cause instanceof Error && words.test(cause.message);
  const isLocal = LOCAL_ADDRESS.test(origin);

  // First, since these quote the host's name, which may hold any of the words below.
  if (said(/UnknownHostException|hostname could not be found/)) {
    return `No server has this name. Check its spelling. ${isLocal ? ALLOW_LOCAL_NETWORK : 'Check that this device is online.'}`;
  }
  if (said(/ECONNREFUSED|ConnectException(?!.*E(PERM|ACCES|NETUNREACH))|Could not connect to the server/)) {
    return 'No server is running at this address. Check it, with any number after the colon.';
  }
  if (said(/SSLPeerUnverifiedException/)) {
    return 'The server’s certificate is for another name. Enter the address exactly as your admin gave it.';
  }
  if (said(/parse TLS packet|WRONG_VERSION_NUMBER/))
    return 'The server at this address does not use HTTPS. Check the address.';
  if (said(/certificate|SSLHandshakeException|\b(SSL|TLS) error/)) {
    const ownPage = origin.replace('https', 'http');
    return `This device does not trust the server’s certificate. ${isLocal ? `Open ${ownPage}/phone in the browser, or ask your admin for it.` : 'Ask your admin for it.'} Check the device’s date too.`;
  }
  // iOS reports a refused local network as being offline.
  if (said(/appears to be offline|EPERM|EACCES|ENETUNREACH/)) {
    return isLocal
      ? `This app cannot use the local network. ${ALLOW_LOCAL_NETWORK}`
      : `This device is offline, or the app may not use its network. For a server inside the clinic: ${ALLOW_LOCAL_NETWORK}`;
  }
  return `Nothing answers at this address. Check it. ${isLocal ? ALLOW_LOCAL_NETWORK : 'Check that this device is online.'}`;
}
