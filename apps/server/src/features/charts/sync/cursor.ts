import { ERROR_CODES } from '@clinic-photos/domain';
import { keyedHash } from '../../../storage/crypto/keyring';
import { prepared } from '../../../storage/db/prepared';
import type { ClinicRow, Scope } from '../../../storage/db/schema';
import { invalidInput, notFound, Refusal } from '../../../runtime/errors';
import { isInHistory } from '../../../storage/records/history';

/** Which records a role is sent. */
export type View = 'charts' | 'staff';

export interface Cursor {
  epoch: string;
  view: View;
  position: number;
  /** The head of the clinic's history when the cursor was given. */
  point: string;
}

export type ClinicHistory = Pick<ClinicRow, 'epoch' | 'seq'>;

const selectHistory = prepared(({ db, clinicId }) =>
  db.selectFrom('clinics').select(['epoch', 'seq']).where('id', '=', clinicId),
);

export async function clinicHistory(scope: Scope): Promise<ClinicHistory> {
  const [clinic] = await selectHistory(scope, {});
  if (!clinic) throw notFound('clinic');
  return clinic;
}

/** To whom and when a cursor was given. One from release 0.1.0 says neither. */
export interface Issue {
  deviceId: string;
  issuedAt: number;
}

function signed(key: Buffer, clinicId: string, text: string): string {
  return `${text}.${keyedHash(key, `cursor ${clinicId} ${text}`).slice(0, 32)}`;
}

/** Signed, since a stale cursor is what entitles its device to resend lost records. */
export function writeCursor(key: Buffer, clinicId: string, cursor: Cursor & Issue): string {
  const { epoch, view, position, point, deviceId, issuedAt } = cursor;
  return signed(key, clinicId, [epoch, view, position, point, deviceId, issuedAt].join('.'));
}

export function readCursor(key: Buffer, clinicId: string, text: string): Cursor & Issue {
  const fields = text.split('.').slice(0, -1);
  if (signed(key, clinicId, fields.join('.')) !== text) {
    throw invalidInput('since must be a cursor from an earlier answer', 'since');
  }
  const [epoch = '', view, position, point = '', deviceId = '', issuedAt = 0] = fields;
  const place = { epoch, view: view === 'charts' ? view : 'staff', position: Number(position), point } as const;
  return { ...place, deviceId, issuedAt: Number(issuedAt) };
}

export async function isStale(scope: Scope, clinic: ClinicHistory, cursor: Cursor): Promise<boolean> {
  return cursor.epoch !== clinic.epoch || cursor.position > clinic.seq || !(await isInHistory(scope, cursor.point));
}

export function staleCursor(): Refusal {
  const message = "This cursor is not from the server's present history. Sync again from the start";
  return new Refusal(409, ERROR_CODES.staleCursor, message);
}
