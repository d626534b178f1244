import type { Sex } from '@clinic-photos/domain';

export const SEX_NAMES: Record<Sex, string> = { F: 'Female', M: 'Male', X: 'Other', unknown: 'Unknown' };
