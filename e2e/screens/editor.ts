import type { Locator, Page } from 'playwright-core';
import { button, shown } from './controls';
import { viewer } from './viewer';

export function editor(page: Page): Locator {
  return shown(page, 'editor');
}

export async function openEditor(page: Page): Promise<void> {
  await button(viewer(page), 'Annotate').click();
  await editor(page).getByRole('img', { name: /photo/ }).last().waitFor();
}

export async function saveAnnotations(page: Page): Promise<void> {
  await button(editor(page), 'Save').click();
  await editor(page).waitFor({ state: 'hidden' });
}

export function annotationSwitch(screen: Locator): Locator {
  return screen.getByRole('switch', { name: 'Annotations' });
}

/** Where fractions of the editor's photo lie in the window. */
export async function onPhoto(page: Page, x: number, y: number): Promise<[number, number]> {
  const box = await editor(page).getByTestId('zoom-box').boundingBox();
  if (!box) throw new Error('The editor shows no photo');
  return [box.x + x * box.width, box.y + y * box.height];
}

/** Each pin's centre as the page draws it, in fractions of the picture, and the width of its dot in pixels. */
export function drawnPins(screen: Locator): Promise<{ x: number; y: number; size: number }[]> {
  return screen.getByTestId('annotation-overlay').evaluateAll((overlays) =>
    overlays.flatMap((overlay) => {
      const picture = overlay.closest('[data-testid="zoom-box"]')?.getBoundingClientRect() ?? new DOMRect();
      const numbers = [...overlay.querySelectorAll('text')].filter((text) => /^\d+$/.test(text.textContent));
      return numbers.map((number) => {
        const { x, y, width, height } = number.nextElementSibling?.getBoundingClientRect() ?? new DOMRect();
        return {
          x: (x + width / 2 - picture.x) / picture.width,
          y: (y + height / 2 - picture.y) / picture.height,
          size: width,
        };
      });
    }),
  );
}
