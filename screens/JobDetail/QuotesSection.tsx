import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { useFormatter } from '@/components/format/useFormatter';
import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';

/** Every issued revision, newest first. */
export function QuotesSection({ job }: { job: Job }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { formatMoney, formatTimestamp } = useFormatter();
  if (job.quotes.length === 0) return null;

  return (
    <Section title="Quotes">
      <RowGroup>
        {[...job.quotes].reverse().map(({ signedAt, quotedAt, ...quote }) => (
          <ListRow
            key={quote.id}
            icon={signedAt ? 'file-sign' : 'file-document-outline'}
            title={formatQuoteTitle(quote)}
            subtitle={`${signedAt ? 'Signed' : 'Issued'} ${formatTimestamp(signedAt ?? quotedAt, 'medium')}`}
            trailing={
              <AppText variant="strong" isNumeric>
                {formatMoney(quote.total, quote.currency)}
              </AppText>
            }
            onPress={() =>
              navigation.navigate('QuotePreview', { jobId: job.id, quoteId: quote.id })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
