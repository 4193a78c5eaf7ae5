import type { Page } from '@playwright/test';

const POINT_COUNT = 60;

/** Draws a row of loops on the signature pad. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  // Hovering waits until the pad has stopped moving.
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;

  for (let index = 0; index <= POINT_COUNT; index += 1) {
    const progress = index / POINT_COUNT;
    const radius = 40 * (1 - 0.6 * progress);
    await page.mouse.move(
      x + width * (0.2 + 0.6 * progress) + 0.5 * radius * Math.sin(index / 2),
      y + height / 2 + radius * Math.cos(index / 2),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
