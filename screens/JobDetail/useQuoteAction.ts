import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectQuoteStatus, type QuoteStatus } from '@/redux/selectors/quotes';
import { issueQuote } from '@/redux/thunks/quotes';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';

interface QuoteAction {
  status: QuoteStatus;
  isIssuing: boolean;
  /**
   * Issues or updates the quote and opens it. It asks first when the customer has agreed to one.
   */
  requestQuote(): void;
  /** The props of the open confirmation dialog, or null. */
  confirmation: { message: string; onConfirm(): void; onCancel(): void } | null;
}

export function useQuoteAction(job: Job): QuoteAction {
  const { id: jobId } = job;
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const status = useAppSelector((state) => selectQuoteStatus(state, jobId, clock.getNow()));
  const [isConfirming, setIsConfirming] = useState(false);
  const isSigned = Boolean(job.quotes.at(-1)?.signedAt);
  const isAgreed = isSigned || job.status === 'accepted' || job.status === 'done';

  const [issueAndOpen, isIssuing] = useExclusiveAction(async () => {
    setIsConfirming(false);
    const result = await dispatch(issueQuote(jobId));
    if (!navigation.isFocused()) return;
    if (result.status === 'issued')
      navigation.navigate('QuotePreview', { jobId, quoteId: result.quoteId });
    if (result.status === 'nameMissing')
      navigation.navigate('JobEditor', { jobId, intent: 'enterName' });
  });

  function requestQuote(): void {
    const addsRevision = status === 'changed' || status === 'expired';
    if (addsRevision && isAgreed) setIsConfirming(true);
    else issueAndOpen();
  }

  const reason = isSigned
    ? 'The customer has signed this quote'
    : `This job is marked ${job.status}`;
  const confirmation = {
    message: `${reason}. The update is a new, unsigned revision. The earlier one stays viewable and the status stays as it is.`,
    onConfirm: issueAndOpen,
    onCancel: () => setIsConfirming(false),
  };

  return { status, isIssuing, requestQuote, confirmation: isConfirming ? confirmation : null };
}
