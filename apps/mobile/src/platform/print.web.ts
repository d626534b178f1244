import { sessionLock, untilUnlocked } from '@/engine/lock';
import type { Print } from './print';

let frame: HTMLIFrameElement | null = null;

// Safari returns from `print` before it has read the page, so the frame stays until it is printed, replaced or locked.
const discard = (): void => frame?.remove();
sessionLock.subscribe(discard);

export const print: Print = async ({ html }) => {
  await untilUnlocked();
  discard();
  const printed = (frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: 'Printout',
    inert: true,
  }));
  printed.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => document.body.appendChild(printed).addEventListener('load', resolve));
  printed.contentWindow?.addEventListener('afterprint', () => setTimeout(() => printed.remove()));
  printed.contentWindow?.print();
};
