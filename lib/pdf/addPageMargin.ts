import { PAGE_MARGIN_PT } from '@/data/paper';

/** Returns `html` with the page margin as CSS, for an engine that has no margin option. */
export function addPageMargin(html: string): string {
  return html.replace('</head>', `<style>@page { margin: ${PAGE_MARGIN_PT}pt; }</style></head>`);
}
