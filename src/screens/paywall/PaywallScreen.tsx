// Offers the paid tier, led by the feature that was tapped. The gate that opened
// it closes it once access is paid for.

import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Benefits from '../../components/paywall/Benefits';
import Checkout from '../../components/paywall/Checkout';
import Terms from '../../components/paywall/Terms';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Screen from '../../components/ui/Screen';
import { useAppView, useEngine } from '../../context/EngineContext';
import { PAID_TIER_NAME } from '../../domain/tier';
import { PAID_FEATURE_NAMES } from '../../helpers/paidFeatures';
import { useLoaded } from '../../hooks/useLoaded';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/theme';

export default function PaywallScreen({
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const { feature } = route.params;
  const engine = useEngine();
  const isPro = useAppView(view => view.isPro);
  const [store, reload] = useLoaded(
    useCallback(() => engine.loadOffers(), [engine])
  );
  // Null on a phone that has no store.
  const offers = store.status === 'ready' ? store.value : [];
  const wanted = feature
    ? PAID_FEATURE_NAMES[feature].toLowerCase()
    : 'everything';

  return (
    <Screen title={PAID_TIER_NAME} header="close">
      <View style={styles.lead}>
        <AppText role="heading" variant="title" centered>
          {offers ? `Unlock ${wanted}` : 'Not on sale here'}
        </AppText>
        <AppText color="secondary" centered>
          {PAID_TIER_NAME} includes every feature below. The countdown stays
          free.
        </AppText>
      </View>
      {isPro && (
        <Banner
          tint="sage"
          icon={Check}
          message={`You have ${PAID_TIER_NAME}.`}
        />
      )}
      {!isPro && offers && (
        <Checkout
          offers={offers}
          isLoading={store.status === 'loading'}
          onReload={reload}
        />
      )}
      {!offers && (
        <Banner
          title="The store isn't available on this phone"
          message={`${PAID_TIER_NAME} can't be bought or restored here. Everything free keeps working.`}
        />
      )}
      <Benefits />
      {offers && <Terms />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { gap: spacing.s, paddingVertical: spacing.s },
});
