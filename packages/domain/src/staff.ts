import { z } from 'zod';
import { lineSchema, syncedFields } from './fields';
import { type Role, roleSchema } from './roles';

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address can be up to 254 characters')
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, 'Enter an e-mail address such as name@clinic.example');

export const displayNameSchema = lineSchema('A name', 1, 100);

export const newUserSchema = z.object({ email: emailSchema, displayName: displayNameSchema, role: roleSchema });
export type NewUser = z.infer<typeof newUserSchema>;

export const userEditSchema = newUserSchema.extend({ active: z.boolean() }).partial();
export type UserEdit = z.infer<typeof userEditSchema>;

export const userSchema = z.object({
  ...syncedFields,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
  /** False until the invite is accepted. */
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const invitedUserSchema = userSchema.extend({ inviteCode: z.string(), inviteExpiresAt: z.string() });
export type InvitedUser = z.infer<typeof invitedUserSchema>;

/** A cell in quotes, an address in angle brackets, or the text up to a separator or either of those. */
const CELL = /"([^"]*)"|<([^<>]*)>|([^,;<"]+)/g;

function cellsOf(entry: string): string[] {
  // A mail program writes the name whole before the brackets, commas and all.
  const quoted = entry.replace(/^([^"<]+)</, '"$1"<');
  const cells = entry.includes('\t')
    ? entry.split('\t')
    : [...quoted.matchAll(CELL)].map(([, ...forms]) => forms.join(''));
  return cells.flatMap((cell) => cell.split(/(\S+@\S+)/)).flatMap((cell) => cell.trim() || []);
}

function readPerson(entry: string, usualRole: Role): NewUser | string {
  const cells = cellsOf(entry);
  const addresses = cells.filter((cell) => cell.includes('@'));
  const role = cells.find((cell) => roleSchema.safeParse(cell.toLowerCase()).success);
  const names = cells.filter((cell) => cell !== role && !addresses.includes(cell));
  if (addresses.length !== 1) return 'Give one e-mail address';
  // A further cell may be a surname, or a role that is not one of ours.
  if (names.length !== 1) return 'Give the name in one piece, and no role but doctor, therapist or admin';
  const person = { displayName: names[0], email: addresses[0], role: role?.toLowerCase() ?? usualRole };
  const { data, error } = newUserSchema.safeParse(person);
  return data ?? error.issues.map(({ message }) => message).join('. ');
}

export interface ListedPerson {
  entry: string;
  /** Or what is wrong with the entry. */
  person: NewUser | string;
}

/** Reads people pasted from a spreadsheet, a mail's recipients or a typed list. A row of headings is passed over. */
export function readStaffList(text: string, usualRole: Role): ListedPerson[] {
  return text
    .split(/[\r\n]+/)
    .flatMap((line) => (line.split('@').length > 2 ? line.split(/(?<=>)\s*[,;]/) : line))
    .map((entry) => entry.trim())
    .filter((entry) => cellsOf(entry).length > 0)
    .filter((entry, at) => at > 0 || entry.includes('@') || !/\be-?mail\b/i.test(entry))
    .map((entry) => ({ entry, person: readPerson(entry, usualRole) }));
}
