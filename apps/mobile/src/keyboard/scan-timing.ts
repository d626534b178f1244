import { mrnKey } from '@clinic-photos/domain';
import { mrnIn } from './layouts';
import type { Readings } from './layouts';

/** No person keeps up this pace, in milliseconds a key. */
const MACHINE_PACE_MS = 40;
const SLOWEST_PACE_MS = 300;
/** Even the fastest scanner's keys can arrive this far apart. */
const LEAST_BREAK_MS = 80;
const KEYS_THAT_SET_THE_PACE = 5;
/** Fewer keys show no rhythm. */
const LEAST_RHYTHM = 3;

export interface Stroke extends Readings {
  at: number;
  isShortcut: boolean;
}

export interface Scan {
  readings: Readings;
  /** The strokes before this one are a person's. */
  start: number;
  /** False where it cannot be told where the scan began: half an MRN could be another patient's. */
  isClear: boolean;
  /** A key that comes sooner than this after the scan is the scanner's too. */
  breakMs: number;
}

export interface ScanSetting {
  /** When Enter or Tab came. */
  endAt: number;
  focus: 'page' | 'field' | 'mrnField';
  isKnownMrn: (mrn: string) => boolean;
}

function readingsOf(strokes: readonly Stroke[]): Readings {
  return {
    characters: strokes.map(({ characters }) => characters).join(''),
    usKeys: strokes.map(({ usKeys }) => usKeys).join(''),
  };
}

const mrnsIn = (strokes: readonly Stroke[]): string[] =>
  Object.values({ ...readingsOf(strokes) }).flatMap((text) => mrnIn(text) ?? []);

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** Dictation software types as fast as a scanner, but a wristband holds mostly digits and capitals. */
export function isWording(strokes: readonly Stroke[]): boolean {
  const { characters, usKeys } = readingsOf(strokes);
  return [characters, usKeys].every((text) => count(text, /\p{Ll}/gu) > count(text, /\d/g));
}

function gapsIn(times: readonly number[]): number[] {
  return times.slice(1).map((at, index) => at - (times[index] ?? at));
}

function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? Infinity;
}

const timesOf = (strokes: readonly Stroke[]): number[] => strokes.map(({ at }) => at);

/** Whether these look like the start of a fast scan. */
export function isMachineBurst(strokes: readonly Stroke[]): boolean {
  return median(gapsIn(timesOf(strokes))) <= MACHINE_PACE_MS && !isWording(strokes);
}

function splitAtBreaks(strokes: readonly Stroke[], breakMs: number): Stroke[][] {
  const bursts: Stroke[][] = [];
  for (const [index, stroke] of strokes.entries()) {
    if (stroke.at - (strokes[index - 1]?.at ?? -Infinity) > breakMs) bursts.push([]);
    bursts.at(-1)?.push(stroke);
  }
  return bursts;
}

/** Finds the scan, if any, at the end of the keys that came before an Enter or a Tab. */
export function findScan(strokes: readonly Stroke[], { endAt, focus, isKnownMrn }: ScanSetting): Scan | null {
  const pace = median(gapsIn([...timesOf(strokes), endAt]).slice(-KEYS_THAT_SET_THE_PACE));
  if (pace > SLOWEST_PACE_MS) return null;
  const isFast = pace <= MACHINE_PACE_MS;
  const breakMs = Math.max(LEAST_BREAK_MS, 1.5 * pace + 20);
  const bursts = splitAtBreaks(strokes, breakMs);

  // A remote desktop can stall a scan, which then comes in several bursts.
  let first = bursts.length - 1;
  for (let index = first - 1; isFast && index >= 0 && !isWording(bursts[index] ?? []); index -= 1) {
    if (isMachineBurst(bursts[index] ?? [])) first = index;
  }
  const before = bursts[first - 1] ?? [];
  const wereShortcuts = before.every(({ isShortcut }) => isShortcut) && (isFast || before.length === 1);
  const startsClearly = before.length === 0 || wereShortcuts || isWording(before);
  const tail = bursts.slice(first).flat();
  // Where the timing cannot tell, the patients may: all of the keys name one, and the last burst alone names nobody.
  const isAllScanned = !startsClearly && mrnsIn(strokes).some(isKnownMrn) && !mrnsIn(tail).some(isKnownMrn);
  const scanned = isAllScanned ? strokes : tail;
  const isClear = startsClearly || isAllScanned;

  const readings = readingsOf(scanned);
  const mrns = mrnsIn(scanned);
  const isKnown = mrns.some(isKnownMrn);
  const hasDigit = /\d/.test(readings.characters + readings.usKeys);
  const gaps = gapsIn([...timesOf(scanned), endAt]);
  const keepsPace = (tolerance: number): boolean =>
    gaps.filter((gap) => Math.abs(gap - pace) <= tolerance * pace).length >= 0.75 * gaps.length;
  const scan = { readings, start: strokes.length - scanned.length, isClear, breakMs };

  if (scanned.length < (isFast ? 2 : LEAST_RHYTHM) || (!isKnown && isWording(scanned))) return null;
  if (focus === 'page') {
    if (isFast || isKnown || keepsPace(0.3)) return scan;
    return hasDigit && !scanned[0]?.isShortcut ? { ...scan, isClear: false } : null;
  }
  // People type in fields, so a scan needs more proof there.
  if (isFast) return isKnown || (hasDigit && scanned.length >= LEAST_RHYTHM) ? scan : null;
  if (focus === 'mrnField' && mrnKey(readings.characters) === mrnKey(readings.usKeys)) return null;
  if (isKnown) return pace <= 2 * MACHINE_PACE_MS || keepsPace(0.3) ? scan : null;
  return hasDigit && mrns.length > 0 && keepsPace(0.12) ? scan : null;
}
