import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/components/theme';
import type { Offer, Product } from '@/types/billing';

import { PlanOption } from './PlanOption';
import { describeRenewal } from './plans';

interface PlanPickerProps {
  offers: Offer[];
  selectedOffer: Offer | undefined;
  isSubscribed: boolean;
  isDisabled: boolean;
  onSelect(product: Product): void;
}

export function PlanPicker({
  offers,
  selectedOffer,
  isSubscribed,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.plans}>
      {isSubscribed && (
        <AppText role="heading" variant="overline" color="textSecondary">
          Change plan
        </AppText>
      )}
      {offers.map((offer) => (
        <PlanOption
          key={offer.product}
          offer={offer}
          isSelected={offer === selectedOffer}
          isDisabled={isDisabled}
          onSelect={() => onSelect(offer.product)}
        />
      ))}
      {selectedOffer && (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.renewal}>
          {describeRenewal(selectedOffer, isSubscribed)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
  renewal: { marginTop: SPACING.xs },
});
