import { DAY_MS } from '@clinic-photos/domain';
import type { Ports } from '../ports';

/** Kept free for new shots. */
export const RESERVE_BYTES = 300 * 1024 * 1024;

/** The room left on the device. Chromium reports 10 GB whatever is left, so a refused write outranks the report for a day. */
export class FreeSpace {
  private full: { at: number; usedBytes: number } | null = null;

  constructor(
    private readonly ports: Pick<Ports, 'cache' | 'clock'>,
    private readonly usedBytes: () => number,
  ) {}

  async bytes(): Promise<number> {
    const reported = await this.ports.cache.freeBytes();
    const { full } = this;
    if (!full || Math.abs(this.ports.clock.now() - full.at) > DAY_MS) return reported;
    return Math.min(reported, full.usedBytes - this.usedBytes());
  }

  async noteRefusedWrite(): Promise<void> {
    if ((await this.ports.cache.freeBytes()) < RESERVE_BYTES) return;
    this.full = { at: this.ports.clock.now(), usedBytes: this.usedBytes() };
  }
}
