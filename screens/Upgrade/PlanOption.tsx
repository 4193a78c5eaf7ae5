import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RadioMark } from '@/components/common/RadioMark';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, RADII, SPACING } from '@/components/theme';
import type { Offer } from '@/types/billing';

import { PLANS } from './plans';

interface PlanOptionProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  offer,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const { name, billingPeriod } = PLANS[offer.product];

  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${offer.price}, ${billingPeriod}`}
      aria-checked={isSelected}
      disabled={isDisabled && !isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <RadioMark isSelected={isSelected} />
      <View style={styles.texts}>
        <View>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {billingPeriod}
          </AppText>
        </View>
        <AppText variant="heading" isNumeric>
          {offer.price}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.warningFill,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
