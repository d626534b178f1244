import type { KeyPress, TypingField } from '@/platform/keyboard/types';
import { usCharacter } from './layouts';
import { findScan, isMachineBurst, isWording } from './scan-timing';
import type { Scan, Stroke } from './scan-timing';

/** A slow scanner's next key comes sooner than this, so a character waits this long before it counts as a shortcut. */
export const SCANNER_GAP_MS = 150;
/** Generous, since a remote desktop delays keys, and half an MRN could be another patient's. */
const SCAN_PAUSE_MS = 1000;
const MAX_SCAN_LENGTH = 1024;
/** No wristband starts with these, so they need not wait. */
const IMMEDIATE = new Set([' ', '/', '?']);
const SCAN_ENDINGS = new Set(['Enter', 'Tab']);
const MODIFIERS = new Set(['Shift', 'CapsLock', 'Control', 'Alt', 'AltGraph']);

export interface HeardScan extends Scan {
  /** The field that asked for an MRN, if the caret was in one. It holds what it held before the scan. */
  mrnField: TypingField | null;
  ending: string;
}

export interface KeyTargets {
  shortcutFor(key: string): (() => unknown) | undefined;
  /** Runs a shortcut, and gives the field that it put the caret in. */
  run(shortcut: () => unknown): TypingField | null;
  isKnownMrn(mrn: string): boolean;
  onScan(scan: HeardScan): void;
}

/** With the field as it was before the key. */
type Heard = Stroke & { field: TypingField | null };

/** Tells a person's keys from a USB scanner, which types a barcode's characters and then Enter or Tab. */
export class KeyRouter {
  private strokes: Heard[] = [];
  /** The last strokes, where no field took them and they have not run as shortcuts. */
  private waiting: Heard[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private scanEndsAt = -Infinity;
  private inDialog = false;

  constructor(private readonly targets: KeyTargets) {}

  press(press: KeyPress): void {
    const { key, at } = press;
    if (MODIFIERS.has(key)) return;
    if (at - (this.strokes.at(-1)?.at ?? at) > SCAN_PAUSE_MS) this.forget();
    this.inDialog = press.inDialog;

    if (SCAN_ENDINGS.has(key)) {
      // Some scanners send two endings, and the second would submit a form.
      if ((this.strokes.length === 0 && at < this.scanEndsAt) || this.endScan(press)) return press.consume();
    } else if (key.length === 1 || key === 'Dead') {
      // A key that is held down is as fast as a scanner.
      if (press.repeats) this.strokes = [];
      if (press.field || this.waiting.length > 0 || !IMMEDIATE.has(key)) return this.hear(press);
    }

    const opened = this.runWaiting();
    this.forget();
    if (opened && key === 'Enter') {
      press.consume();
      return opened.submit();
    }
    if (opened || press.field || (press.onSlider && key !== 'Escape')) return;
    const shortcut = this.shortcutFor(key);
    if (!shortcut) return;
    press.consume();
    void shortcut();
  }

  forget(): void {
    clearTimeout(this.timer);
    this.strokes = [];
    this.waiting = [];
  }

  /**
   * Runs the waiting keys as a person's, also for a click, which must not overtake them. Where one of them puts the
   * caret in a field, the rest are typed there, and that field is returned.
   */
  runWaiting(): TypingField | null {
    const keys = this.waiting.map(({ characters }) => characters);
    // A scan that has stalled.
    if (isMachineBurst(this.waiting) && !this.waiting.every(({ isShortcut }) => isShortcut)) return null;
    this.waiting = [];
    for (const [index, key] of keys.entries()) {
      const shortcut = this.shortcutFor(key);
      const field = shortcut && this.targets.run(shortcut);
      if (!field) continue;
      field.insert(keys.slice(index + 1).join(''));
      return field;
    }
    return null;
  }

  private shortcutFor(key: string): (() => unknown) | undefined {
    return this.inDialog ? undefined : this.targets.shortcutFor(key.length === 1 ? key.toLowerCase() : key);
  }

  private hear(press: KeyPress): void {
    const { key, code, shift, at, field } = press;
    const characters = key === 'Dead' ? '' : key;
    const isShortcut = !field && !!this.shortcutFor(key);
    const stroke = { characters, usKeys: usCharacter(characters, code, shift), at, isShortcut, field };
    this.strokes = [...this.strokes.slice(1 - MAX_SCAN_LENGTH), stroke];
    if (field) return;
    if (this.waiting.length > 0) press.consume();
    if (this.waiting.length < MAX_SCAN_LENGTH) this.waiting.push(stroke);
    clearTimeout(this.timer);
    if (press.repeats || (key === ' ' && isWording(this.waiting))) this.runWaiting();
    else this.timer = setTimeout(() => this.runWaiting(), SCANNER_GAP_MS);
  }

  private endScan({ key: ending, at: endAt, field }: KeyPress): boolean {
    const scan = findScan(this.strokes, {
      endAt,
      focus: field ? (field.asksForMrn ? 'mrnField' : 'field') : 'page',
      isKnownMrn: (mrn) => this.targets.isKnownMrn(mrn),
    });
    if (!scan) return false;
    const typedInto = this.strokes.slice(scan.start).find((stroke) => stroke.field)?.field;
    typedInto?.restore();
    this.forget();
    this.scanEndsAt = endAt + scan.breakMs;
    this.targets.onScan({ ...scan, ending, mrnField: typedInto?.asksForMrn ? typedInto : null });
    return true;
  }
}
