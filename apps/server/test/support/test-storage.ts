import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { S3Settings } from '../../src/storage/blobs/s3-store';
import { openStorage, type Storage, type StorageSettings } from '../../src/storage';
import { openMemoryStorage } from './memory-storage';

export interface Hospital {
  databaseUrl: string;
  s3: S3Settings;
}

export const HOSPITAL_VARIABLE = 'CLINIC_PHOTOS_TEST_HOSPITAL';

/** The PostgreSQL and S3 that `npm run test:hospital` has started, if this is that run. */
export const sharedHospital: Hospital | null = JSON.parse(process.env[HOSPITAL_VARIABLE] ?? 'null');

export async function runSql(url: string, statement: string): Promise<void> {
  const client = new (await import('pg')).Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty storage whose key, and any embedded data, are in `folder`. */
export async function newStorageSettings(folder: string, hospital = sharedHospital): Promise<StorageSettings> {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const paths = { data: join(folder, name), keyFile: join(folder, 'master.key') };
  if (!hospital) return paths;
  await runSql(hospital.databaseUrl, `create database ${name}`);
  return {
    ...paths,
    databaseUrl: new URL(name, hospital.databaseUrl).href,
    s3: { ...hospital.s3, prefix: `${name}/` },
  };
}

/** In memory, or on PostgreSQL and S3 under `npm run test:hospital`. */
export async function openTestStorage(): Promise<Storage> {
  if (!sharedHospital) return openMemoryStorage();
  const folder = await mkdtemp(join(tmpdir(), 'clinic-photos-test-'));
  return openStorage(await newStorageSettings(folder)).finally(() => rm(folder, { recursive: true }));
}

/** The same settings, as the command takes them. */
export function storageFlags({ data, keyFile, databaseUrl, s3 }: StorageSettings): string[] {
  return [
    ...['--data', data, '--key-file', keyFile],
    ...(databaseUrl ? ['--database-url', databaseUrl] : []),
    ...(s3 ? ['--s3-url', `${s3.endpoint}/${s3.bucket}/${s3.prefix}`] : []),
    ...(s3 ? ['--s3-access-key-id', s3.accessKeyId, '--s3-secret-access-key', s3.secretAccessKey] : []),
  ];
}
