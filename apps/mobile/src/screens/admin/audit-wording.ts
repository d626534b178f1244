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

/** Any other target is a record, and goes by the name in its definition. */
const TARGETS: Record<string, string> = {
  media: 'a photo or file',
  annotation: 'a photo',
  bundle: 'work in Needs filing',
  clinic: 'the clinic',
  user: 'a member of staff',
  device: 'a device',
  bridge_code: 'a code for a bridge',
};

function describeTarget(type: string): string {
  const name = recordName(type) ?? 'record';
  return TARGETS[type] ?? `${/^[aeiou]/.test(name) ? 'an' : 'a'} ${name}`;
}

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
    say: verb('Created', {
      conflict: () => 'Made a change that met another',
      media: (file) => `Added ${file}`,
      device: (device) => `Asked for approval of ${device}`,
    }),
  },
  annotate: { icon: 'brush-outline', tone: 'purple', say: verb('Annotated') },
  delete: {
    icon: 'trash-outline',
    tone: 'danger',
    say: verb('Deleted', {
      stray_copy: () => 'Ticked off a copy as removed from a PACS or folder',
      patientAlias: () => 'Undid a merge',
      comparison: () => 'Withdrew a comparison',
    }),
  },
  export: {
    icon: 'share-outline',
    tone: 'warning',
    say: verb('Exported', {
      clinic: () => 'Began to export every chart',
      patient: () => 'Exported a patient’s record',
      unfinished_export: () => 'Did not receive the whole export',
    }),
  },
  signin: { icon: 'log-in-outline', tone: 'neutral', say: () => 'Signed in' },
  edit: {
    icon: 'create-outline',
    tone: 'accent',
    say: verb('Edited', {
      conflict: () => 'Settled a conflict',
      clinic: () => 'Confirmed that the master key is kept elsewhere',
    }),
  },
  refile: { icon: 'folder-open-outline', tone: 'accent', say: verb('Refiled') },
  merge: { icon: 'git-merge-outline', tone: 'accent', say: verb('Merged', { bundle: (work) => `Filed ${work}` }) },
  restore: {
    icon: 'arrow-undo-outline',
    tone: 'success',
    say: verb('Brought back', {
      conflict: () => 'Resent a change that waits for a doctor',
      clinic: () => 'Restored the clinic from a backup',
    }),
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

/** For the filter. Downloads have a switch of their own. */
export const ACTION_NAMES: Record<Exclude<AuditAction, 'download'>, string> = {
  view: 'Viewed',
  export: 'Exported',
  delete: 'Deleted',
  create: 'Created',
  upload: 'Uploaded',
  edit: 'Edited',
  annotate: 'Annotated',
  refile: 'Refiled',
  merge: 'Merged or filed',
  restore: 'Brought back',
  signin: 'Signed in',
  invite: 'Invited',
  set_password: 'Set a password',
  reset_password: 'Reset a password',
  change_role: 'Changed a role',
  deactivate: 'Deactivated',
  reactivate: 'Reactivated',
  approve: 'Approved a device',
  revoke: 'Revoked a device',
  mark_stolen: 'Marked a device as stolen',
};

/** What staff and devices are called, by id. Patients have no names here. */
export type Names = Record<'user' | 'device', ReadonlyMap<string, string>>;

export function describeEvent({ action, targetType, targetId }: AuditEvent, names: Names): string {
  const name = targetType === 'user' || targetType === 'device' ? names[targetType].get(targetId) : undefined;
  return AUDIT_WORDING[action].say(name ?? describeTarget(targetType), targetType);
}

export function describeActor({ userId, userName, deviceId }: AuditEvent, names: Names): string {
  const nobody = deviceId ? 'A bridge' : 'The server’s operator';
  const user = userId === null ? nobody : inlineName(userName ?? 'A member of staff');
  const device = deviceId && names.device.get(deviceId);
  return device ? `${user} on ${device}` : user;
}
