import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { paginateListObjectsV2, S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import type { ByteRange } from '../crypto/chunks';
import { DamagedDataError } from '../crypto/seal';
import { StorageUnavailable } from '../unavailable';
import type { BlobStore } from './blob-store';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  /** Empty, or ending in a slash. */
  prefix: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Up to this size a body is held in memory, so that it is signed whole and can be sent twice. */
const BUFFERED_BYTES = 4 * 1024 * 1024;
const CHECK_TIMEOUT_MS = 4000;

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
    // Objects carry their own authentication tags, and not every store knows the SDK's checksums.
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

export class S3Store implements BlobStore {
  private readonly s3: S3;

  constructor(private readonly settings: S3Settings) {
    this.s3 = new S3(clientConfig(settings));
  }

  async put(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void> {
    if (bytes > BUFFERED_BYTES) return this.putStream(key, body, bytes);
    await this.s3.putObject({ ...this.object(key), Body: await buffer(body) }).catch(fail);
  }

  async *read(key: string, { start, end }: ByteRange): AsyncGenerator<Buffer> {
    try {
      const { Body } = await this.s3.getObject({ ...this.object(key), Range: `bytes=${start}-${end - 1}` });
      yield* Body as Readable;
    } catch (error) {
      const isDamage = isNamed(error, 'NoSuchKey') || isNamed(error, 'InvalidRange');
      throw isDamage ? new DamagedDataError(`Stored object ${key} is missing or cut short`) : fail(error);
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
    await this.s3.putObject({ ...this.object(name, 'notes'), Body: body }).catch(fail);
  }

  getNote(name: string): Promise<Buffer | null> {
    return this.s3
      .getObject(this.object(name, 'notes'))
      .then(({ Body }) => buffer(Body as Readable))
      .catch(nullIfNamed('NoSuchKey'));
  }

  async check(): Promise<void> {
    const abortSignal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
    await this.s3.headBucket({ Bucket: this.settings.bucket }, { abortSignal }).catch(fail);
  }

  private async putStream(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void> {
    const request = new AbortController();
    const Body = Readable.from(body, { objectMode: false }).on('error', (error) => request.abort(error));
    try {
      await this.s3.putObject({ ...this.object(key), Body, ContentLength: bytes }, { abortSignal: request.signal });
      request.signal.throwIfAborted();
    } catch (error) {
      if (!request.signal.aborted) fail(error);
      // The body may have failed only after its last byte.
      await this.remove(key).catch(() => undefined);
      throw request.signal.reason;
    } finally {
      Body.destroy();
    }
  }

  private object(name: string, folder = 'objects'): { Bucket: string; Key: string } {
    return { Bucket: this.settings.bucket, Key: `${this.settings.prefix}${folder}/${name}` };
  }
}
