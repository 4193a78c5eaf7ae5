import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { TextButton } from '@/components/common/TextButton';
import { useFormatter } from '@/components/format/useFormatter';
import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobPrice } from '@/redux/selectors/price';
import { selectLatestQuote, type QuoteStatus } from '@/redux/selectors/quotes';
import type { Navigation } from '@/types/navigation';

interface OutdatedQuoteNoticeProps {
  jobId: string;
  status: QuoteStatus;
  onUpdate(): void;
}

export function OutdatedQuoteNotice({
  jobId,
  status,
  onUpdate,
}: OutdatedQuoteNoticeProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { formatDate, formatMoney } = useFormatter();
  const quote = useAppSelector((state) => selectLatestQuote(state, jobId));
  const price = useAppSelector((state) => selectJobPrice(state, jobId));
  if (!quote || !price || status === 'current') return null;

  const quoteTitle = formatQuoteTitle(quote);
  const isExpired = status === 'expired';

  return (
    <Notice
      tone="info"
      icon={isExpired ? 'clock-alert-outline' : 'file-document-edit-outline'}
      title={
        isExpired
          ? `${quoteTitle} expired on ${formatDate(quote.validUntil, 'medium')}`
          : `Changed since ${quoteTitle}`
      }
      message={`Quoted ${formatMoney(quote.total, quote.currency)} · now ${formatMoney(price.total)}`}
      actions={
        <>
          <TextButton
            label="View quote"
            color="info"
            onPress={() => navigation.navigate('QuotePreview', { jobId, quoteId: quote.id })}
          />
          <TextButton label="Update quote" color="info" onPress={onUpdate} />
        </>
      }
    />
  );
}
