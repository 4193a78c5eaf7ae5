import type { Locator, Page } from '@playwright/test';

import { tapControl } from './preview';

const MOVE_STEP_COUNT = 6;
const SWIPE_DISTANCE_PX = 160;

/** Opens a Room Editor from Jobs. */
export async function openRoom(page: Page, roomName: RegExp = /^Living room/) {
  await tapControl(page, /^Lena Hartmann/);
  await tapControl(page, roomName);
  await page.getByRole('button', { name: 'Add items' }).waitFor();
}

/** Swipes from the centre of `target` with touch events. */
export async function swipeLeft(target: Locator) {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = (await target.boundingBox())!;
  const getPoints = (fraction: number) => [
    { x: x + width / 2 - SWIPE_DISTANCE_PX * fraction, y: y + height / 2 },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const touchPoints = getPoints(step / MOVE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
