// How a leave time comes about: leave, travel, buffer, arrive.

import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { totalBufferMin } from '../../domain/countdown';
import { formatClock, formatMinutes, formatTravel } from '../../domain/format';
import type { BufferBreakdown, Forecast } from '../../domain/records/estimate';
import type { Mode } from '../../domain/records/fields';
import Card from '../ui/Card';
import BufferParts from './BufferParts';
import { MODES } from './modes';
import TimelineStep from './TimelineStep';

interface Props {
  from?: string;
  to?: string;
  mode: Mode;
  leaveAt: number;
  travelSec: number;
  buffer: BufferBreakdown;
  weather: Forecast | null;
  arriveBy: number;
}

export default function Timeline({
  from,
  to,
  mode,
  leaveAt,
  travelSec,
  buffer,
  weather,
  arriveBy,
}: Props): ReactElement {
  const zone = useAppView(view => view.zone);
  return (
    <Card role="group" aria-label="Timeline">
      <View>
        <TimelineStep
          mark="origin"
          title="Leave"
          detail={from}
          figure={formatClock(leaveAt, zone)}
        />
        <TimelineStep
          mark={MODES[mode].icon}
          title={MODES[mode].label}
          figure={formatTravel(travelSec)}
        />
        <TimelineStep
          mark={Hourglass}
          title="Buffer"
          figure={formatMinutes(totalBufferMin(buffer))}
        >
          <BufferParts buffer={buffer} weather={weather} />
        </TimelineStep>
        <TimelineStep
          mark="destination"
          title="Arrive"
          detail={to}
          figure={formatClock(arriveBy, zone)}
        />
      </View>
    </Card>
  );
}
