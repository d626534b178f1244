import type { BrowserContext } from 'playwright-core';

/** Collects, for a whole test, the app's uncaught errors and its attempts to reach another host. */
export class Guard {
  readonly faults: string[] = [];

  constructor(private readonly origin: string) {}

  watch(context: BrowserContext): void {
    context.on('request', (request) => this.checkAddress(request.url()));
    context.on('weberror', (uncaught) =>
      this.faults.push(`Uncaught ${uncaught.error().stack || uncaught.error().message}`),
    );
    // A request that the page's own policy stops shows only in the console.
    context.on('console', (message) => {
      if (message.type() === 'error' && /Content.Security.Policy/.test(message.text()))
        this.faults.push(message.text());
    });
  }

  private checkAddress(address: string): void {
    const { protocol, origin } = new URL(address);
    if (protocol.startsWith('http') && origin !== this.origin) this.faults.push(`Request to another host: ${address}`);
  }
}
