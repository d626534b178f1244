import { once } from 'node:events';
import net, { type Socket } from 'node:net';
import tls from 'node:tls';
import dimse, { type Dataset } from 'dcmjs-dimse';
import pLimit from 'p-limit';
import { BridgeError, codeOf, Outage } from '../errors';
import type { PacsSettings } from './settings';

const { PresentationContextResult, TransferSyntax } = dimse.constants;

export const PHOTO_CLASS = '1.2.840.10008.5.1.4.1.1.77.1.4';
export const NOTE_CLASS = '1.2.840.10008.5.1.4.1.1.88.59';
export const JPEG: string = TransferSyntax.JpegBaseline;
export const UNCOMPRESSED: string[] = [TransferSyntax.ExplicitVRLittleEndian, TransferSyntax.ImplicitVRLittleEndian];

const MOST_ASSOCIATIONS = 3;
const CONNECT_TIMEOUT_MS = 10_000;
const STORE_TIMEOUT_MS = 30_000;
const IDLE_MS = 2000;
/** Success, and the warnings with which a PACS says that it has stored the object all the same (PS3.4 B.2.3). */
const STORED = [0x0000, 0xb000, 0xb006, 0xb007];

// Its messages can quote a dataset.
dimse.log.disableAll(false);

/** The PACS answered that it has not stored the object. */
export class Refused extends BridgeError {}

/** One open association. The library's client takes no socket of ours, and ends after a fixed list of requests. */
export class Association {
  private readonly peer: InstanceType<typeof dimse.Scp>;
  private accepted?: InstanceType<typeof dimse.association.Association>;
  private cause?: string;

  constructor(
    private readonly socket: Socket,
    private readonly settings: PacsSettings,
  ) {
    this.peer = new dimse.Scp(socket.setNoDelay(), {
      connectTimeout: STORE_TIMEOUT_MS,
      associationTimeout: CONNECT_TIMEOUT_MS,
      pduTimeout: STORE_TIMEOUT_MS,
      datasetWriteOptions: { fragmentMultiframe: false },
    });
    socket.prependListener('error', (error) => this.fail(codeOf(error)));
    this.peer.on('networkError', () => this.fail('it stopped answering'));
    this.peer.on('abort', () => this.fail('it broke off'));
    this.peer.on('associationRejected', () => this.fail('it rejected the AE titles, or is busy'));
    this.peer.on('associationReleaseResponse', () => socket.destroy());
  }

  get isOpen(): boolean {
    return this.accepted !== undefined && this.socket.writable && !this.socket.destroyed;
  }

  private get problem(): string {
    return this.cause ?? 'it closed the connection';
  }

  async open(): Promise<void> {
    const { ownTitle, title } = this.settings;
    const proposal = new dimse.association.Association(ownTitle, title);
    for (const [sopClass, syntaxes] of [
      [PHOTO_CLASS, [JPEG]],
      [PHOTO_CLASS, UNCOMPRESSED],
      [NOTE_CLASS, UNCOMPRESSED],
    ] as const) {
      const context = proposal.addPresentationContext(sopClass);
      for (const syntax of syntaxes) proposal.addTransferSyntaxToPresentationContext(context, syntax);
    }
    const timer = setTimeout(() => this.fail('it does not answer'), CONNECT_TIMEOUT_MS);
    void once(this.socket, this.settings.tls ? 'secureConnect' : 'connect').then(
      () => this.peer.sendAssociationRequest(proposal),
      () => undefined,
    );
    this.accepted = await this.answer<typeof proposal>((resolve) => this.peer.once('associationAccepted', resolve));
    clearTimeout(timer);
    if (!this.accepted) throw new Outage(`The PACS cannot be reached: ${this.problem}`);
  }

  /** The transfer syntaxes in which the PACS takes this class. */
  syntaxesFor(sopClass: string): string[] {
    return (this.accepted?.getPresentationContexts() ?? [])
      .map(({ context }) => context)
      .filter((context) => context.getAbstractSyntaxUid() === sopClass)
      .filter((context) => context.getResult() === PresentationContextResult.Accept)
      .flatMap((context) => context.getAcceptedTransferSyntaxUid() ?? []);
  }

  /** Resolves only on this object's own status. A connection that merely closes proves nothing. */
  async store(dataset: Dataset): Promise<void> {
    const request = new dimse.requests.CStoreRequest(dataset);
    const status = await this.answer<number>((resolve) => {
      request.on('response', (response: InstanceType<typeof dimse.responses.CStoreResponse>) => {
        // The library is ready for the next request only once it has finished with this answer.
        setImmediate(resolve, response.getStatus());
      });
      this.peer.sendRequests(request);
    });
    if (status === undefined) throw new BridgeError(`The PACS did not confirm a photo: ${this.problem}`);
    const code = status.toString(16).toUpperCase().padStart(4, '0');
    if (!STORED.includes(status)) throw new Refused(`The PACS refused to store, with status ${code}`);
  }

  release(): void {
    this.peer.sendAssociationReleaseRequest();
    this.peer.close();
  }

  fail(problem: string): void {
    this.cause ??= problem;
    this.socket.destroy();
  }

  /** Undefined where the connection ends first. */
  private answer<Result>(ask: (resolve: (result: Result) => void) => void): Promise<Result | undefined> {
    if (this.socket.destroyed) return Promise.resolve(undefined);
    let onClose = (): void => undefined;
    return new Promise<Result | undefined>((resolve) => {
      onClose = () => void setImmediate(resolve, undefined);
      this.socket.once('close', onClose);
      ask(resolve);
    }).finally(() => this.socket.off('close', onClose));
  }
}

/** Keeps a few associations open while there is work, and makes do with fewer where the PACS allows no more. */
export class Associations {
  private readonly limit = pLimit(MOST_ASSOCIATIONS);
  private readonly idle = new Map<Association, NodeJS.Timeout>();
  private readonly busy = new Set<Association>();
  private isClosed = false;

  constructor(private readonly settings: PacsSettings) {}

  async use<Result>(work: (association: Association) => Promise<Result> | Result): Promise<Result> {
    const done = await this.limit(async () => {
      const association = await this.take();
      if (!association) return null;
      try {
        return { result: await work(association) };
      } finally {
        this.busy.delete(association);
        if (association.isOpen)
          this.idle.set(
            association,
            setTimeout(() => this.retire(association), IDLE_MS),
          );
      }
    });
    return done ? done.result : this.use(work);
  }

  /** Opens an association only where none is open. */
  async syntaxesFor(sopClass: string): Promise<string[]> {
    const open = [...this.idle.keys(), ...this.busy].find(({ isOpen }) => isOpen);
    return open?.syntaxesFor(sopClass) ?? this.use((association) => association.syntaxesFor(sopClass));
  }

  close(): void {
    this.isClosed = true;
    for (const association of this.idle.keys()) this.retire(association);
    for (const association of this.busy) association.fail('the bridge is stopping');
  }

  private retire(association: Association): void {
    clearTimeout(this.idle.get(association));
    this.idle.delete(association);
    if (association.isOpen) association.release();
    if (this.idle.size + this.busy.size === 0) this.limit.concurrency = MOST_ASSOCIATIONS;
  }

  /** Null where another association must be waited for. */
  private async take(): Promise<Association | null> {
    if (this.isClosed) throw new Outage('The bridge is stopping');
    for (const [association, timer] of this.idle) {
      clearTimeout(timer);
      this.idle.delete(association);
      if (!association.isOpen) continue;
      this.busy.add(association);
      return association;
    }
    const { host, port, tls: secure } = this.settings;
    const servername = net.isIP(host) ? undefined : host;
    const socket = secure ? tls.connect({ host, port, servername, ...secure }) : net.connect({ host, port });
    const association = new Association(socket, this.settings);
    this.busy.add(association);
    try {
      await association.open();
      return association;
    } catch (error) {
      this.busy.delete(association);
      if (this.busy.size + this.idle.size === 0) throw error;
      this.limit.concurrency = this.busy.size + this.idle.size;
      return null;
    }
  }
}
