// Offers the paid tier, led by the feature that was tapped. The gate that opened
// it closes it once access is paid for.

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Benefits from '../../components/paywall/Benefits';
import Checkout from '../../components/paywall/Checkout';
import Terms from '../../components/paywall/Terms';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Screen from '../../components/ui/Screen';
import { useAppView } from '../../context/EngineContext';
import { PAID_FEATURE_NAMES, PAID_TIER_NAME } from '../../helpers/paidFeatures';
import { useOffers } from '../../hooks/useOffers';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/theme';

export default function PaywallScreen({
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const { feature } = route.params;
  const isPro = useAppView(view => view.isPro);
  const store = useOffers();

  return (
    <Screen title={PAID_TIER_NAME} header="close">
      <View style={styles.lead}>
        <AppText role="heading" variant="title" centered>
          {feature
            ? `Unlock ${PAID_FEATURE_NAMES[feature].toLowerCase()}`
            : 'Unlock everything'}
        </AppText>
        <AppText color="secondary" centered>
          {PAID_TIER_NAME} holds every feature below. The countdown stays free.
        </AppText>
      </View>
      {isPro ? (
        <Banner
          tint="sage"
          icon={Check}
          message={`You have ${PAID_TIER_NAME}.`}
        />
      ) : (
        <Checkout store={store} />
      )}
      <Benefits />
      {store.status !== 'noStore' && <Terms />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { gap: spacing.s, paddingVertical: spacing.s },
});
