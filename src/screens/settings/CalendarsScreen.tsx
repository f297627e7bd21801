// Chooses the calendars whose events become trips.

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, type ReactElement } from 'react';
import CalendarList from '../../components/settings/CalendarList';
import EmptyState from '../../components/ui/EmptyState';
import Loading from '../../components/ui/Loading';
import Screen from '../../components/ui/Screen';
import { useEngine } from '../../context/EngineContext';
import { useLoaded } from '../../hooks/useLoaded';

export default function CalendarsScreen(): ReactElement {
  const engine = useEngine();
  const [calendars, retry] = useLoaded(
    useCallback(() => engine.listCalendars(), [engine])
  );

  return (
    <Screen title="Calendars">
      {calendars.status === 'loading' && (
        <Loading label="Reading your calendars…" />
      )}
      {calendars.status === 'failed' && (
        <EmptyState
          icon={CalendarX}
          tint="amber"
          title="Your calendars couldn't be read"
          message="Your choices and trips are as they were. Check that Doorcue still has calendar access."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {calendars.status === 'ready' &&
        (calendars.value.length > 0 ? (
          <CalendarList calendars={calendars.value} />
        ) : (
          <EmptyState
            icon={CalendarOff}
            tint="neutral"
            title="No calendars"
            message="Add a calendar account in the phone's settings, then look again."
            action={{ label: 'Look again', onPress: retry }}
          />
        ))}
    </Screen>
  );
}
