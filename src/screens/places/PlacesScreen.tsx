// The Places tab: saved destinations, most visited first.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import PlaceList from '../../components/places/PlaceList';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import { useAppView } from '../../context/EngineContext';

export default function PlacesScreen(): ReactElement {
  const navigation = useNavigation();
  const places = useAppView(view => view.places);
  const handleAdd = (): void => navigation.navigate('PlaceEditor');

  return (
    <Screen
      title="Places"
      header="tab"
      body={places.length > 0 ? 'list' : 'scroll'}
      headerAction={
        <IconButton icon={Plus} label="Add place" filled onPress={handleAdd} />
      }
    >
      {places.length > 0 ? (
        <PlaceList places={places} />
      ) : (
        <EmptyState
          icon={MapPin}
          title="No saved places"
          message="Keep the places you go to often, each with its own buffer."
          action={{ label: 'Find a place', onPress: handleAdd }}
        />
      )}
    </Screen>
  );
}
