import { describeBrowser } from '../web/device';
import { watchBackground } from './background';
import type { HideFromSwitcher, WatchAbsence } from './types';

const CHECK_EVERY_MS = 1000;
const SIGNS_OF_LIFE = ['pointerdown', 'pointermove', 'keydown', 'wheel', 'input', 'drop'];

// By the wall clock, since timers stand still while a computer sleeps.
const watchIdleness: WatchAbsence = (limitMs, onAway) => {
  let seenAt = Date.now();
  function check(): void {
    if (Math.abs(Date.now() - seenAt) >= limitMs) onAway();
  }
  function notice(): void {
    // First, or the touch that wakes a computer would count as having stayed.
    check();
    seenAt = Date.now();
  }
  const subscription = new AbortController();
  const options = { capture: true, passive: true, signal: subscription.signal };
  for (const name of SIGNS_OF_LIFE) window.addEventListener(name, notice, options);
  document.addEventListener('visibilitychange', check, options);
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => {
    clearInterval(timer);
    subscription.abort();
  };
};

// A tablet's browser is often a ward's shared screen, so it locks as a desk does.
export const watchAbsence = describeBrowser(navigator).kind === 'phone' ? watchBackground : watchIdleness;

// A page has no say in how its window is previewed.
export const hideFromSwitcher: HideFromSwitcher = () => Promise.resolve();
