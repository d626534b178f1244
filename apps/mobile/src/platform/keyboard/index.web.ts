import { flushSync } from 'react-dom';
import type { FieldAfter, HoldFocus, KeyPress, OnKeyPress, OnPointerPress, TypingField } from './types';

const GROUP_SEPARATOR = '\x1d';

type FieldElement = HTMLInputElement | HTMLTextAreaElement;

function isField(target: EventTarget | null): target is FieldElement {
  return target instanceof Element && target.matches('input:not([type="range"]), textarea, select');
}

function write(field: FieldElement, value: string): void {
  if (field.value === value) return;
  // React ignores a change that is made through the element's own `value`, which it wraps.
  Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

function typingField(field: EventTarget | null): TypingField | null {
  if (!isField(field)) return null;
  const { value, selectionStart, selectionEnd } = field;
  return {
    asksForMrn: /\bMRN\b/.test(field.getAttribute('aria-label') ?? ''),
    searches: field.enterKeyHint === 'search',
    restore() {
      write(field, value);
      // A date has no caret.
      if (typeof selectionStart === 'number') field.setSelectionRange(selectionStart, selectionEnd);
    },
    insert: (text) => write(field, value.slice(0, selectionStart ?? 0) + text + value.slice(selectionEnd ?? 0)),
    // Once React has drawn what was inserted.
    submit: () =>
      void setTimeout(() => field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }))),
  };
}

export const fieldAfter: FieldAfter = (action) => {
  void flushSync(action);
  return typingField(document.activeElement);
};

/** Null for the browser's own shortcuts. AltGr, which types characters, reads as Ctrl with Alt. */
function keyOf({ key, code, ctrlKey, altKey, metaKey, isComposing }: KeyboardEvent): string | null {
  // How a scanner types the separator between a barcode's fields.
  if (ctrlKey && !altKey && (key === ']' || code === 'BracketRight')) return GROUP_SEPARATOR;
  // Autofill sends events with no key.
  return metaKey || ctrlKey !== altKey || isComposing || !key ? null : key;
}

export const onKeyPress: OnKeyPress = (listener) => {
  const subscription = new AbortController();
  const options = { capture: true, signal: subscription.signal };
  let escape: KeyPress | null = null;

  function onDown(event: KeyboardEvent): void {
    const key = keyOf(event);
    if (key === null || !event.isTrusted) return;
    const { target } = event;
    const press: KeyPress = {
      key,
      at: event.timeStamp,
      code: key === GROUP_SEPARATOR ? '' : event.code,
      shift: event.shiftKey,
      repeats: event.repeat,
      field: typingField(target),
      onSlider: target instanceof Element && target.matches('[role="slider"], input[type="range"]'),
      inDialog: document.querySelector('[aria-modal="true"]') !== null,
      consume() {
        event.preventDefault();
        event.stopPropagation();
      },
    };
    if (key !== 'Escape') return listener(press);
    escape = press;
    if (isField(target) && !press.inDialog) target.blur();
  }

  // A dialog closes when Esc comes up, so one that Esc opened on the way down would close at once.
  function onUp({ key }: KeyboardEvent): void {
    if (key !== 'Escape' || !escape) return;
    const press = escape;
    escape = null;
    setTimeout(() => listener(press));
  }

  window.addEventListener('keydown', onDown, options);
  window.addEventListener('keyup', onUp, options);
  return () => subscription.abort();
};

export const onPointerPress: OnPointerPress = (listener) => {
  window.addEventListener('pointerdown', listener, true);
  return () => window.removeEventListener('pointerdown', listener, true);
};

const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

export const holdFocus: HoldFocus = (view) => {
  const screen = view as unknown as HTMLElement;
  screen.tabIndex = -1;
  if (!screen.contains(document.activeElement)) {
    const last = lastFocused.get(screen);
    // A field would swallow the shortcuts, and raise a touch screen's keyboard.
    (last?.isConnected && !isField(last) ? last : screen).focus({ preventScroll: true });
  }
  const follow = ({ target }: FocusEvent): void => void lastFocused.set(screen, target as HTMLElement);
  screen.addEventListener('focusin', follow);
  return () => screen.removeEventListener('focusin', follow);
};
