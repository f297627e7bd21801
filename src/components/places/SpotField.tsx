// A form's chosen place. A tap swaps it for the search, with a way back.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Destination } from '../../domain/draft';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import PlaceRow from '../ui/PlaceRow';
import PlaceSearch from '../ui/PlaceSearch';
import SectionLabel from '../ui/SectionLabel';

interface Props {
  label: string;
  name: string;
  address: string;
  showSaved: boolean;
  onPick: (place: Destination) => void;
}

export default function SpotField({
  label,
  name,
  address,
  showSaved,
  onPick,
}: Props): ReactElement {
  const [isSearching, setIsSearching] = useState(false);

  function handlePick(place: Destination): void {
    setIsSearching(false);
    onPick(place);
  }

  return (
    <View style={isSearching && styles.searching}>
      <SectionLabel>{label}</SectionLabel>
      {isSearching ? (
        <>
          <PlaceSearch
            label={label}
            autoFocus
            showSaved={showSaved}
            onPick={handlePick}
          />
          <Button
            label={`Keep the ${label.toLowerCase()}`}
            variant="text"
            onPress={() => setIsSearching(false)}
          />
        </>
      ) : (
        <PlaceRow
          name={name}
          address={address}
          onPress={() => setIsSearching(true)}
        >
          <AppText
            variant="smallStrong"
            color="action"
            maxFontSizeMultiplier={1.3}
          >
            Change
          </AppText>
        </PlaceRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searching: { gap: spacing.xs },
});
