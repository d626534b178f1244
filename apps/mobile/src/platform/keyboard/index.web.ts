import type { HoldFocus, KeyPress, OnKeyPress, OnPointerPress } from './types';

export type { KeyPress } from './types';

const GROUP_SEPARATOR = '\x1d';

function focusOf(target: EventTarget | null): KeyPress['focus'] {
  if (!(target instanceof Element)) return 'page';
  if (target.matches('[role="slider"], input[type="range"]')) return 'slider';
  return target.matches('input, textarea, select') ? 'field' : 'page';
}

/** Null for the browser's own shortcuts. AltGr, which types characters, reads as Ctrl with Alt. */
function keyOf({ key, ctrlKey, altKey, metaKey, isComposing }: KeyboardEvent): string | null {
  // How a scanner types the separator between a barcode's fields.
  if (ctrlKey && !altKey && key === ']') return GROUP_SEPARATOR;
  // Autofill sends events with no key.
  return metaKey || ctrlKey !== altKey || isComposing || !key ? null : key;
}

export const onKeyPress: OnKeyPress = (listener) => {
  const subscription = new AbortController();
  const options = { capture: true, signal: subscription.signal };
  let escape: KeyPress | null = null;

  function onDown(event: KeyboardEvent): void {
    const key = keyOf(event);
    if (key === null) return;
    const press: KeyPress = {
      key,
      at: event.timeStamp,
      focus: focusOf(event.target),
      inDialog: document.querySelector('[aria-modal="true"]') !== null,
      consume() {
        event.preventDefault();
        event.stopPropagation();
      },
    };
    if (key !== 'Escape') return listener(press);
    escape = press;
    if (press.focus === 'field' && !press.inDialog) (event.target as HTMLElement).blur();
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
    // A field would swallow the next scan, and raise a touch screen's keyboard.
    (last?.isConnected && focusOf(last) !== 'field' ? last : screen).focus({ preventScroll: true });
  }
  const follow = ({ target }: FocusEvent): void => void lastFocused.set(screen, target as HTMLElement);
  screen.addEventListener('focusin', follow);
  return () => screen.removeEventListener('focusin', follow);
};
