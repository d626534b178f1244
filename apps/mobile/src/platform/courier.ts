import { parcelHeaders } from '@clinic-photos/domain';
import type { Consignment } from '@clinic-photos/sync';
import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

/** What goes on sending while the app is suspended or ended. */
export interface Courier {
  /** Tells when the app may be stopped at any moment, and when it is back. */
  watchLeaving(listener: (isAway: boolean) => void): () => void;
  /** Call it only after `recall`. */
  send(consignment: Consignment): Promise<void>;
  /** Takes back whatever has not been sent. A parcel that is on its way may still arrive. */
  recall(): Promise<void>;
  /** Gives back the half minute that a phone allows on leaving. */
  endExtraTime(): Promise<void>;
  /** Asks the user for leave to notify. The system remembers the answer. */
  askToRemind(): Promise<void>;
  /** Replaces any earlier reminder. It is dropped once every file's parcels have been delivered. */
  remind(delayMs: number, title: string, text: string): Promise<void>;
  dropReminder(): Promise<void>;
}

/** modules/clinic-photos. It posts each listed file, deletes it on a 204, and tries again after anything but a 4xx. */
const native = requireNativeModule<
  Pick<Courier, 'recall' | 'endExtraTime' | 'askToRemind' | 'dropReminder'> & {
    send(list: string): Promise<void>;
    remind(seconds: number, title: string, text: string): Promise<void>;
  }
>('ParcelCourier');

/** The reminder is dropped when the folder is empty, which this file prevents. */
const MORE_TO_SEND = 'more-to-send';
const ANDROID_13 = 33;

const parcelFolder = (): Directory => new Directory(Paths.cache, 'parcels');

async function send({ parcels, hasEveryFile }: Consignment): Promise<void> {
  const folder = parcelFolder();
  folder.create({ idempotent: true });
  const marker = new File(folder, MORE_TO_SEND);
  marker.create();
  const list = [];
  /** What to come after in place of a parcel that was left out. */
  const leftOut = new Map<string | undefined, string | undefined>();
  let isWhole = hasEveryFile;
  try {
    for (const parcel of parcels) {
      const { url, token, label } = parcel;
      const after = leftOut.has(label.after) ? leftOut.get(label.after) : label.after;
      // The engine may have sent and retired it meanwhile, or it is damaged.
      const sealed = await parcel.read().catch(() => null);
      if (!sealed) {
        leftOut.set(label.name, after);
        isWhole &&= label.method !== 'PUT';
        continue;
      }
      // The system sends only from files.
      new File(folder, label.name).write(sealed);
      list.push({ url, file: label.name, headers: parcelHeaders({ ...label, after }, token) });
    }
    if (isWhole) marker.delete();
  } finally {
    // On a full disk, what did fit still goes.
    await native.send(JSON.stringify(list));
  }
}

export const courier: Courier = {
  watchLeaving(listener) {
    // `inactive` is only a system prompt.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' || state === 'active') listener(state === 'background');
    });
    return () => subscription.remove();
  },
  send,
  async recall() {
    await native.recall();
    const folder = parcelFolder();
    if (folder.exists) folder.delete();
  },
  endExtraTime: () => native.endExtraTime(),
  async askToRemind() {
    if (Platform.OS === 'ios') return native.askToRemind();
    if (Number(Platform.Version) >= ANDROID_13)
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  },
  remind: (delayMs, title, text) => native.remind(Math.ceil(delayMs / 1000), title, text),
  dropReminder: () => native.dropReminder(),
};
