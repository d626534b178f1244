import { recordName } from '@clinic-photos/domain';
import type { AuditAction, AuditEvent } from '@clinic-photos/domain';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tones';
import { inlineName } from '@/format/names';

interface Wording {
  icon: IconName;
  tone: Tone;
  say: (target: string, targetType: string) => string;
}

const TARGETS: Record<string, string> = {
  patient: 'a patient',
  patientAlias: 'a merge of patients',
  episode: 'an episode',
  media: 'a photo or file',
  annotation: 'a photo',
  comparison: 'a comparison',
  bundle: 'work in Needs filing',
  shotList: 'a shot list',
  clinic: 'the clinic',
  user: 'a member of staff',
  device: 'a device',
};

const verb =
  (word: string, exceptions: Record<string, (target: string) => string> = {}): Wording['say'] =>
  (target, targetType) =>
    exceptions[targetType]?.(target) ?? `${word} ${target}`;

export const AUDIT_WORDING: Record<AuditAction, Wording> = {
  view: {
    icon: 'eye-outline',
    tone: 'neutral',
    say: verb('Viewed', { patient: () => 'Viewed a patient’s chart or photos' }),
  },
  create: {
    icon: 'add-circle-outline',
    tone: 'success',
    say: verb('Created', { media: (file) => `Added ${file}`, device: (device) => `Asked for approval of ${device}` }),
  },
  annotate: { icon: 'brush-outline', tone: 'purple', say: verb('Annotated') },
  delete: { icon: 'trash-outline', tone: 'danger', say: verb('Deleted') },
  export: {
    icon: 'share-outline',
    tone: 'warning',
    say: verb('Exported', { patient: () => 'Exported a patient’s record' }),
  },
  signin: { icon: 'log-in-outline', tone: 'neutral', say: () => 'Signed in' },
  edit: {
    icon: 'create-outline',
    tone: 'accent',
    say: verb('Edited', { clinic: () => 'Confirmed that the master key is kept elsewhere' }),
  },
  refile: { icon: 'folder-open-outline', tone: 'accent', say: verb('Refiled') },
  merge: { icon: 'git-merge-outline', tone: 'accent', say: verb('Merged', { bundle: (work) => `Filed ${work}` }) },
  restore: {
    icon: 'arrow-undo-outline',
    tone: 'success',
    say: verb('Brought back', { clinic: () => 'Restored the clinic from a backup' }),
  },
  upload: { icon: 'cloud-upload-outline', tone: 'purple', say: verb('Finished uploading') },
  download: { icon: 'cloud-download-outline', tone: 'neutral', say: (file) => `A device fetched ${file}` },
  invite: { icon: 'mail-outline', tone: 'success', say: verb('Invited') },
  set_password: { icon: 'key-outline', tone: 'accent', say: () => 'Set their password' },
  reset_password: { icon: 'key-outline', tone: 'warning', say: verb('Reset the password of') },
  change_role: { icon: 'swap-horizontal-outline', tone: 'warning', say: verb('Changed the role of') },
  deactivate: { icon: 'person-remove-outline', tone: 'danger', say: verb('Deactivated') },
  reactivate: { icon: 'person-add-outline', tone: 'success', say: verb('Reactivated') },
  approve: { icon: 'shield-checkmark-outline', tone: 'success', say: verb('Approved') },
  revoke: { icon: 'close-circle-outline', tone: 'danger', say: verb('Revoked') },
  mark_stolen: { icon: 'alert-circle-outline', tone: 'danger', say: (device) => `Marked ${device} as stolen` },
};

/** What staff and devices are called, by id. Patients have no names here. */
export type Names = Record<'user' | 'device', ReadonlyMap<string, string>>;

export function describeEvent({ action, targetType, targetId }: AuditEvent, names: Names): string {
  const name = targetType === 'user' || targetType === 'device' ? names[targetType].get(targetId) : undefined;
  return AUDIT_WORDING[action].say(
    name ?? TARGETS[targetType] ?? `a ${recordName(targetType)?.toLowerCase() ?? 'record'}`,
    targetType,
  );
}

export function describeActor({ userId, userName, deviceId }: AuditEvent, names: Names): string {
  const user = userId === null ? 'The server’s operator' : inlineName(userName ?? 'A member of staff');
  const device = deviceId && names.device.get(deviceId);
  return device ? `${user} on ${device}` : user;
}
