import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { paginateListObjectsV2, S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { type ByteRange, runsOf } from '../crypto/chunks';
import { DamagedDataError } from '../crypto/seal';
import { StorageUnavailable } from '../unavailable';
import { type BlobStore, WriteProbe } from './blob-store';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  /** Empty, or ending in a slash. */
  prefix: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The most that one request sends, and the least that S3 takes as a part. It is held in memory for its checksum. */
const SENT_BYTES = 5 * 1024 * 1024;
/** Fetched whole, since the socket's timeout would count a slow reader's pauses too. */
const FETCHED_BYTES = 2 * 1024 * 1024;

// The notice is about later versions of the SDK than the pinned one, and would break the log's one line per event.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const ignore = (): void => undefined;

// Every choice that the SDK would otherwise look up in the environment, ~/.aws or a metadata service is made here.
export function clientConfig({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3ClientConfig {
  return {
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    authSchemePreference: ['sigv4'],
    forcePathStyle: true,
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    disableS3ExpressSessionAuth: true,
    retryMode: 'standard',
    maxAttempts: 2,
    // Failures are thrown, and logged by the server in its own format.
    logger: { debug: ignore, info: ignore, warn: ignore, error: ignore },
    // Not every store knows the SDK's checksums, so writes carry the MD5 that all do.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 30_000,
      httpAgent: { maxSockets: 256 },
      httpsAgent: { maxSockets: 256 },
    },
  };
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof Error && error.name === name;
}

function fail(cause: unknown): never {
  throw new StorageUnavailable('S3', cause);
}

function nullIfNamed(name: string): (error: unknown) => null {
  return (error) => (isNamed(error, name) ? null : fail(error));
}

/** The store then refuses a body that was changed on the way. */
function checked(Body: Buffer): { Body: Buffer; ContentMD5: string } {
  return { Body, ContentMD5: createHash('md5').update(Body).digest('base64') };
}

export class S3Store implements BlobStore {
  private readonly s3: S3;
  private readonly probe = new WriteProbe(this);

  constructor(private readonly settings: S3Settings) {
    this.s3 = new S3(clientConfig(settings));
  }

  async put(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void> {
    try {
      if (bytes > SENT_BYTES) await this.putInParts(key, body);
      else await this.s3.putObject({ ...this.object(key), ...checked(await buffer(body)) }).catch(fail);
    } catch (error) {
      this.probe.doubt();
      throw error;
    }
  }

  replace(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void> {
    return this.put(key, body, bytes);
  }

  async *read(key: string, { start, end }: ByteRange): AsyncGenerator<Buffer> {
    for (let from = start; from < end; from += FETCHED_BYTES) {
      const Range = `bytes=${from}-${Math.min(from + FETCHED_BYTES, end) - 1}`;
      try {
        const { Body } = await this.s3.getObject({ ...this.object(key), Range });
        yield* (await (Body as Readable).toArray()) as Buffer[];
      } catch (error) {
        const isDamage = isNamed(error, 'NoSuchKey') || isNamed(error, 'InvalidRange');
        throw isDamage ? new DamagedDataError(`Stored object ${key} is missing or cut short`) : fail(error);
      }
    }
  }

  async remove(key: string): Promise<void> {
    await this.s3.deleteObject(this.object(key)).catch(fail);
  }

  async *list(prefix = ''): AsyncGenerator<string> {
    const { Bucket, Key: root } = this.object('');
    try {
      const pages = paginateListObjectsV2({ client: this.s3 }, { Bucket, Prefix: root + prefix });
      for await (const { Contents = [] } of pages) yield* Contents.map(({ Key = '' }) => Key.slice(root.length));
    } catch (error) {
      fail(error);
    }
  }

  async sizeOf(key: string): Promise<number | null> {
    return (await this.s3.headObject(this.object(key)).catch(nullIfNamed('NotFound')))?.ContentLength ?? null;
  }

  async putNote(name: string, body: Buffer): Promise<void> {
    await this.s3.putObject({ ...this.object(name, 'notes'), ...checked(body) }).catch(fail);
  }

  getNote(name: string): Promise<Buffer | null> {
    return this.s3
      .getObject(this.object(name, 'notes'))
      .then(({ Body }) => buffer(Body as Readable))
      .catch(nullIfNamed('NoSuchKey'));
  }

  async check(): Promise<void> {
    await this.s3.headBucket({ Bucket: this.settings.bucket }).catch(fail);
    await this.probe.run();
  }

  private async putInParts(key: string, body: AsyncIterable<Buffer>): Promise<void> {
    const { UploadId } = await this.s3.createMultipartUpload(this.object(key)).catch(fail);
    const upload = { ...this.object(key), UploadId };
    try {
      const Parts = [];
      for await (const run of runsOf(body, SENT_BYTES)) {
        const PartNumber: number = Parts.length + 1;
        const { ETag } = await this.s3
          .uploadPart({ ...upload, PartNumber, ...checked(Buffer.concat(run)) })
          .catch(fail);
        Parts.push({ PartNumber, ETag });
      }
      await this.s3.completeMultipartUpload({ ...upload, MultipartUpload: { Parts } }).catch(fail);
    } catch (error) {
      await this.s3.abortMultipartUpload(upload).catch(ignore);
      throw error;
    }
  }

  private object(name: string, folder = 'objects'): { Bucket: string; Key: string } {
    return { Bucket: this.settings.bucket, Key: `${this.settings.prefix}${folder}/${name}` };
  }
}
