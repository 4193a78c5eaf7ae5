/** Touch screens treat a longer movement as a drag. */
const MAX_TAP_DISTANCE_PX = 10;

/** A mouse fires `click` after any drag, which a finger does not. A swiped row would open too. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard has a `detail` of 0, and no position.
      const distancePx = event.detail > 0 ? Math.hypot(event.x - start.x, event.y - start.y) : 0;
      if (distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
    },
    { capture: true },
  );
}
