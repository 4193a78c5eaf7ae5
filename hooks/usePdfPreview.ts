import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { PdfViewerProps } from '@/types/files';
import type { PdfPreviewProps, PdfPreviewState } from '@/types/pdfPreview';

import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/**
 * Renders a PDF each time its screen gains focus, because the signature or the entitlement may have
 * changed. `renderPdf` must be memoized.
 */
export function usePdfPreview(renderPdf: AppThunk<Promise<PdfViewerProps>>): PdfPreviewProps {
  const dispatch = useAppDispatch();
  const { files, sharing, PdfViewer } = useServices();
  const [state, setState] = useState<PdfPreviewState>({ status: 'loading' });
  const latestRenderId = useRef(0);

  const startRender = useCallback(() => {
    const renderId = (latestRenderId.current += 1);
    setState({ status: 'loading' });
    void Promise.all([dispatch(renderPdf), sharing.isAvailable()])
      .then(
        ([pdf, canShare]): PdfPreviewState => ({ status: 'ready', pdf, canShare }),
        (): PdfPreviewState => ({ status: 'failed' }),
      )
      .then((result) => {
        if (renderId === latestRenderId.current) setState(result);
      });
  }, [dispatch, renderPdf, sharing]);
  useFocusEffect(startRender);

  // One guard for both actions: the system shows one sheet at a time.
  const [exportPdf] = useExclusiveAction(async (action: 'share' | 'save') => {
    if (state.status !== 'ready') return;
    const { file } = state.pdf;
    try {
      if (action === 'share') await sharing.shareFile(file);
      else if ((await files.saveFile(file)) === 'saved') {
        dispatch(showToast({ message: 'PDF saved', tone: 'success' }));
      }
    } catch {
      dispatch(showToast({ message: `Could not ${action} the PDF, try again`, tone: 'error' }));
    }
  });

  return {
    state,
    Viewer: PdfViewer,
    onRetry: startRender,
    onShare: () => void exportPdf('share'),
    onSave: () => void exportPdf('save'),
  };
}
