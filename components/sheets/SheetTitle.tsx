import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SPACING } from '@/components/theme';

interface SheetTitleProps {
  title: string;
  onClose(): void;
}

export function SheetTitle({ title, onClose }: SheetTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
});
