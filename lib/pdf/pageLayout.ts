import { LIGHT_COLORS } from '@/data/palette';
import { PAGE_MARGIN_PT, PAGE_SIZES } from '@/data/paper';
import type { PaperSize } from '@/types/primitives';

const CSS_PIXELS_PER_POINT = 96 / 72;

function appendToHead(html: string, markup: string): string {
  return html.replace('</head>', `${markup}</head>`);
}

export function getPageWidthPx(paperSize: PaperSize): number {
  return Math.round(PAGE_SIZES[paperSize].widthPt * CSS_PIXELS_PER_POINT);
}

/** Returns `html` with the page margin as CSS, for a print engine that has no margin option. */
export function addPageMargin(html: string): string {
  return appendToHead(html, `<style>@page { margin: ${PAGE_MARGIN_PT}pt; }</style>`);
}

/** Returns `html` laid out for a screen at page width, so that lines break as they do in print. */
export function addScreenLayout(html: string, paperSize: PaperSize): string {
  return appendToHead(
    html,
    `<meta name="viewport" content="width=${getPageWidthPx(paperSize)}">` +
      `<style>html { padding: ${PAGE_MARGIN_PT}pt; background: ${LIGHT_COLORS.surface}; ` +
      'text-size-adjust: 100%; scrollbar-width: none; }</style>',
  );
}
