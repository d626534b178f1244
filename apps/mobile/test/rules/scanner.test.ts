import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { KeyRouter, SCANNER_GAP_MS } from '@/keyboard/key-router';
import { chooseReading, usCharacter } from '@/keyboard/layouts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const KNOWN = ['2301', '12301', 'Z1001', 'QC-157', '157'];
const HUMAN_GAPS = [140, 95, 210, 70, 165, 120, 260];

/** A page with shortcuts, of which `x` puts the caret in a field. */
function desk({ text = null, asksForMrn = false } = {}) {
  const state = { heard: [], text, submitted: false };
  function field() {
    if (state.text === null) return null;
    const before = state.text;
    return {
      asksForMrn,
      restore: () => (state.text = before),
      insert: (typed) => (state.text += typed),
      submit: () => (state.submitted = true),
    };
  }
  const shortcuts = ['c', '-', '1', '2', '3', '0', '/', 'ArrowLeft'];
  const router = new KeyRouter({
    shortcutFor: (key) =>
      key === 'x' ? () => (state.text = '') : shortcuts.includes(key) ? () => state.heard.push(key) : undefined,
    run: (shortcut) => (shortcut(), field()),
    isKnownMrn: (mrn) => KNOWN.includes(mrn),
    onScan: ({ readings, isClear, mrnField }) =>
      state.heard.push(isClear ? `${mrnField ? 'fill' : 'scan'} ${readings.characters}` : 'unclear'),
  });
  function type(keys, gaps: number | number[] = 5, more = {}) {
    for (const [index, key] of [...keys].entries()) {
      let consumed = false;
      const press = { key, code: '', at: Date.now(), field: field(), consume: () => (consumed = true), ...more };
      router.press(press);
      if (!consumed && press.field && key.length === 1) state.text += key;
      if (!consumed && press.field && key === 'Enter') state.submitted = true;
      vi.advanceTimersByTime(Array.isArray(gaps) ? gaps[index % gaps.length] : gaps);
    }
  }
  return { state, type, wait: (ms) => vi.advanceTimersByTime(ms) };
}

describe.each([1, 5, 30, 60, 110, 140])('a scanner at %i ms a key', (pace) => {
  test.each(['Enter', 'Tab'])('that ends with %s is one look-up, and none of its keys is a shortcut', (end) => {
    const { state, type, wait } = desk();
    type([...'C-1/1', end, 'Enter'], pace);
    type([...'2301', end], pace);
    wait(2000);
    expect(state.heard).toEqual(['scan C-1/1', 'scan 2301']);
  });

  test.each([300, 600, 990])('is told from a shortcut pressed %i ms before it', (pause) => {
    const { state, type } = desk();
    type('1', pause);
    type([...'2301', 'Enter'], pace);
    expect(state.heard).toEqual(['1', 'scan 2301']);
  });

  test.each(['Z1001', 'NEW-77'])('neither edits nor submits a field, with %s', (mrn) => {
    const { state, type, wait } = desk({ text: '' });
    type('Knee', HUMAN_GAPS);
    wait(300);
    type([...mrn, 'Enter', 'Enter'], pace);
    expect(state).toEqual({ heard: [`scan ${mrn}`], text: 'Knee', submitted: false });
  });

  test('is never cut short by a pause after its first key', () => {
    const { state, type } = desk();
    type('9', 500);
    type([...'2301', 'Enter'], pace);
    type('Z', 500);
    type([...'1001', 'Enter'], pace);
    expect(state.heard).toEqual(['unclear', 'scan Z1001']);
  });
});

test('a scanner too slow for the shortcuts to wait is still heard', () => {
  const { state, type } = desk();
  type([...'QC-157', 'Enter'], 250);
  expect(state.heard.at(-1)).toBe('scan QC-157');
});

test('a scan that a remote desktop stalls is read whole if it is fast, and never in part', () => {
  for (const [pace, heard] of [
    [5, 'scan QC-157'],
    [110, 'unclear'],
  ]) {
    const { state, type, wait } = desk();
    type('QC-', pace);
    wait(600);
    type([...'157', 'Enter'], pace);
    expect(state.heard.at(-1)).toBe(heard);
  }
});

test('a field that asks for an MRN is given the scan', () => {
  const { state, type } = desk({ text: '', asksForMrn: true });
  type([...']C1QC-157', 'Enter']);
  expect(state).toEqual({ heard: ['fill ]C1QC-157'], text: '', submitted: false });
});

describe.each([
  ['a person', HUMAN_GAPS],
  ['a steady typist', 100],
  ['dictation', 1],
])('what %s types', (_who, gaps) => {
  test.each(['Swelling', 'Botox 4 units', '2 ml'])('stays in its field: %s', (note) => {
    const { state, type } = desk({ text: '' });
    type([...note, 'Enter'], gaps);
    expect(state).toEqual({ heard: [], text: note, submitted: true });
  });

  test.each(['Swelling', 'Botox 4 units'])('reaches the field that the key before it opens: %s', (note) => {
    const { state, type } = desk();
    type([...`X${note}`, 'Enter'], gaps);
    expect(state).toEqual({ heard: [], text: note, submitted: true });
  });
});

test.each(['01061980', '2301', '4U'])('a person’s %s in a field is no scan', (digits) => {
  const { state, type } = desk({ text: '' });
  type([...digits, 'Enter'], HUMAN_GAPS);
  expect(state).toEqual({ heard: [], text: digits, submitted: true });
});

test('a key that is held down is no scan', () => {
  const { state, type } = desk({ text: '' });
  type('00000', 30, { repeats: true });
  type(['Enter']);
  expect(state).toEqual({ heard: [], text: '00000', submitted: true });
});

test('a person’s keys are shortcuts, except on a slider and in a dialog', () => {
  const { state, type } = desk();
  type(['/', 'C', '1', 'Enter', 'ArrowLeft'], SCANNER_GAP_MS + 1);
  type(['ArrowLeft'], 5, { onSlider: true });
  type(['/', 'c'], 200, { inDialog: true });
  expect(state.heard).toEqual(['/', 'c', '1', 'ArrowLeft']);
});

describe('keyboard layouts', () => {
  const DIGITS = ['Digit1', 'Digit0', 'Digit0', 'Digit1'];
  const SHIFTED_DIGITS = DIGITS.map((code) => `+${code}`);
  /** A key with a plus is pressed with Shift. */
  function read(characters, codes) {
    const usKeys = codes.map((code, at) => usCharacter(characters[at], code.replace('+', ''), code.startsWith('+')));
    return { characters, usKeys: usKeys.join('') };
  }

  test.each([
    ['US', 'US', 'Y1001', ['+KeyY', ...DIGITS], 'Y1001'],
    ['US', 'French', 'Q&àà&', ['+KeyA', ...DIGITS], 'A1001'],
    ['French', 'French', 'A1001', ['+KeyQ', ...SHIFTED_DIGITS], 'A1001'],
    ['US', 'German', 'Zß1001', ['+KeyY', 'Minus', ...DIGITS], 'Y-1001'],
    ['German', 'German', 'Y-1001', ['+KeyZ', 'Slash', ...DIGITS], 'Y-1001'],
    ['US', 'German', '+C11001', ['BracketRight', '+KeyC', 'Digit1', ...DIGITS], ']C11001'],
    ['US', 'Russian', 'Н1001', ['+KeyY', ...DIGITS], 'Y1001'],
    ['number pad', 'French', '10', ['Numpad1', 'Numpad0'], '10'],
  ])('a %s scanner on a %s computer types %s', (_scanner, _computer, characters, codes, band) => {
    const readings = read(characters, codes);
    expect(readings[chooseReading(readings, null).reading]).toBe(band);
  });

  test('two possible MRNs need an answer, which holds until a scan refutes it', () => {
    const readings = read('Z1001', ['+KeyY', ...DIGITS]);
    expect(chooseReading(readings, null).reading).toBeNull();
    expect(readings[chooseReading(readings, 'usKeys').reading]).toBe('Y1001');
    expect(readings[chooseReading(readings, 'characters').reading]).toBe('Z1001');
    const fromAnotherScanner = read('Y-1001', ['+KeyZ', 'Slash', ...DIGITS]);
    expect(chooseReading(fromAnotherScanner, 'usKeys')).toEqual({ reading: 'characters', refutes: true });
  });
});
