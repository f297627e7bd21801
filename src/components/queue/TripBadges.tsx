// A queued trip's badges: what kind of trip it is, then anything amiss and why.

import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { toneAt } from '../../domain/countdown';
import type { Zone } from '../../domain/time';
import type { TripView } from '../../domain/view';
import { tripNotes } from '../../helpers/queueWords';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';

interface Props {
  trip: TripView;
  now: number;
  zone: Zone;
}

export default function TripBadges({
  trip,
  now,
  zone,
}: Props): ReactElement | null {
  const calm = useAppView(view => view.calm);
  const notes = tripNotes(trip, now, zone);
  const isCounting = trip.state !== 'queued';
  if (!isCounting && trip.source === 'manual' && notes.length === 0)
    return null;

  return (
    <View style={styles.badges}>
      {isCounting && (
        <Badge
          icon={Timer}
          label={trip.state === 'leaveNow' ? 'Leave now' : 'Counting down'}
          tint={toneAt(trip.leaveAt ?? Infinity, now, calm)}
        />
      )}
      {trip.source === 'calendar' && <Badge icon={Calendar} label="Calendar" />}
      {trip.source === 'template' && <Badge icon={Repeat} label="Repeats" />}
      {trip.important && <Badge icon={Star} label="Important" tint="action" />}
      {notes.map(({ label, cause, tint }) => (
        <Fragment key={label}>
          <Badge
            label={label}
            tint={tint}
            icon={tint === 'neutral' ? undefined : TriangleAlert}
          />
          {!!cause && (
            <AppText variant="caption" style={styles.cause}>
              {cause}
            </AppText>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cause: { width: '100%' },
});
