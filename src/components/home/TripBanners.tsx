// Invites the user to the map when the active trip has not been seen there, or
// no longer follows the route that they chose.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import type { TripView } from '../../domain/view';
import Banner from '../ui/Banner';

const FROM_CALENDAR = {
  title: 'Started from your calendar',
  message: 'Make sure that it goes to the right place.',
};
const REPEATING = {
  title: 'Your next repeating trip',
  message: 'It counts down by itself, with no need to confirm it.',
};

interface Props {
  trip: TripView;
}

export default function TripBanners({ trip }: Props): ReactElement {
  const navigation = useNavigation();
  const openMap = (): void =>
    navigation.navigate('MapConfirmation', { tripId: trip.id });

  return (
    <>
      {!trip.confirmed && (
        <Banner
          icon={MapPin}
          {...(trip.source === 'calendar' ? FROM_CALENDAR : REPEATING)}
          action={{ label: 'Check on the map', onPress: openMap }}
        />
      )}
      {trip.routeChanged && (
        <Banner
          icon={Route}
          title="Your route has changed"
          message="The one you chose can't be timed any more, so this is the fastest."
          action={{ label: 'See the route', onPress: openMap }}
        />
      )}
    </>
  );
}
