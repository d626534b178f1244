import { DAY_MS, MINUTE_MS } from '@clinic-photos/domain';
import type { Device, ServerStatus } from '@clinic-photos/domain';
import { formatClockTime } from '@/format/clock-time';
import { formatBytes, formatCount } from '@/format/numbers';
import { describeOutput } from '@/screens/bridge/wording';

const STALE_BACKUP_MS = 2 * DAY_MS;
const LOW_SPACE_BYTES = 5 * 1024 ** 3;
/** An open app syncs at least once a minute. */
const IN_TOUCH_MS = 5 * MINUTE_MS;

export interface Finding {
  topic: 'backup' | 'key' | 'files' | 'space' | 'waiting';
  title: string;
  /** What it means, or what to do. */
  detail: string;
  /** The photos are at risk until it is put right. */
  isRisk: boolean;
}
type Words = Omit<Finding, 'topic'>;

function backupWords({ backup: { goodAt, problem }, now }: ServerStatus): Words {
  const last = goodAt ? `Last good backup ${formatClockTime(goodAt)}` : 'No backup has been made';
  if (problem) return { title: 'The last backup failed', detail: `${problem}\n${last}.`, isRisk: true };
  if (goodAt && Date.parse(now) - Date.parse(goodAt) < STALE_BACKUP_MS) {
    return { title: last, detail: 'Keep a copy of the backup in another building.', isRisk: false };
  }
  const detail =
    'If the server’s disk fails, photos are lost. Start the server with --backup-to and a folder on another disk.';
  return { title: goodAt ? `No backup since ${formatClockTime(goodAt)}` : last, detail, isRisk: true };
}

function keyWords({ keyKeptAt }: ServerStatus): Words {
  if (keyKeptAt) {
    return {
      title: 'The master key is kept elsewhere',
      detail: `Confirmed ${formatClockTime(keyKeptAt)}.`,
      isRisk: false,
    };
  }
  return {
    title: 'The master key may have no copy',
    detail:
      'Without it, no photo or backup can be opened. The server names the key’s file as it starts. Print it, or put it in a password manager, apart from the backups.',
    isRisk: true,
  };
}

function fileWords({ damagedFiles, lostFiles }: ServerStatus): Words[] {
  const damaged = {
    title: formatCount(damagedFiles, 'damaged file'),
    detail:
      'A device that still holds one mends it when it next syncs. Or run “clinic-photos repair” with a backup folder.',
    isRisk: true,
  };
  const lost = {
    title: formatCount(lostFiles, 'lost file'),
    detail:
      'The restored backup did not hold these. Sign in on every device: one that still has them sends them again.',
    isRisk: true,
  };
  const found = [...(damagedFiles > 0 ? [damaged] : []), ...(lostFiles > 0 ? [lost] : [])];
  const none = { title: 'No damaged or lost files found', detail: 'Files are checked whenever they are read.' };
  return found.length > 0 ? found : [{ ...none, isRisk: false }];
}

function spaceWords({ freeBytes }: ServerStatus): Words[] {
  if (freeBytes === null) return [];
  const isRisk = freeBytes < LOW_SPACE_BYTES;
  const detail = isRisk ? 'Make room soon. On a full disk, photos wait on the devices.' : 'On the server’s disk.';
  return [{ title: `${isRisk ? 'Only ' : ''}${formatBytes(freeBytes)} free`, detail, isRisk }];
}

function waitingWords({ conflicts, needsFiling }: ServerStatus): Words {
  const total = conflicts + needsFiling;
  const title = total === 0 ? 'Nothing waits for a doctor' : `${formatCount(total, 'item')} waiting for a doctor`;
  return { title, detail: `${needsFiling} in Needs filing · ${formatCount(conflicts, 'conflict')}`, isRisk: false };
}

export function findingsOf(status: ServerStatus): Finding[] {
  return [
    { topic: 'backup', ...backupWords(status) },
    { topic: 'key', ...keyWords(status) },
    ...fileWords(status).map((words) => ({ topic: 'files' as const, ...words })),
    ...spaceWords(status).map((words) => ({ topic: 'space' as const, ...words })),
    { topic: 'waiting', ...waitingWords(status) },
  ];
}

function silenceOf({ lastSeenAt }: Device, now: string): number {
  return Date.parse(now) - Date.parse(lastSeenAt);
}

export function isBridgeInTrouble(device: Device, now: string): boolean {
  if (!device.bridge || device.status !== 'approved') return false;
  return silenceOf(device, now) > IN_TOUCH_MS || device.bridge.outputs.some(({ isFailing }) => isFailing);
}

/** Silent for a day, or gone with work unsent. */
export function needsChasing(device: Device, now: string): boolean {
  if (device.bridge) return false;
  return device.status === 'approved' && silenceOf(device, now) > (device.unsentCount > 0 ? IN_TOUCH_MS : DAY_MS);
}

/** What a device last reported says nothing of the photos that it has taken since. `now` is the server's clock. */
export function describeContact(device: Device, now: string | undefined): string {
  const { status, lastSeenAt, lastSyncAt, unsentCount, bridge } = device;
  const seen = `Last seen ${formatClockTime(lastSeenAt)}`;
  if (status !== 'approved' || !now) return seen;
  const isInTouch = silenceOf(device, now) <= IN_TOUCH_MS;
  const contact = isInTouch ? seen : `Not heard from since ${formatClockTime(lastSeenAt)}`;
  if (bridge) return [contact, ...bridge.outputs.map((output) => describeOutput(output, isInTouch))].join('\n');
  if (!isInTouch || lastSyncAt === null) return contact;
  const isClear = unsentCount === 0 && Date.parse(now) - Date.parse(lastSyncAt) <= IN_TOUCH_MS;
  return `${seen}\nLast sync ${formatClockTime(lastSyncAt)}${isClear ? ' · Nothing unsent' : ''}`;
}
