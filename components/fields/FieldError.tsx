import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { SPACING } from '@/components/theme';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
