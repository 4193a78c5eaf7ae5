import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { PdfPreview } from '@/components/common/PdfPreview';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextButton } from '@/components/common/TextButton';
import { useFormatter } from '@/components/format/useFormatter';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { isQuoteExpired } from '@/domain/quote/isQuoteExpired';
import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import { usePdfPreview } from '@/hooks/usePdfPreview';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectQuoteSummary, selectSnapshotLoadStatus } from '@/redux/selectors/quoteDocuments';
import { selectLatestQuote } from '@/redux/selectors/quotes';
import { renderQuotePdf } from '@/redux/thunks/documents';
import type { QuoteSummary } from '@/types/job';
import type { ScreenProps } from '@/types/navigation';
import type { Formatter } from '@/utils/createFormatter';

const UNREADABLE_MESSAGE =
  'This quote could not be read from the device. Try again, or go back and update the quote.';

function describeValidity(
  quote: QuoteSummary,
  now: Date,
  { formatDate, formatTimestamp }: Formatter,
): string {
  if (quote.signedAt) {
    return `Signed ${formatTimestamp(quote.signedAt, 'medium')}`;
  }
  const validUntil = formatDate(quote.validUntil, 'medium');
  return isQuoteExpired(quote, now) ? `Expired ${validUntil}` : `Valid until ${validUntil}`;
}

export function QuotePreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'QuotePreview'>): ReactNode {
  const { clock } = useServices();
  const formatter = useFormatter();
  const quote = useAppSelector((state) => selectQuoteSummary(state, params));
  const latestQuote = useAppSelector((state) => selectLatestQuote(state, params.jobId));
  const isUnreadable = useAppSelector(
    (state) => selectSnapshotLoadStatus(state, params) === 'unreadable',
  );
  const { jobId, quoteId } = params;
  const preview = usePdfPreview(
    useMemo(() => renderQuotePdf({ jobId, quoteId }), [jobId, quoteId]),
  );
  if (!quote || !latestQuote) return null;

  const isLatest = quote.id === latestQuote.id;

  return (
    <Screen>
      <ScreenHeader
        title={formatQuoteTitle(quote)}
        subtitle={describeValidity(quote, clock.getNow(), formatter)}
        onBack={navigation.goBack}
        actions={
          isLatest &&
          !quote.signedAt && (
            <IconButton
              variant="header"
              icon="draw"
              label="Sign quote"
              // The customer signs only what they can read.
              isDisabled={preview.state.status !== 'ready'}
              onPress={() => navigation.navigate('Signature', params)}
            />
          )
        }
      />
      {!isLatest && (
        <View style={styles.notice}>
          <Notice
            tone="info"
            icon="history"
            title={`Revision ${quote.revision} of ${latestQuote.revision}`}
            trailing={
              <TextButton
                label="View latest"
                color="info"
                onPress={() => navigation.setParams({ quoteId: latestQuote.id })}
              />
            }
          />
        </View>
      )}
      <PdfPreview {...preview} failureMessage={isUnreadable ? UNREADABLE_MESSAGE : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, paddingVertical: SPACING.sm },
});
