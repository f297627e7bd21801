// The two most visited places, side by side, for a trip in one tap.

import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../domain/records/place';
import { spacing } from '../../theme/theme';
import AppText from './AppText';
import Card from './Card';
import IconDisc from './IconDisc';
import Row from './Row';

interface Props {
  places: Place[];
  onPick: (place: Place) => void;
}

export default function PlaceShortcuts({
  places,
  onPick,
}: Props): ReactElement {
  return (
    <Row itemWidth={130}>
      {places.map(place => (
        <Card key={place.id} style={styles.card} onPress={() => onPick(place)}>
          <IconDisc icon={Star} size={32} />
          <View style={styles.words}>
            <AppText variant="strong" numberOfLines={1}>
              {place.name}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {place.address}
            </AppText>
          </View>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.m,
  },
  words: { flex: 1 },
});
