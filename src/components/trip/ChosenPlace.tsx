// A place that a form already holds. Tapping it opens the search in its place,
// and the search can be left again without losing it.

import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Destination } from '../../domain/draft';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import PlaceRow from '../ui/PlaceRow';
import PlaceSearch from '../ui/PlaceSearch';

interface Props {
  label: string;
  name: string;
  address: string;
  icon?: LucideIcon;
  onPick: (place: Destination) => void;
}

export default function ChosenPlace({
  label,
  name,
  address,
  icon,
  onPick,
}: Props): ReactElement {
  const [isSearching, setIsSearching] = useState(false);

  if (!isSearching) {
    return (
      <PlaceRow
        name={name}
        address={address}
        icon={icon}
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
    );
  }

  return (
    <View style={styles.search}>
      <PlaceSearch
        label={label}
        autoFocus
        onPick={place => {
          setIsSearching(false);
          onPick(place);
        }}
      />
      <Button
        label="Leave as it is"
        variant="text"
        onPress={() => setIsSearching(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.xs },
});
