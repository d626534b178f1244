import { CLOCK_SKEW_TOLERANCE_MS, DAY_MS } from '@clinic-photos/domain';

const LONGEST_BELIEVED_STEP_MS = 7 * DAY_MS;

export interface ClockReading {
  deviceTime: number;
  /** The server's time as last heard, plus every step forward that the device's clock has made since. */
  latest: number;
  /** The same without the steps that are not believed. */
  earliest: number;
  /** The longest step that could be true. It is believed once a longer one has come. */
  doubtedStep: number;
  /** When the clock was first set back, which hides the time that passed meanwhile. */
  setBackAt: number | null;
}

/**
 * The time for expiry, as a range around the server's. Offline, a clock that was set forward looks
 * the same as a device left in a drawer, so a jump counts only once the server confirms it.
 */
export class ExpiryClock {
  reading: ClockReading | null = null;

  constructor(private readonly deviceNow: () => number) {}

  /** Returns the time after which readings may have been too early, if any. */
  confirm(serverTime: number): number | null {
    const setBackAt = this.read()?.setBackAt ?? null;
    this.reading = {
      deviceTime: this.deviceNow(),
      latest: serverTime,
      earliest: serverTime,
      doubtedStep: 0,
      setBackAt: null,
    };
    return setBackAt;
  }

  /** Null until the server has been heard. */
  read(): ClockReading | null {
    if (!this.reading) return null;
    const { latest, earliest, doubtedStep, setBackAt } = this.reading;
    const deviceTime = this.deviceNow();
    const step = Math.max(0, deviceTime - this.reading.deviceTime);
    const isSetBack = this.reading.deviceTime - deviceTime > CLOCK_SKEW_TOLERANCE_MS;
    const believable = step > LONGEST_BELIEVED_STEP_MS ? 0 : step;
    this.reading = {
      deviceTime,
      latest: latest + step,
      earliest: earliest + Math.min(believable, doubtedStep),
      doubtedStep: Math.max(believable, doubtedStep),
      setBackAt: setBackAt ?? (isSetBack ? latest : null),
    };
    return this.reading;
  }
}
