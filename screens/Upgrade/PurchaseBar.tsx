import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SPACING } from '@/components/theme';
import type { Offer, Product } from '@/types/billing';

import type { BillingMessage } from './messages';
import { describePrice } from './plans';
import type { BillingRequest } from './useBillingRequest';

interface PurchaseBarProps {
  offer: Offer | undefined;
  message: BillingMessage | null;
  pendingRequest: BillingRequest | null;
  isPro: boolean;
  isLoadingOffers: boolean;
  onPurchase(product: Product): void;
  onClose(): void;
}

/**
 * Repeats the price beside the button, because a small phone shows the plans only after scrolling.
 */
export function PurchaseBar({
  offer,
  message,
  pendingRequest,
  isPro,
  isLoadingOffers,
  onPurchase,
  onClose,
}: PurchaseBarProps): ReactNode {
  const isPurchasing = pendingRequest !== null && pendingRequest !== 'restore';
  const canContinue = offer !== undefined || (isLoadingOffers && !isPro);

  return (
    <BottomBar>
      <View style={styles.column}>
        {message && <Notice {...message} />}
        {offer && (
          <AppText variant="strong" align="center">
            {describePrice(offer)}
          </AppText>
        )}
        {canContinue ? (
          <Button
            label={isPurchasing ? 'Waiting for the store' : 'Continue'}
            isBusy={isPurchasing}
            isDisabled={!offer || pendingRequest === 'restore'}
            onPress={() => offer && onPurchase(offer.product)}
          />
        ) : (
          <Button
            label={isPro ? 'Done' : 'Not now'}
            variant={isPro ? 'primary' : 'secondary'}
            onPress={onClose}
          />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: SPACING.sm } });
