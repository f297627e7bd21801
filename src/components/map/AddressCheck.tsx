// Lets the user say where a queued trip really goes, and explains why that is
// needed when a calendar event's location could not be trusted.

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useAppView, useEngine } from '../../context/EngineContext';
import type { Destination } from '../../domain/draft';
import { clip, formatClock, formatDay } from '../../domain/format';
import { MAX_NAME_LENGTH } from '../../domain/records/fields';
import type { TripView } from '../../domain/view';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import PlaceSearch from '../ui/PlaceSearch';
import Screen from '../ui/Screen';
import SettingsRow from '../ui/SettingsRow';

const QUOTE_LENGTH = 60;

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
  const engine = useEngine();
  const zone = useAppView(view => view.zone);
  const now = useNow();
  const { run } = useCommand();
  const { event, addressIssue, arriveBy } = trip;
  const quoted = `“${clip(event?.where ?? trip.name, QUOTE_LENGTH)}”`;

  function handleSkip(): void {
    navigation.goBack();
    run(() => engine.cancelTrip(trip.id));
  }

  return (
    <Screen
      title={addressIssue ? 'Check the address' : 'Change the address'}
      header="close"
    >
      {event && (
        <SettingsRow
          icon={CalendarDays}
          label={clip(event.title, MAX_NAME_LENGTH) || 'Calendar event'}
          detail={`${formatDay(arriveBy, now, zone)}, ${formatClock(arriveBy, zone)}`}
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
          label={`Keep ${clip(current.name, QUOTE_LENGTH)}`}
          variant="secondary"
          onPress={() => onPick(current)}
        />
      )}
      {addressIssue && (
        <Button label="Skip this trip" variant="text" onPress={handleSkip} />
      )}
    </Screen>
  );
}
