// The ways to pay at the store's prices, and a button that names the choice.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offer, OfferId } from '../../domain/tier';
import { spacing } from '../../theme/theme';
import Button from '../ui/Button';
import ChoiceCard from '../ui/ChoiceCard';

const CARDS: Record<OfferId, { title: string; detail: string }> = {
  lifetime: { title: 'Lifetime', detail: 'Pay once and keep it' },
  monthly: { title: 'Monthly', detail: 'Renews until you cancel' },
};

function buyLabel({ id, price }: Offer): string {
  return id === 'lifetime'
    ? `Buy lifetime for ${price}`
    : `Subscribe for ${price} a month`;
}

interface Props {
  offers: Offer[];
  busy: boolean;
  disabled: boolean;
  onBuy: (id: OfferId) => void;
}

export default function OfferPicker({
  offers,
  busy,
  disabled,
  onBuy,
}: Props): ReactElement | null {
  // Nobody should subscribe without choosing to.
  const [chosenId, setChosenId] = useState<OfferId>('lifetime');
  const chosen = offers.find(offer => offer.id === chosenId) ?? offers[0];
  if (!chosen) return null;

  return (
    <>
      <View role="radiogroup" aria-label="How to pay" style={styles.cards}>
        {offers.map(offer => (
          <ChoiceCard
            key={offer.id}
            {...CARDS[offer.id]}
            value={offer.price}
            selected={offer.id === chosen.id}
            onPress={() => !busy && setChosenId(offer.id)}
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
