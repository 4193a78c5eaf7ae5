import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, RADII, SPACING } from '@/components/theme';
import type { IconName } from '@/types/icon';

interface SelectFieldProps {
  label: string;
  value: string | null;
  icon: IconName;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ label, value, icon, onPress }: SelectFieldProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={`${label}, ${value ?? 'not set'}`} onPress={onPress} style={styles.box}>
      <View style={styles.texts}>
        <AppText variant={value ? 'caption' : 'input'} color="textSecondary">
          {label}
        </AppText>
        {value ? (
          <AppText variant="input" numberOfLines={1}>
            {value}
          </AppText>
        ) : null}
      </View>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 59,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));
