import type { Bundle } from '@clinic-photos/domain';

export const BUNDLE_REASONS: Record<Bundle['reason'], { title: string; explanation: string }> = {
  unidentified: {
    title: 'Patient not identified',
    explanation: 'These photos were taken before the patient was known.',
  },
  mrn_conflict: {
    title: 'MRN already in use',
    explanation: 'The MRN that was typed belongs to a patient with another name or date of birth.',
  },
  revoked_device: {
    title: 'From a revoked device',
    explanation: 'This work was still unsent when its device was revoked, so a doctor checks it first.',
  },
  deactivated_user: {
    title: 'From a deactivated account',
    explanation: 'This work was still unsent when its author was deactivated, so a doctor checks it first.',
  },
};
