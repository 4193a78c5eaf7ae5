import { useMemo, type ReactNode } from 'react';

import { PdfPreview } from '@/components/common/PdfPreview';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { usePdfPreview } from '@/hooks/usePdfPreview';
import { useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';
import { renderJobPdf } from '@/redux/thunks/documents';
import type { ScreenProps } from '@/types/navigation';

const TITLES = { crewSheet: 'Crew sheet', storageInventory: 'Storage inventory' };

export function DocumentPreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'DocumentPreview'>): ReactNode {
  const customerName = useAppSelector((state) => selectJob(state, params.jobId)?.customerName);
  const preview = usePdfPreview(useMemo(() => renderJobPdf(params), [params]));

  return (
    <Screen>
      <ScreenHeader
        title={TITLES[params.document]}
        subtitle={customerName}
        onBack={navigation.goBack}
      />
      <PdfPreview {...preview} />
    </Screen>
  );
}
