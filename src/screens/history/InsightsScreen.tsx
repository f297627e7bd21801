// Paid: the traffic that the countdown caught, and on-time rates by weekday and
// by destination.

import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactElement } from 'react';
import FigureCard from '../../components/history/FigureCard';
import LongList from '../../components/ui/LongList';
import NoHistory from '../../components/history/NoHistory';
import RateRow from '../../components/history/RateRow';
import WeekdayChart from '../../components/history/WeekdayChart';
import LockedFeature from '../../components/paywall/LockedFeature';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import { useAppView } from '../../context/EngineContext';
import {
  tallyByDestination,
  tallyByWeekday,
} from '../../domain/history/breakdowns';
import { tallyOf } from '../../domain/history/tally';
import { MONDAY_FIRST } from '../../helpers/week';
import { useHistory } from '../../hooks/useHistory';

export default function InsightsScreen(): ReactElement {
  const isPro = useAppView(view => view.isPro);
  const results = useHistory();
  const { total, week, destinations } = useMemo(
    () => ({
      total: tallyOf(results),
      week: tallyByWeekday(results, MONDAY_FIRST),
      destinations: tallyByDestination(results),
    }),
    [results]
  );

  if (!isPro || results.length === 0) {
    return (
      <Screen title="Insights">
        {isPro ? (
          <NoHistory
            icon={ChartColumn}
            message="Finish a few trips to see which days and places make you late."
          />
        ) : (
          <LockedFeature feature="insights" />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="Insights" body="list">
      <LongList
        data={destinations}
        keyExtractor={destination => destination.placeId}
        ListHeaderComponent={
          <>
            <FigureCard
              label="Traffic caught"
              figure={`${total.trafficMinCaught} min`}
              sentence="Delays that built up after you planned a trip, and were counted in before you left."
            />
            <SectionLabel>On time by weekday</SectionLabel>
            <WeekdayChart week={week} />
            <SectionLabel>On time by destination</SectionLabel>
          </>
        }
        renderItem={({ item }) => (
          <RateRow name={item.name} tally={item.tally} />
        )}
      />
    </Screen>
  );
}
