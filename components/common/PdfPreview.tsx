import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SPACING } from '@/components/theme';
import type { PdfPreviewProps } from '@/types/pdfPreview';

import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { ScreenBody } from './ScreenBody';
import { LoadingState, StateMessage } from './StateMessage';

/** An A4 page at its printed size, with the margin around it. */
const MAX_VIEWER_WIDTH = 820;

/** The body and the bottom bar of a screen that shows a PDF. */
export function PdfPreview({
  state,
  Viewer,
  onRetry,
  onShare,
  onSave,
  failureMessage = 'Check that the device has free space, then try again.',
}: PdfPreviewProps & { failureMessage?: string }): ReactNode {
  const styles = useStyles();

  if (state.status === 'failed') {
    return (
      <ScreenBody>
        <StateMessage
          icon="file-alert-outline"
          tone="danger"
          title="Could not make the PDF"
          message={failureMessage}
        >
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </StateMessage>
      </ScreenBody>
    );
  }

  const isLoading = state.status === 'loading';
  const hasShareButton = isLoading || state.canShare;

  return (
    <>
      {isLoading ? (
        <LoadingState label="Making the PDF" />
      ) : (
        <View style={styles.backdrop}>
          <View style={styles.viewer}>
            <Viewer {...state.pdf} />
          </View>
        </View>
      )}
      <BottomBar>
        <Button
          label="Save"
          icon="tray-arrow-down"
          variant={hasShareButton ? 'secondary' : 'primary'}
          isDisabled={isLoading}
          onPress={onSave}
          fillsRow={!hasShareButton}
        />
        {hasShareButton && (
          <Button
            label="Share"
            icon="export-variant"
            isDisabled={isLoading}
            onPress={onShare}
            fillsRow
          />
        )}
      </BottomBar>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  viewer: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_VIEWER_WIDTH,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
}));
