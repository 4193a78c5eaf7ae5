import type { PaperSize } from '@/types/primitives';

export const PAPER_LABELS: Record<PaperSize, string> = { a4: 'A4', letter: 'US Letter' };
