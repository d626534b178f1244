import pg from 'pg';

const GOODBYE_MS = 1000;

/** A client that ends even when the other side has gone silent, where pg's own waits for an answer for ever. */
export class PostgresClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super(config);
    // A lost connection fails its query. Unheard, its event would end the process.
    this.on('error', () => undefined);
  }

  override end(onEnded?: (error: Error) => void): Promise<void> {
    setTimeout(() => this.connection.stream.destroy(), GOODBYE_MS).unref();
    return onEnded ? Promise.resolve(super.end(onEnded)) : super.end();
  }
}
