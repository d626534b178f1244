import { createHash, randomUUID } from 'node:crypto';
import type {
  Change,
  ChangeType,
  Device,
  Episode,
  EpisodeDetails,
  Media,
  MediaDetails,
  Patient,
  PatientDetails,
  RecordOf,
  SyncPage,
  Tokens,
  UploadTarget,
} from '@clinic-photos/domain';

export class ApiRefusal extends Error {
  constructor(
    call: string,
    readonly status: number,
    readonly code: string,
    reason: string,
  ) {
    super(`${call}: ${status} ${code}: ${reason}`);
  }
}

export type FileDetails = Partial<Omit<MediaDetails, 'episodeId' | 'patientId'>>;

export function sha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The public HTTP API, as one person on one device, or as nobody. */
export class ApiClient {
  constructor(
    readonly url: string,
    private tokens?: Tokens,
  ) {}

  get authorization(): string | undefined {
    return this.tokens && `Bearer ${this.tokens.accessToken}`;
  }

  /** Sends the body as it is, and gives the answer whatever its status. */
  async send(method: string, route: string, body?: string | Uint8Array): Promise<Response> {
    const response = await this.sendOnce(method, route, body);
    if (response.status !== 401 || !this.tokens) return response;
    const { refreshToken } = this.tokens;
    const refreshed = await new ApiClient(this.url).send('POST', '/auth/refresh', JSON.stringify({ refreshToken }));
    if (!refreshed.ok) return response;
    this.tokens = (await refreshed.json()) as Tokens;
    return this.sendOnce(method, route, body);
  }

  async get<Answer>(route: string): Promise<Answer> {
    return (await (await this.succeed('GET', route)).json()) as Answer;
  }

  async post<Answer>(route: string, body: object = {}): Promise<Answer> {
    const text = await (await this.succeed('POST', route, JSON.stringify(body))).text();
    return (text ? JSON.parse(text) : undefined) as Answer;
  }

  async download(route: string): Promise<Buffer> {
    return Buffer.from(await (await this.succeed('GET', route)).arrayBuffer());
  }

  /** The latest state of every record of one type that this person may sync. */
  async records<Type extends ChangeType>(type: Type): Promise<RecordOf<Type>[]> {
    const latest = new Map<string, Change['record']>();
    let page: SyncPage | undefined;
    do {
      page = await this.get<SyncPage>(page ? `/sync?since=${encodeURIComponent(page.cursor)}` : '/sync');
      for (const change of page.changes) if (change.type === type) latest.set(change.record.id, change.record);
    } while (page.hasMore);
    return [...latest.values()] as RecordOf<Type>[];
  }

  async devices(): Promise<Device[]> {
    return (await this.get<{ items: Device[] }>('/devices')).items;
  }

  async approveDevice(id: string): Promise<void> {
    await this.post(`/devices/${id}/approve`);
  }

  addPatient(details: PatientDetails): Promise<Patient> {
    return this.post('/patients', { id: randomUUID(), ...details });
  }

  addEpisode(patient: Pick<Patient, 'id'>, details: EpisodeDetails): Promise<Episode> {
    return this.post('/episodes', { id: randomUUID(), patientId: patient.id, ...details });
  }

  /** Files a pre photo taken now, unless the details say otherwise, and uploads it. */
  async addFile(episode: Pick<Episode, 'id' | 'patientId'>, bytes: Buffer, details: FileDetails = {}): Promise<Media> {
    const { id, uploadUrl } = await this.post<UploadTarget>('/media', {
      id: randomUUID(),
      episodeId: episode.id,
      patientId: episode.patientId,
      kind: 'photo',
      phase: 'pre',
      capturedAt: new Date().toISOString(),
      sha256: sha256(bytes),
      bytes: bytes.length,
      ...details,
    });
    await this.succeed('PUT', uploadUrl, bytes);
    return this.get(`/media/${id}`);
  }

  private async succeed(method: string, route: string, body?: string | Uint8Array): Promise<Response> {
    const response = await this.send(method, route, body);
    if (response.ok) return response;
    const { code, message } = (await response.json()) as { code: string; message: string };
    throw new ApiRefusal(`${method} ${route}`, response.status, code, message);
  }

  private sendOnce(method: string, route: string, body?: string | Uint8Array): Promise<Response> {
    const headers = new Headers();
    if (this.authorization) headers.set('authorization', this.authorization);
    if (body !== undefined) {
      headers.set('content-type', typeof body === 'string' ? 'application/json' : 'application/octet-stream');
    }
    return fetch(new URL(route, this.url), { method, headers, body: body as BodyInit | undefined });
  }
}
