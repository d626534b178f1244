import type { SecretStore } from '@clinic-photos/sync';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import pLimit from 'p-limit';

// Not WHEN_PASSCODE_SET: iOS erases those items when the passcode is turned off, and unsent photos with them.
// Not WHEN_UNLOCKED: a token that arrives just after the screen locks has to be saved.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The underscore keeps this apart from the engine's names. The keychain cannot be listed, so we keep the list.
const NAMES_ITEM = 'v1_names';

const inTurn = pLimit(1);

async function storedNames(): Promise<string[]> {
  return (await getItemAsync(NAMES_ITEM, OPTIONS))?.split(' ') ?? [];
}

export const keychainSecrets: SecretStore = {
  get: (name) => inTurn(() => getItemAsync(name, OPTIONS)),
  set: (name, value) =>
    inTurn(async () => {
      const names = await storedNames();
      if (!names.includes(name)) await setItemAsync(NAMES_ITEM, [...names, name].join(' '), OPTIONS);
      await setItemAsync(name, value, OPTIONS);
    }),
  remove: (name) => inTurn(() => deleteItemAsync(name, OPTIONS)),
};

export function clearKeychain(): Promise<void> {
  return inTurn(async () => {
    for (const name of [...(await storedNames()), NAMES_ITEM]) await deleteItemAsync(name, OPTIONS);
  });
}
