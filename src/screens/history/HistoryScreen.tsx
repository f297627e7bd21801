// The on-time rate and every finished trip, for all destinations or for one.

import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useMemo, useState, type ReactElement } from 'react';
import DestinationFilter from '../../components/history/DestinationFilter';
import DestinationPicker from '../../components/history/DestinationPicker';
import HistoryLinks from '../../components/history/HistoryLinks';
import NoHistory from '../../components/history/NoHistory';
import RateCard from '../../components/history/RateCard';
import ResultList from '../../components/history/ResultList';
import Screen from '../../components/ui/Screen';
import { tallyOf } from '../../domain/history/tally';
import { useHistory } from '../../hooks/useHistory';

export default function HistoryScreen(): ReactElement {
  const results = useHistory();
  const [placeId, setPlaceId] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const shown = useMemo(
    () =>
      placeId === null
        ? results
        : results.filter(result => result.placeId === placeId),
    [results, placeId]
  );
  // A filter ends with its destination's last trip, or a later trip would revive it.
  if (placeId !== null && shown.length === 0) setPlaceId(null);
  const tally = useMemo(() => tallyOf(shown), [shown]);

  function handlePick(picked: string): void {
    setPlaceId(picked);
    setIsPicking(false);
  }

  if (results.length === 0) {
    return (
      <Screen title="History" header="tab">
        <HistoryLinks />
        <NoHistory
          icon={History}
          message="Each trip appears here when it ends, with how early or late you were."
        />
      </Screen>
    );
  }

  return (
    <Screen title="History" header="tab" body="list">
      {isPicking ? (
        <DestinationPicker
          results={results}
          onPick={handlePick}
          onCancel={() => setIsPicking(false)}
        />
      ) : (
        <ResultList
          results={shown}
          header={
            <>
              <DestinationFilter
                name={placeId === null ? undefined : shown[0]?.placeName}
                onPress={() => setIsPicking(true)}
                onClear={() => setPlaceId(null)}
              />
              <RateCard tally={tally} />
              <HistoryLinks />
            </>
          }
        />
      )}
    </Screen>
  );
}
