import type { Page } from '@playwright/test';

/** Imitates the phone's text size setting, which a browser lacks. Icons keep their size, as on a phone. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"], [dir="auto"] > span, input, textarea',
      ),
    ];
    const targets = elements
      .filter((element) => !element.dataset.isScaled)
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => fontFamily.includes('Montserrat'));

    for (const { element, fontSize, lineHeight } of targets) {
      element.dataset.isScaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight.endsWith('px'))
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
