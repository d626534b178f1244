import type { Kysely } from 'kysely';
import { createTable } from './table';

const text = 'text';
const integer = 'integer';
const optionalText = { optional: text } as const;
const ownedByClinic = { clinicId: text, id: text } as const;
const ownedByMedia = { clinicId: text, mediaId: text } as const;

async function createAccessTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'clinics', {
    columns: {
      id: text,
      name: text,
      createdAt: text,
      epoch: text,
      seq: integer,
      auditPosition: integer,
      auditHash: text,
    },
    key: ['id'],
  });
  await createTable(db, 'users', {
    columns: {
      ...ownedByClinic,
      email: text,
      displayName: text,
      role: text,
      active: integer,
      passwordHash: optionalText,
      passwordResetAt: optionalText,
    },
    key: ['clinicId', 'id'],
    unique: [['email']],
  });
  await createTable(db, 'devices', {
    columns: {
      ...ownedByClinic,
      secretHash: text,
      userId: optionalText,
      kind: text,
      label: text,
      shortCode: text,
      status: text,
      stolen: integer,
      lastSeenAt: text,
      lastSyncAt: optionalText,
      unsentCount: integer,
    },
    key: ['id', 'clinicId'],
    unique: [['clinicId', 'shortCode']],
  });
  await createTable(db, 'sessions', {
    columns: {
      ...ownedByClinic,
      userId: text,
      deviceId: text,
      refreshHash: text,
      successorHash: optionalText,
      expiresAt: text,
    },
    key: ['id'],
    indexes: [['refreshHash'], ['successorHash'], ['clinicId', 'userId']],
  });
  await createTable(db, 'codes', {
    columns: { hash: text, purpose: text, clinicId: optionalText, userId: optionalText, expiresAt: text },
    key: ['hash'],
  });
}

async function createRecordTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'records', {
    columns: {
      ...ownedByClinic,
      type: text,
      seq: integer,
      chartId: optionalText,
      mediaId: optionalText,
      origin: text,
      bodyLength: integer,
      body: text,
    },
    key: ['clinicId', 'type', 'id'],
    unique: [['clinicId', 'seq']],
    indexes: [['clinicId', 'chartId', 'type', 'id']],
  });
  await createTable(db, 'appliedChanges', {
    columns: { clinicId: text, changeId: text },
    key: ['clinicId', 'changeId'],
  });
  await createTable(db, 'history', { columns: { clinicId: text, seq: integer, mark: text }, key: ['clinicId', 'seq'] });
  await createTable(db, 'uploadQuotas', {
    columns: { clinicId: text, deviceId: text, day: text, items: integer, kibibytes: integer },
    key: ['clinicId', 'deviceId'],
  });
  await createTable(db, 'patientKeys', {
    columns: { clinicId: text, patientId: text, mrn: text, mrnKey: text, searchKey: text, deleted: integer },
    key: ['clinicId', 'patientId'],
    unique: [['clinicId', 'mrnKey']],
    indexes: [['clinicId', 'deleted', 'searchKey', 'patientId']],
  });
  await createTable(db, 'formerCharts', {
    columns: { ...ownedByMedia, chartId: text },
    key: ['clinicId', 'chartId', 'mediaId'],
  });
  await createTable(db, 'auditEvents', {
    columns: {
      ...ownedByClinic,
      position: integer,
      userId: optionalText,
      deviceId: optionalText,
      action: text,
      targetType: text,
      targetId: text,
      patientId: optionalText,
      at: text,
      receivedAt: text,
      hash: text,
    },
    key: ['clinicId', 'position'],
    indexes: [
      ['clinicId', 'patientId', 'position'],
      ['clinicId', 'userId', 'position'],
    ],
  });
}

async function createFileTables(db: Kysely<unknown>): Promise<void> {
  const key = ['clinicId', 'mediaId'];
  await createTable(db, 'files', {
    columns: { ...ownedByMedia, wrappedKey: 'bytea', heldBytes: integer, revision: integer },
    key,
  });
  await createTable(db, 'fileParts', {
    columns: { ...ownedByMedia, start: integer, bytes: integer, objectKey: text },
    key: [...key, 'start'],
  });
  await createTable(db, 'thumbnails', { columns: { ...ownedByMedia, sealed: 'bytea' }, key });
  await createTable(db, 'previews', { columns: { ...ownedByMedia, bytes: integer, objectKey: text }, key });
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createAccessTables(db);
  await createRecordTables(db);
  await createFileTables(db);
}
