import type { Locator, Page } from '@playwright/test';

import { tap } from './preview';

const MOVE_STEP_COUNT = 6;

/** Opens a Room Editor from Jobs. */
export async function openRoom(page: Page, roomName: RegExp = /^Living room/) {
  await tap(page, /^Lena Hartmann/);
  await tap(page, roomName);
  await page.getByRole('button', { name: 'Add items' }).waitFor();
}

/** Touches the centre of `target`, holds it for `holdDurationMs`, then moves by `offset` and lifts. */
export async function dragFinger(
  target: Locator,
  offset: { x: number; y: number },
  holdDurationMs = 0,
) {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = (await target.boundingBox())!;
  const getPoints = (fraction: number) => [
    { x: x + width / 2 + offset.x * fraction, y: y + height / 2 + offset.y * fraction },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  await page.waitForTimeout(holdDurationMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const touchPoints = getPoints(step / MOVE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeLeft(row: Locator) {
  await dragFinger(row, { x: -160, y: 0 });
}
