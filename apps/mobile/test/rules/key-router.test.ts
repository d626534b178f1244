import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { KeyRouter, SCANNER_GAP_MS } from '@/keyboard/key-router';
import type { KeyPress } from '@/platform/keyboard';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function keyboard() {
  const heard: string[] = [];
  const router = new KeyRouter({
    shortcutFor: (key) => (['c', '-', '1', '/', 'ArrowLeft'].includes(key) ? () => heard.push(key) : undefined),
    onScan: (payload) => heard.push(`scan ${payload}`),
  });
  function type(keys: Iterable<string>, gapMs = 5, where: Partial<KeyPress> = {}) {
    for (const key of keys) {
      router.press({ key, at: Date.now(), focus: 'page', inDialog: false, consume() {}, ...where });
      vi.advanceTimersByTime(gapMs);
    }
  }
  return { heard, type };
}

test.each(['Enter', 'Tab'])('a scan that ends with %s is one look-up, and none of its keys is a shortcut', (end) => {
  const { heard, type } = keyboard();
  type(['Shift', ...'C-1/1', end, 'Enter']);
  vi.runAllTimers();
  expect(heard).toEqual(['scan C-1/1']);
});

test('a scan that a remote desktop stalls is still read whole', () => {
  const { heard, type } = keyboard();
  type('QC-');
  vi.advanceTimersByTime(600);
  type([...'157', 'Enter']);
  expect(heard).toEqual(['scan QC-157']);
});

test('a person’s keys are shortcuts, and Enter after them is no scan', () => {
  const { heard, type } = keyboard();
  type(['/', 'C', '1', 'Enter', 'ArrowLeft'], SCANNER_GAP_MS + 1);
  expect(heard).toEqual(['/', 'c', '1', 'ArrowLeft']);
});

test('a field keeps its keys, a slider its arrows, and a dialog stops shortcuts', () => {
  const { heard, type } = keyboard();
  type([...'QC-157', 'Enter', '/'], 5, { focus: 'field' });
  type(['ArrowLeft'], 5, { focus: 'slider' });
  type(['/', 'c'], 200, { inDialog: true });
  expect(heard).toEqual([]);
});
