// Where a month's time went: its totals, and the destinations that took most.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes, shortName } from '../../domain/format';
import type { Recap } from '../../domain/history/recap';
import {
  describeArrivals,
  formatTrips,
  summariseMonth,
} from '../../domain/history/wording';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import SectionLabel from '../ui/SectionLabel';
import SettingsRow from '../ui/SettingsRow';

interface Props {
  recap: Recap;
}

export default function MonthSummary({
  recap: { tally, topDestinations },
}: Props): ReactElement {
  if (tally.trips === 0) {
    return <Banner message="No trips in this month. Choose another above." />;
  }
  return (
    <>
      <View>
        <SectionLabel>Where the time went</SectionLabel>
        <AppText>{`${summariseMonth(tally)} ${describeArrivals(tally)}.`}</AppText>
      </View>
      {topDestinations.length > 0 && (
        <View>
          <SectionLabel>Top destinations</SectionLabel>
          {topDestinations.map(destination => (
            <SettingsRow
              key={destination.placeId}
              label={shortName(destination.name)}
              detail={formatTrips(destination.tally.trips)}
              value={formatMinutes(destination.tally.travelMin)}
            />
          ))}
        </View>
      )}
    </>
  );
}
