// Home: the countdown of the active trip, or the way to add one.

import {
  useFocusEffect,
  useNavigation,
  useScrollToTop,
} from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import ActiveTrip from '../../components/home/ActiveTrip';
import NextTripCard from '../../components/home/NextTripCard';
import PermissionBanners from '../../components/home/PermissionBanners';
import ProblemBanners from '../../components/home/ProblemBanners';
import UnderWayCard from '../../components/home/UnderWayCard';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import { useAppView } from '../../context/EngineContext';
import { useServices } from '../../context/ServicesContext';
import { isInLiveWindow } from '../../domain/movement/watch';
import { nextTrip } from '../../helpers/nextTrip';
import { useNow } from '../../hooks/useNow';

export default function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const active = useAppView(view => view.active);
  const underWay = useAppView(view => view.underWay);
  const next = useAppView(nextTrip);
  const now = useNow();
  const activeId = active?.id;
  const scroller = useRef<ScrollView>(null);
  const handleAdd = (): void => navigation.navigate('TripEditor');

  useScrollToTop(scroller);
  // Coming back, a new trip and a tap on an alert all bring the number into view.
  useFocusEffect(
    useCallback(() => {
      if (activeId === undefined) return;

      const showTop = (): void =>
        scroller.current?.scrollTo({ y: 0, animated: false });
      showTop();
      return lifecycle.onOpenHome(showTop);
    }, [lifecycle, activeId])
  );

  // The next trip starts on departure, even if it is days away.
  const isFarOff = active !== null && !isInLiveWindow(active, now);
  const underWayCards = underWay.map(trip => (
    <UnderWayCard key={trip.id} trip={trip} />
  ));
  const pressing = (
    <>
      <PermissionBanners urgent />
      <ProblemBanners />
      {!isFarOff && underWayCards}
      {next && (
        <NextTripCard
          trip={next}
          label={active ? 'Leaves sooner' : 'Next up'}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Doorcue"
      header="tab"
      headerAction={
        <IconButton icon={Plus} label="Add trip" filled onPress={handleAdd} />
      }
      scrollRef={scroller}
    >
      {isFarOff && underWayCards}
      {active ? (
        <ActiveTrip key={active.id} trip={active}>
          {pressing}
        </ActiveTrip>
      ) : (
        <>
          {pressing}
          <EmptyState
            icon={DoorOpen}
            title={next ? 'Nothing to leave for yet' : 'Where to next?'}
            message={
              next
                ? 'A queued trip starts counting down an hour before you need to leave.'
                : 'Say where and when. Doorcue watches the traffic and tells you when to leave.'
            }
            action={{
              label:
                next || underWay.length > 0
                  ? 'Add another trip'
                  : 'No trip — add one',
              onPress: handleAdd,
            }}
          />
        </>
      )}
      <PermissionBanners />
    </Screen>
  );
}
