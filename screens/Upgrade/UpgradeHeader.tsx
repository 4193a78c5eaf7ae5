import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { TextButton } from '@/components/common/TextButton';
import { BrandMark } from '@/components/illustrations/BrandMark';
import { CONTENT_COLUMN, createStyles, SPACING } from '@/components/theme';

interface UpgradeHeaderProps {
  isRestoring: boolean;
  isBusy: boolean;
  onRestore(): void;
  onClose(): void;
}

/** Stays in view while the rest scrolls, since the stores require a visible Close and Restore. */
export function UpgradeHeader({
  isRestoring,
  isBusy,
  onRestore,
  onClose,
}: UpgradeHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, SPACING.sm) }]}>
      <View style={styles.row}>
        <View style={styles.start}>
          <IconButton variant="header" icon="close" label="Close" onPress={onClose} />
        </View>
        <BrandMark size={52} />
        <View style={styles.end}>
          <TextButton
            label={isRestoring ? 'Restoring…' : 'Restore'}
            color="onHeader"
            isDisabled={isBusy}
            onPress={onRestore}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: SPACING.sm, backgroundColor: colors.header },
  row: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1 },
  end: { flex: 1, alignItems: 'flex-end' },
}));
