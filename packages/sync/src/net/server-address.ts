import { InputError } from '../errors';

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
