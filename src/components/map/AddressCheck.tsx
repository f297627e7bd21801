// Lets the user say where a queued trip really goes, and explains why that is
// needed when a calendar event's location could not be trusted.

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useAppView } from '../../context/EngineContext';
import type { Destination } from '../../domain/draft';
import { shortName } from '../../domain/format';
import type { TripView } from '../../domain/view';
import { formatMoment } from '../../helpers/freshness';
import { useNow } from '../../hooks/useNow';
import { useTripRemoval } from '../../hooks/useTripRemoval';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import PlaceSearch from '../ui/PlaceSearch';
import Screen from '../ui/Screen';
import SettingsRow from '../ui/SettingsRow';

const ISSUES: Record<NonNullable<TripView['addressIssue']>, string> = {
  pending: "hasn't been looked up yet",
  notFound: "wasn't found on the map",
  area: 'is a whole area, not an address',
  tooFar: 'seems to be over five hours away',
};

interface Props {
  trip: TripView;
  /** Where it goes as things stand, if that is anywhere. */
  current: Destination | null;
  onPick: (destination: Destination) => void;
}

export default function AddressCheck({
  trip,
  current,
  onPick,
}: Props): ReactElement {
  const navigation = useNavigation();
  const zone = useAppView(view => view.zone);
  const now = useNow();
  const { event, addressIssue, arriveBy } = trip;
  const quoted = `“${shortName(event?.where ?? trip.name)}”`;
  const due = formatMoment(arriveBy, now, zone);
  const skip = useTripRemoval(trip, due, () => navigation.goBack());

  return (
    <Screen
      title={addressIssue ? 'Check the address' : 'Change the address'}
      header="close"
    >
      {event && (
        <SettingsRow
          icon={CalendarDays}
          label={event.title || 'Calendar event'}
          detail={`Arrive by ${due}`}
        />
      )}
      {addressIssue && (
        <Banner
          tint="amber"
          title={`${quoted} ${ISSUES[addressIssue]}`}
          message={`There's no alert until you choose the place.${event ? ' Doorcue will remember it for next time.' : ''}`}
        />
      )}
      <PlaceSearch label="Address" onPick={onPick} />
      {current && (
        <Button
          label={`Keep ${shortName(current.name)}`}
          variant="secondary"
          onPress={() => onPick(current)}
        />
      )}
      {addressIssue && (
        <Button label="Skip this trip" variant="text" onPress={skip.onPress} />
      )}
    </Screen>
  );
}
