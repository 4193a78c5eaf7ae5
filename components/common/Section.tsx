import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A `TextButton` or a `Pill` at the end of the title line. */
  action?: ReactNode;
  /** An explanation below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children}
      {footnote ? (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  titleRow: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  // A 44-point target extends into the gaps, so that all section titles have one height.
  action: { marginVertical: -SPACING.sm },
});
