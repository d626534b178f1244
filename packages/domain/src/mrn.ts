import { z } from 'zod';

const MRN_RULE = 'MRN may contain only letters, digits and hyphens, and is 1–32 characters long';

// East Asian keyboards type full-width digits, and word processors turn hyphens into dashes.
function tidyMrn(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
}

export const mrnSchema = z
  .string(MRN_RULE)
  .overwrite(tidyMrn)
  .regex(/^[A-Za-z0-9-]{1,32}$/, MRN_RULE);

/** Two MRNs name one patient when their keys are equal. Case does not count; leading zeros do. */
export function mrnKey(mrn: string): string {
  return tidyMrn(mrn).toUpperCase();
}
