import type { PdfViewer, PdfViewerProps } from './files';

export type PdfPreviewState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; pdf: PdfViewerProps; canShare: boolean };

export interface PdfPreviewProps {
  state: PdfPreviewState;
  Viewer: PdfViewer;
  onRetry(): void;
  onShare(): void;
  onSave(): void;
}
