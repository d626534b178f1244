import { type User, userSchema } from '../staff';
import type { RecordDefinition } from './definition';

declare module './definition' {
  interface RecordTypes {
    user: User;
  }
}

/** The part of an account that devices may know. Admins change accounts online, so none of that is queued. */
export const USER = {
  name: 'account',
  path: null,
  schema: userSchema,
  home: 'directory',
  references: {},
  fields: {},
  describe: ({ displayName }) => displayName,
  operations: {},
} satisfies RecordDefinition<'user'>;
