import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { clientConfig, type S3Settings, S3Store } from '../../src/storage/blobs/s3-store';
import { Daemon, freePorts } from './daemon';
import { type Hospital, runSql } from './test-storage';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function postgresProgram(name: string): string {
  const [version] = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  return version ? join(DEBIAN_POSTGRES, version, 'bin', name) : name;
}

function createPostgres(folder: string, port: number, url: string): Daemon {
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { cwd: folder, ...user };
  const setup = ['-D', folder, '-U', 'clinic', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'];
  execFileSync(postgresProgram('initdb'), setup, options);
  const args = ['-D', folder, '-h', '127.0.0.1', '-p', `${port}`, '-k', ''];
  return new Daemon(postgresProgram('postgres'), args, options, () => runSql(url, 'select 1'));
}

function createSeaweed(folder: string, ports: number[], s3: S3Settings): Daemon {
  const credentials = [{ accessKey: s3.accessKeyId, secretKey: s3.secretAccessKey }];
  const identities = [{ name: 'clinic', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const args = [
    ...['server', `-dir=${folder}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...[
      '-filer',
      '-s3',
      '-s3.port.iceberg=0',
      '-s3.config=s3.json',
      '-s3.localSocket=s3.sock',
      '-filer.localSocket=filer.sock',
    ],
    ...['-master.electionTimeout=1s', '-master.volumeSizeLimitMB=512', '-volume.max=32', '-volume.minFreeSpace=100MiB'],
    ...listeners.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const store = new S3Store(s3);
  return new Daemon(process.env.WEED_PATH ?? 'weed', args, { cwd: folder }, async () => {
    await store.check().catch(() => new S3(clientConfig(s3)).createBucket({ Bucket: s3.bucket }));
    await store.putNote('ready', randomBytes(4096));
    await store.getNote('ready');
  });
}

export interface HospitalServices extends Hospital {
  postgres: Daemon;
  seaweed: Daemon;
  dispose(): Promise<void>;
}

/** A throw-away PostgreSQL and SeaweedFS on free loopback ports. */
export async function startHospitalServices(): Promise<HospitalServices> {
  const [postgresPort = 0, ...seaweedPorts] = await freePorts(9);
  const folders = [
    mkdtempSync(join(tmpdir(), 'clinic-photos-pg-')),
    mkdtempSync(join(tmpdir(), 'clinic-photos-s3-')),
  ] as const;
  const databaseUrl = `postgres://clinic@127.0.0.1:${postgresPort}/postgres`;
  const s3 = {
    endpoint: `http://127.0.0.1:${seaweedPorts[0]}`,
    region: 'us-east-1',
    bucket: 'photos',
    prefix: '',
    accessKeyId: 'clinic',
    secretAccessKey: randomBytes(16).toString('hex'),
  };
  const postgres = createPostgres(folders[0], postgresPort, databaseUrl);
  const seaweed = createSeaweed(folders[1], seaweedPorts, s3);
  async function dispose(): Promise<void> {
    await Promise.all([postgres.stop('SIGQUIT'), seaweed.stop('SIGKILL')]);
    for (const folder of folders) rmSync(folder, { recursive: true });
  }
  try {
    await Promise.all([postgres.start(), seaweed.start()]);
  } catch (error) {
    await dispose();
    throw error;
  }
  return { databaseUrl, s3, postgres, seaweed, dispose };
}
