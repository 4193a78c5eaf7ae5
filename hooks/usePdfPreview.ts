import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { deliverFile, type DeliveryMethod } from '@/redux/thunks/deliverFile';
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
  const { sharing, PdfViewer } = useServices();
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
  const [deliverPdf] = useExclusiveAction(async (method: DeliveryMethod) => {
    if (state.status === 'ready') await dispatch(deliverFile(state.pdf.file, method));
  });

  return {
    state,
    Viewer: PdfViewer,
    onRetry: startRender,
    onShare: () => void deliverPdf('share'),
    onSave: () => void deliverPdf('save'),
  };
}
