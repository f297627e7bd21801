// One month as a heat map, and where its time went. It opens on the latest month
// that has trips.

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement } from 'react';
import HeatMap from '../../components/history/HeatMap';
import MonthPicker from '../../components/history/MonthPicker';
import MonthSummary from '../../components/history/MonthSummary';
import NoHistory from '../../components/history/NoHistory';
import Screen from '../../components/ui/Screen';
import { useAppView } from '../../context/EngineContext';
import { groupByMonth, monthOf, type Month } from '../../domain/history/months';
import { recapOf } from '../../domain/history/recap';
import { localDay } from '../../domain/time';
import { useHistory } from '../../hooks/useHistory';
import { useNow } from '../../hooks/useNow';

export default function RecapScreen(): ReactElement {
  const results = useHistory();
  const zone = useAppView(view => view.zone);
  const thisMonth = monthOf(localDay(useNow(), zone));
  const [picked, setPicked] = useState<Month | null>(null);

  const byMonth = useMemo(() => groupByMonth(results), [results]);
  const tripMonths = [...byMonth.keys()];
  const month = picked ?? tripMonths[0] ?? thisMonth;
  const recap = recapOf(month, byMonth.get(month) ?? []);

  return (
    <Screen title="Monthly recap">
      {results.length === 0 ? (
        <NoHistory
          icon={CalendarDays}
          message="Once a trip ends, its month appears here day by day."
        />
      ) : (
        <>
          <MonthPicker
            month={month}
            knownMonths={[thisMonth, ...tripMonths]}
            onChange={setPicked}
          />
          <HeatMap days={recap.days} />
          <MonthSummary recap={recap} />
        </>
      )}
    </Screen>
  );
}
