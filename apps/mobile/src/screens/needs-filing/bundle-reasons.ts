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
  invalid_details: {
    title: 'Check the date of birth',
    explanation: 'The date of birth that was typed cannot be right.',
  },
  deleted_patient: {
    title: 'For a deleted patient',
    explanation: 'These photos arrived for a patient who has been deleted.',
  },
  unknown_patient: {
    title: 'Patient not confirmed',
    explanation: 'The patient or episode of these photos did not match the clinic’s records.',
  },
  changed_role: {
    title: 'From a former doctor',
    explanation: 'This work was still unsent when its author’s role changed, so a doctor checks it first.',
  },
  ended_session: {
    title: 'From an ended sign-in',
    explanation: 'This work was sent after its author’s sign-in had ended, so a doctor checks it first.',
  },
  unproven_recovery: {
    title: 'Sent again after a restore',
    explanation:
      'A device says that the server lost this work, and the server cannot confirm that. Check it before you file it.',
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
