// What the maps service found for a search, or why there is nothing to show.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spotOf, type Spot } from '../../domain/geo';
import { FAILURE_WORDS } from '../../helpers/freshness';
import type { SearchState } from '../../hooks/usePlaceSearch';
import Badge from './Badge';
import Banner from './Banner';
import Loading from './Loading';
import PlaceRow from './PlaceRow';
import SectionLabel from './SectionLabel';

interface Props {
  search: SearchState;
  onRetry: () => void;
  onPick: (spot: Spot) => void;
}

export default function SearchResults({
  search,
  onRetry,
  onPick,
}: Props): ReactElement | null {
  switch (search.status) {
    case 'idle':
      return null;
    case 'loading':
      return <Loading label="Searching…" />;
    case 'failed':
      return (
        <Banner
          tint="amber"
          title={FAILURE_WORDS[search.failure].label}
          message={FAILURE_WORDS[search.failure].reason}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'found':
      return search.places.length === 0 ? (
        <Banner
          title="No match on the map"
          message="Check the spelling, or add the street or town."
        />
      ) : (
        <View role="group" aria-label="Search results">
          <SectionLabel>Search results</SectionLabel>
          {search.places.map((place, index) => (
            <PlaceRow
              key={index}
              name={place.name}
              address={place.address}
              tint="neutral"
              onPress={() => onPick(spotOf(place))}
            >
              {place.isArea && <Badge label="Area" />}
            </PlaceRow>
          ))}
        </View>
      );
  }
}
