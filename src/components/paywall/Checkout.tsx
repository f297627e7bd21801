// The part of the paywall that talks to the store: prices, buying and restoring.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offer } from '../../domain/tier';
import { usePurchase } from '../../hooks/usePurchase';
import { spacing } from '../../theme/theme';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Loading from '../ui/Loading';
import OfferPicker from './OfferPicker';
import SetbackBanner from './SetbackBanner';

interface Props {
  /** Empty until the store has answered with something to sell. */
  offers: Offer[];
  isLoading: boolean;
  onReload: () => void;
}

export default function Checkout({
  offers,
  isLoading,
  onReload,
}: Props): ReactElement {
  const { task, setback, buy, restore } = usePurchase();

  return (
    <View style={styles.checkout}>
      {isLoading && <Loading label="Getting prices…" />}
      {!isLoading && offers.length === 0 && (
        <Banner
          tint="amber"
          title="Prices couldn't be loaded"
          message="Check your connection."
          action={{ label: 'Try again', onPress: onReload }}
        />
      )}
      <OfferPicker
        offers={offers}
        busy={task === 'buying'}
        disabled={task === 'restoring'}
        onBuy={buy}
      />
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
