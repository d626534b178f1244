import { z } from 'zod';
import { lineSchema, syncedFields } from './fields';
import { roleSchema } from './roles';

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address can be up to 254 characters')
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, 'Enter an e-mail address such as name@clinic.example');

export const displayNameSchema = lineSchema('A name', 1, 100);

export const newUserSchema = z.object({ email: emailSchema, displayName: displayNameSchema, role: roleSchema });
export type NewUser = z.infer<typeof newUserSchema>;

export const userEditSchema = z
  .object({ displayName: displayNameSchema, role: roleSchema, active: z.boolean() })
  .partial();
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
