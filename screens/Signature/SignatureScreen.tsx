import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useFormatter } from '@/components/format/useFormatter';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import { createSignatureDrawing, type Stroke } from '@/domain/quote/signatureDrawing';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';
import { selectQuoteSummary } from '@/redux/selectors/quoteDocuments';
import { updateJobDetails } from '@/redux/thunks/jobDetails';
import { signQuote } from '@/redux/thunks/quotes';
import type { ScreenProps } from '@/types/navigation';

import { SignaturePad } from './SignaturePad';

export function SignatureScreen({
  navigation,
  route: { params },
}: ScreenProps<'Signature'>): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { formatMoney } = useFormatter();
  const job = useAppSelector((state) => selectJob(state, params.jobId));
  const quote = useAppSelector((state) => selectQuoteSummary(state, params));
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isAcceptDialogOpen, setIsAcceptDialogOpen] = useState(false);
  const drawing = createSignatureDrawing(strokes);

  // Unlike `goBack`, a second call does not leave the preview as well.
  function returnToPreview(): void {
    setIsAcceptDialogOpen(false);
    navigation.popTo('QuotePreview', params);
  }

  const [saveSignature, isSigning] = useExclusiveAction(async () => {
    if (!drawing || !(await dispatch(signQuote(params, drawing)))) return;
    haptics.signalSuccess();
    if (job?.status === 'draft' || job?.status === 'quoted') setIsAcceptDialogOpen(true);
    else returnToPreview();
  });

  function markAccepted(): void {
    dispatch(updateJobDetails(params.jobId, { status: 'accepted' }));
    returnToPreview();
  }

  if (!job || !quote) return null;

  return (
    <Screen>
      <ScreenHeader title="Signature" subtitle={job.customerName} onClose={returnToPreview} />
      <View style={styles.body}>
        <View>
          <AppText color="textSecondary" align="center">
            I accept {formatQuoteTitle(quote)} for
          </AppText>
          <AppText variant="display" align="center" isNumeric>
            {formatMoney(quote.total, quote.currency)}
          </AppText>
        </View>
        <SignaturePad strokes={strokes} onChange={setStrokes} />
      </View>
      <BottomBar>
        <Button
          label="Clear"
          icon="eraser"
          variant="secondary"
          isDisabled={strokes.length === 0 || isSigning}
          onPress={() => setStrokes([])}
        />
        <Button
          label="Sign"
          icon="check"
          isDisabled={!drawing}
          isBusy={isSigning}
          onPress={saveSignature}
          fillsRow
        />
      </BottomBar>
      {isAcceptDialogOpen && (
        <ConfirmDialog
          icon="check-decagram-outline"
          title="Quote signed"
          message="Mark this job as accepted?"
          confirmLabel="Mark accepted"
          cancelLabel="Not now"
          onConfirm={markAccepted}
          onCancel={returnToPreview}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    ...CONTENT_COLUMN,
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
});
