// The part of the paywall that talks to the store: prices, buying and restoring.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAID_TIER_NAME } from '../../helpers/paidFeatures';
import type { Store } from '../../hooks/useOffers';
import { usePurchase } from '../../hooks/usePurchase';
import { spacing } from '../../theme/theme';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Loading from '../ui/Loading';
import OfferPicker from './OfferPicker';
import SetbackBanner from './SetbackBanner';

interface Props {
  store: Store;
}

export default function Checkout({ store }: Props): ReactElement {
  const { task, setback, buy, restore } = usePurchase();

  if (store.status === 'noStore') {
    return (
      <Banner
        title="The store isn't available on this phone"
        message={`${PAID_TIER_NAME} can't be bought or restored here. Everything free keeps working.`}
      />
    );
  }

  return (
    <View style={styles.checkout}>
      {store.status === 'loading' && <Loading label="Getting prices" />}
      {store.status === 'failed' && (
        <Banner
          tint="amber"
          title="Prices couldn't be loaded"
          message="The store didn't answer. Check your connection."
          action={{ label: 'Try again', onPress: store.reload }}
        />
      )}
      {store.status === 'ready' && (
        <OfferPicker
          offers={store.offers}
          busy={task === 'buying'}
          disabled={task === 'restoring'}
          onBuy={buy}
        />
      )}
      {setback && <SetbackBanner setback={setback} />}
      <Button
        label="Restore purchases"
        variant="text"
        busy={task === 'restoring'}
        disabled={task === 'buying'}
        onPress={restore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: spacing.s },
});
