import { OperatorError } from '../../../runtime/errors';
import { type Archive, segmentsOf } from './archive';

const KEPT_LATEST = 24;
const KEPT_DAYS = 30;

/** A folder that holds backups, of which nothing opens, is another server's. */
export async function requireOwnFolder(archive: Archive): Promise<void> {
  const snapshots = await archive.snapshotNames();
  if (snapshots.length === 0) return;
  for (const name of snapshots) if (await archive.findSnapshot(name)) return;
  for (const name of await archive.segmentNames()) if (await archive.soundBytesOf(name)) return;
  throw new OperatorError(`${archive.folder} holds backups that were made with another master key. Choose another.`);
}

/** The snapshots that cannot be restored, since they or one of their segments do not open. */
export async function findBroken(archive: Archive, sound: string[] = [], onChecked?: () => void): Promise<string[]> {
  const opens = new Map(sound.map((segment) => [segment, true]));
  const broken = [];
  for (const name of await archive.snapshotNames()) {
    const snapshot = await archive.findSnapshot(name);
    const segments = snapshot ? segmentsOf(snapshot) : [];
    for (const segment of segments) {
      if (!opens.has(segment)) opens.set(segment, (await archive.soundBytesOf(segment)) > 0);
    }
    if (!snapshot || !segments.every((segment) => opens.get(segment))) broken.push(name);
    onChecked?.();
  }
  return broken;
}

export async function setAsideBroken(archive: Archive, sound: string[]): Promise<string[]> {
  const broken = await findBroken(archive, sound);
  for (const name of broken) await archive.setAside(name);
  return broken;
}

/**
 * Of names in order: the latest 24, the last of each of the latest 30 days, and the last of every month. It counts the
 * days that have a snapshot, so neither a wrong clock nor a long stop empties the folder.
 */
export function snapshotsToKeep(names: string[]): Set<string> {
  const lastOfEach = (digits: number): string[] => [
    ...new Map(names.map((name) => [name.slice(0, digits), name])).values(),
  ];
  return new Set([...names.slice(-KEPT_LATEST), ...lastOfEach(8).slice(-KEPT_DAYS), ...lastOfEach(6)]);
}

/** Removes old snapshots, and the segments that only they listed. Objects stay, since stored files are never removed. */
export async function thinSnapshots(archive: Archive): Promise<void> {
  const names = await archive.snapshotNames();
  const kept = snapshotsToKeep(names);
  const dropped = names.filter((name) => !kept.has(name));
  if (dropped.length === 0) return;
  const listedBy = async (name: string): Promise<string[]> => {
    const snapshot = await archive.findSnapshot(name);
    return snapshot ? segmentsOf(snapshot) : [];
  };
  const unused = new Set<string>();
  for (const name of dropped) for (const segment of await listedBy(name)) unused.add(segment);
  for (const name of kept) for (const segment of await listedBy(name)) unused.delete(segment);
  for (const name of dropped) await archive.remove('snapshots', name);
  for (const segment of unused) await archive.remove('segments', segment);
}
