// The ways to pay at the store's prices, and a button that names the choice.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offer, OfferId } from '../../domain/tier';
import { spacing } from '../../theme/theme';
import Button from '../ui/Button';
import OptionCard from '../ui/OptionCard';

const CARDS: Record<OfferId, { title: string; detail: string }> = {
  lifetime: { title: 'Lifetime', detail: 'Pay once and keep it' },
  monthly: { title: 'Monthly', detail: 'Renews every month until you cancel' },
};

function buyLabel({ id, price }: Offer): string {
  return id === 'lifetime'
    ? `Buy lifetime for ${price}`
    : `Subscribe for ${price} a month`;
}

interface Props {
  offers: [Offer, ...Offer[]];
  busy: boolean;
  disabled: boolean;
  onBuy: (id: OfferId) => void;
}

export default function OfferPicker({
  offers,
  busy,
  disabled,
  onBuy,
}: Props): ReactElement {
  const [chosen, setChosen] = useState(offers[0]);
  return (
    <>
      <View role="radiogroup" aria-label="How to pay" style={styles.cards}>
        {offers.map(offer => (
          <OptionCard
            key={offer.id}
            {...CARDS[offer.id]}
            value={offer.price}
            selected={offer.id === chosen.id}
            onPress={() => !busy && setChosen(offer)}
          />
        ))}
      </View>
      <Button
        label={buyLabel(chosen)}
        busy={busy}
        disabled={disabled}
        onPress={() => onBuy(chosen.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.s, marginBottom: spacing.s },
});
