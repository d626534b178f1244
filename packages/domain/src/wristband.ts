import { mrnSchema } from './mrn';

export type Wristband =
  | { kind: 'mrn'; mrn: string }
  /** `text` is the payload in printable form, for the user to read the MRN from. */
  | { kind: 'unresolved'; text: string };

const MAX_PAYLOAD_LENGTH = 1024;
const MAX_SHOWN_LENGTH = 200;
const OUTER_NOISE = /^[\p{C}\s]+|[\p{C}\s]+$/gu;
/** The symbology identifier that a scanner may put first, such as `]C1`. */
const AIM_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const GS1_AIM_PREFIX = /^\](C1|d2|Q3|e0)/;
/** Field 8018: the patient's 18-digit Global Service Relation Number. */
const GS1_PATIENT = /^8018(\d{18})(.*)$/s;
/**
 * Field 91 of NHS England's DCB1077 band: hospital, MRN and an optional location, after an optional visit number.
 * A keyboard scanner may drop the separators, so the MRN must end at one or at the comma before the location.
 */
const GS1_HOSPITAL = /^\|?(?:8019\d{1,10}\|?)?91[^,|]*,([^,|]+)(?:$|\||,(?:\d{13}|\||$|9[23]))/;

function hasCheckDigit(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

function mrnOfGs1(relationNumber: string, otherFields: string): string | undefined {
  if (!hasCheckDigit(relationNumber)) return undefined;
  // Only the issuer knows where its prefix ends, so the number is never cut.
  return otherFields === '' ? relationNumber : GS1_HOSPITAL.exec(otherFields)?.[1];
}

/** Reads what a camera or a USB scanner gives for a wristband. It never guesses which part is the MRN. */
export function parseWristband(payload: string): Wristband {
  const whole = payload.slice(0, MAX_PAYLOAD_LENGTH).replace(OUTER_NOISE, '');
  const body = whole.replace(AIM_PREFIX, '').replace(OUTER_NOISE, '');
  // Some readers give GS1 fields as they are printed: (8018)…(91)…
  const fields = body.replace(/\((\d{2,4})\)|\p{Cc}/gu, '|$1').replace(/^\|/, '');
  const gs1 = GS1_PATIENT.exec(fields);
  const isGs1 = gs1 !== null && (GS1_AIM_PREFIX.test(whole) || !mrnSchema.safeParse(body).success);
  // Code 39 starts and stops with a star, which some scanners pass on.
  const mrn = mrnSchema.safeParse(isGs1 ? mrnOfGs1(gs1[1] ?? '', gs1[2] ?? '') : body.replace(/^\*(.*)\*$/, '$1'));
  if (mrn.success) return { kind: 'mrn', mrn: mrn.data };
  return { kind: 'unresolved', text: body.replace(/\p{C}+/gu, ' ').slice(0, MAX_SHOWN_LENGTH) };
}
