import { expect, test } from 'vitest';
import { SavedSessions } from '../src/session/saved-session';
import { KEY_GUARDS, MemoryDisk, nodeCrypto } from './support/memory-ports';

const sessionOf = (id) => ({ user: { id }, refreshToken: `token of ${id}`, deviceKey: null });

test('a passkey opens its own session after a restart, and no later one', async () => {
  const disk = new MemoryDisk();
  const made = { id: nodeCrypto.randomBytes(16), secret: nodeCrypto.randomBytes(32) };
  let given = made.secret;
  const passkeys = { areAvailable: async () => true, create: async () => made, secretOf: async () => given };
  const launch = () =>
    new SavedSessions({ ...disk.ports(), crypto: nodeCrypto, keyGuard: { ...KEY_GUARDS.workstation, passkeys } });

  const first = launch();
  await first.create(sessionOf('dana'), 'her password');
  await first.addPasskey({ id: 'dana' }, 'phone');
  expect(disk.contents().includes(Buffer.from(made.secret).toString('base64'))).toBe(false);

  // A token that is renewed under the passkey still opens under the password.
  const second = launch();
  await second.save({ ...(await second.unlock('')), refreshToken: 'renewed' });
  expect(await launch().unlock('her password')).toMatchObject({ refreshToken: 'renewed' });

  await second.rewrap(sessionOf('dana'), 'her new password');
  await expect(launch().unlock('her password')).rejects.toThrow('Wrong password');
  const third = launch();
  await third.save({ ...(await third.unlock('')), refreshToken: 'renewed again' });
  expect(await launch().unlock('her new password')).toMatchObject({ refreshToken: 'renewed again' });

  given = nodeCrypto.randomBytes(32);
  await expect(launch().unlock('')).rejects.toThrow('did not confirm');
  given = made.secret;

  await launch().create(sessionOf('theo'), 'his password');
  expect(await launch().passkeyState()).toBe('off');
  await expect(launch().unlock('')).rejects.toThrow('Wrong password');
});
