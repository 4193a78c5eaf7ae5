import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { TextButton } from '@/components/common/TextButton';
import { LoadedIllustration } from '@/components/illustrations/LoadedIllustration';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { getPlanStatus } from '@/domain/entitlement/getPlanStatus';
import { useAccess } from '@/hooks/useAccess';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntitlement } from '@/redux/selectors/tables';
import type { Product } from '@/types/billing';
import type { ScreenProps } from '@/types/navigation';

import { Benefits } from './Benefits';
import { OffersFallback } from './OffersFallback';
import { PlanNotice } from './PlanNotice';
import { PlanPicker } from './PlanPicker';
import { listOtherOffers } from './plans';
import { PurchaseBar } from './PurchaseBar';
import { UpgradeHeader } from './UpgradeHeader';
import { useBillingRequest } from './useBillingRequest';
import { useOffers } from './useOffers';

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>): ReactNode {
  const { clock } = useServices();
  const { isPro } = useAccess();
  const entitlement = useAppSelector(selectEntitlement);
  const activeProduct = isPro ? entitlement.product : null;
  const [offersState, reloadOffers] = useOffers();
  const { pendingRequest, message, sendRequest } = useBillingRequest(activeProduct);
  const [product, setProduct] = useState<Product | null>(isPro ? null : 'yearly');

  const status = getPlanStatus(entitlement, clock.getNow());
  const hasSucceeded = message?.tone === 'success';
  const isSelling = !hasSucceeded && status.kind !== 'lifetime';
  const offers = Array.isArray(offersState) && isSelling ? offersState : [];
  const otherOffers = listOtherOffers(offers, activeProduct);
  const selectedOffer = otherOffers.find((offer) => offer.product === product);

  return (
    <Screen>
      <UpgradeHeader
        isRestoring={pendingRequest === 'restore'}
        isBusy={pendingRequest !== null}
        onRestore={() => sendRequest('restore')}
        onClose={navigation.goBack}
      />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Benefits status={status} />
        <View style={styles.body}>
          {hasSucceeded && (
            <StateMessage {...message} illustration={<LoadedIllustration width={130} />} />
          )}
          <PlanNotice status={status} reason={route.params?.reason} />
          {otherOffers.length > 0 && (
            <PlanPicker
              offers={otherOffers}
              selectedOffer={selectedOffer}
              isSubscribed={isPro}
              isDisabled={pendingRequest !== null}
              onSelect={setProduct}
            />
          )}
          {!isPro && !Array.isArray(offersState) && (
            <OffersFallback state={offersState} onRetry={reloadOffers} />
          )}
        </View>
        <View style={styles.links}>
          <TextButton
            label="Terms"
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
          <TextButton
            label="Privacy"
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </View>
      </ScrollView>
      <PurchaseBar
        offer={selectedOffer}
        message={hasSucceeded ? null : message}
        pendingRequest={pendingRequest}
        isPro={isPro}
        isLoadingOffers={offersState === 'loading'}
        onPurchase={sendRequest}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.lg },
  links: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
});
