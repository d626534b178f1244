import type { KeyPress } from '@/platform/keyboard';

/** A scanner's next key comes sooner than this, so a character waits this long before it counts as a shortcut. */
export const SCANNER_GAP_MS = 80;
/** Generous, since a remote desktop delays keys, and half an MRN could be another patient's. */
const SCAN_PAUSE_MS = 1000;
const MAX_SCAN_LENGTH = 1024;
/** No wristband starts with these, so they need not wait. */
const IMMEDIATE = new Set(['/', '?']);
const SCAN_ENDINGS = new Set(['Enter', 'Tab']);

export interface KeyTargets {
  shortcutFor(key: string): (() => unknown) | undefined;
  onScan(payload: string): void;
}

/** Tells a person's shortcuts from a USB scanner, which types a barcode's characters and then Enter or Tab. */
export class KeyRouter {
  private typed = '';
  /** The end of `typed` that has not run as shortcuts. */
  private waiting = '';
  private lastAt = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private inDialog = false;

  constructor(private readonly targets: KeyTargets) {}

  press(press: KeyPress): void {
    const { key, at, focus } = press;
    if (key === 'Shift' || key === 'CapsLock' || key === 'Control' || key === 'AltGraph') return;
    if (focus === 'field' || at - this.lastAt > SCAN_PAUSE_MS) this.forget();
    if (focus === 'field') return;
    this.lastAt = at;
    this.inDialog = press.inDialog;

    if (SCAN_ENDINGS.has(key) && this.waiting !== '' && this.typed.length > 1) {
      const payload = this.typed;
      this.forget();
      press.consume();
      this.targets.onScan(payload);
    } else if (key.length === 1 && (this.waiting !== '' || !(key === ' ' || IMMEDIATE.has(key)))) {
      if (this.waiting !== '') press.consume();
      this.hold(key);
    } else {
      this.runWaiting();
      this.forget();
      const shortcut = focus === 'slider' && key !== 'Escape' ? undefined : this.shortcutFor(key);
      if (!shortcut) return;
      press.consume();
      void shortcut();
    }
  }

  forget(): void {
    clearTimeout(this.timer);
    this.typed = this.waiting = '';
  }

  private shortcutFor(key: string): (() => unknown) | undefined {
    return this.inDialog ? undefined : this.targets.shortcutFor(key.length === 1 ? key.toLowerCase() : key);
  }

  private hold(character: string): void {
    if (this.typed.length < MAX_SCAN_LENGTH) {
      this.typed += character;
      this.waiting += character;
    }
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.runWaiting(), SCANNER_GAP_MS);
  }

  /** Also for a click, which must not overtake the key that came before it. */
  runWaiting(): void {
    const shortcuts = [...this.waiting].map((character) => this.shortcutFor(character));
    if (shortcuts.includes(undefined)) return;
    this.waiting = '';
    for (const shortcut of shortcuts) void shortcut?.();
  }
}
