// The Places tab: saved destinations, most visited first, with a filter once
// there are many.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import SavedPlaceRow from '../../components/places/SavedPlaceRow';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { useAppView } from '../../context/EngineContext';
import { MAX_NAME_LENGTH } from '../../domain/records/fields';
import type { Place } from '../../domain/records/place';
import { matchingPlaces } from '../../helpers/placeSearch';
import { spacing } from '../../theme/theme';

/** About what fits on one screen. */
const MAX_UNFILTERED = 8;

function renderPlace({ item }: { item: Place }): ReactElement {
  return <SavedPlaceRow place={item} />;
}

export default function PlacesScreen(): ReactElement {
  const navigation = useNavigation();
  const places = useAppView(view => view.places);
  const [filter, setFilter] = useState('');
  const shown = useMemo(() => matchingPlaces(places, filter), [places, filter]);
  const handleAdd = (): void => navigation.navigate('PlaceEditor');

  return (
    <Screen
      title="Places"
      header="tab"
      body="list"
      headerAction={
        <IconButton icon={Plus} label="Add place" filled onPress={handleAdd} />
      }
    >
      {(places.length > MAX_UNFILTERED || filter !== '') && (
        <View style={styles.filter}>
          <SearchField
            aria-label="Filter places"
            placeholder="Name or address"
            value={filter}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={setFilter}
          />
        </View>
      )}
      <FlatList
        data={shown}
        renderItem={renderPlace}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          places.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title="No saved places"
              message="Keep the places you go to often, each with its own buffer."
              action={{ label: 'Find a place', onPress: handleAdd }}
            />
          ) : (
            <EmptyState
              icon={SearchX}
              tint="neutral"
              title="No match"
              message="None of your places has that name or address."
              action={{ label: 'Show all', onPress: () => setFilter('') }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.s },
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});
