import type { PaperSize } from '@/types/primitives';

export const PAPER_LABELS: Record<PaperSize, string> = { a4: 'A4', letter: 'US Letter' };

export const PAGE_SIZES: Record<PaperSize, { widthPt: number; heightPt: number }> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

/** Document HTML sets no page margin. The PDF renderer adds this one on all four sides. */
export const PAGE_MARGIN_PT = 40;
