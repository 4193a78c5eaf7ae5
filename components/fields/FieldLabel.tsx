import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface FieldLabelProps {
  label: string;
  hint?: string;
}

/** The text at the start of a stepper or switch row. */
export function FieldLabel({ label, hint }: FieldLabelProps): ReactNode {
  return (
    <View style={styles.texts}>
      <AppText variant="strong">{label}</AppText>
      {hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
