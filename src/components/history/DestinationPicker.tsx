// Every destination in the history, busiest first, under a search field.

import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tallyByDestination } from '../../domain/history/breakdowns';
import { formatTrips } from '../../domain/history/wording';
import type { TripResult } from '../../domain/records/result';
import { matchingPlaces } from '../../helpers/placeSearch';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import PlaceRow from '../ui/PlaceRow';
import SearchField from '../ui/SearchField';
import LongList from '../ui/LongList';

interface Props {
  results: TripResult[];
  onPick: (placeId: string) => void;
  onCancel: () => void;
}

export default function DestinationPicker({
  results,
  onPick,
  onCancel,
}: Props): ReactElement {
  const [text, setText] = useState('');
  const destinations = useMemo(() => tallyByDestination(results), [results]);
  const matches = useMemo(
    () => matchingPlaces(destinations, text),
    [destinations, text]
  );
  useAndroidBack(onCancel, useIsFocused());

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.field}>
          <SearchField
            aria-label="Search destinations"
            placeholder="Search"
            value={text}
            onChangeText={setText}
          />
        </View>
        <Button label="Cancel" variant="text" onPress={onCancel} />
      </View>
      <LongList
        data={matches}
        initialNumToRender={10}
        keyExtractor={destination => destination.placeId}
        ListEmptyComponent={
          <AppText color="secondary" centered style={styles.none}>
            No destination matches. Try part of its name or address.
          </AppText>
        }
        renderItem={({ item }) => (
          <PlaceRow
            name={item.name}
            address={[formatTrips(item.tally.trips), item.address]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onPick(item.placeId)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.s,
    paddingStart: spacing.gutter,
  },
  field: { flex: 1 },
  none: { paddingVertical: spacing.xl },
});
