// The saved places, with a filter once there are more than a screenful.

import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/records/fields';
import type { Place } from '../../domain/records/place';
import { matchingPlaces } from '../../helpers/placeSearch';
import { spacing } from '../../theme/theme';
import LongList from '../ui/LongList';
import EmptyState from '../ui/EmptyState';
import SearchField from '../ui/SearchField';
import SavedPlaceRow from './SavedPlaceRow';

const SCREENFUL = 8;

function renderPlace({ item }: { item: Place }): ReactElement {
  return <SavedPlaceRow place={item} />;
}

interface Props {
  places: Place[];
}

export default function PlaceList({ places }: Props): ReactElement {
  const [filter, setFilter] = useState('');
  const shown = useMemo(() => matchingPlaces(places, filter), [places, filter]);

  return (
    <>
      {(places.length > SCREENFUL || filter !== '') && (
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
      <LongList
        data={shown}
        renderItem={renderPlace}
        initialNumToRender={SCREENFUL + 2}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tint="neutral"
            title="No match"
            message="None of your places has that name or address."
            action={{ label: 'Show all', onPress: () => setFilter('') }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.s },
});
