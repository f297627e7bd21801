// Shows a trip on the map before it starts: the editor's draft, or a trip that
// is already queued, whose address can be put right here.

import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import AddressCheck from '../../components/map/AddressCheck';
import RoutePreview from '../../components/map/RoutePreview';
import TripGone from '../../components/trip/TripGone';
import Banner from '../../components/ui/Banner';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useToast } from '../../context/ToastContext';
import type { Destination } from '../../domain/draft';
import { DORMANT_NOTES } from '../../helpers/queueWords';
import { draftOf } from '../../helpers/tripDrafts';
import { afterSaving } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';

export default function MapConfirmationScreen({
  navigation,
  route: { params },
}: ScreenProps<'MapConfirmation'>): ReactElement {
  const engine = useEngine();
  const showToast = useToast();
  const tripId = 'tripId' in params ? params.tripId : null;
  const queued = useAppView(view => view.queue.find(({ id }) => id === tripId));
  const [draft, setDraft] = useState(() =>
    'draft' in params ? params.draft : queued && draftOf(queued)
  );
  const [isSearching, setIsSearching] = useState(!!queued?.addressIssue);

  if (!draft || (tripId !== null && !queued)) return <TripGone />;
  const { destination } = draft;
  const setAside =
    queued?.dormant &&
    destination?.placeId === queued.placeId &&
    DORMANT_NOTES[queued.dormant];

  const handlePick = (picked: Destination): void => {
    setDraft({ ...draft, destination: picked });
    setIsSearching(false);
  };

  const handleConfirmed = (): void => {
    const hasStarted = engine.getView().active?.id === draft.id;
    navigation.dispatch(
      afterSaving(
        StackActions.popTo('Tabs', { screen: hasStarted ? 'Home' : 'Queue' })
      )
    );
    if (!hasStarted) showToast({ message: 'Trip confirmed and queued.' });
  };

  if (destination && !isSearching) {
    return (
      <RoutePreview
        draft={draft}
        destination={destination}
        notice={
          setAside && (
            <Banner
              title={setAside.label}
              message={`${setAside.cause} Confirm to count down anyway.`}
            />
          )
        }
        onChangeAddress={queued && (() => setIsSearching(true))}
        onEdit={
          queued &&
          (() => navigation.replace('TripEditor', { tripId: draft.id }))
        }
        onCancel={() => navigation.goBack()}
        onConfirmed={handleConfirmed}
      />
    );
  }

  return queued ? (
    <AddressCheck trip={queued} current={destination} onPick={handlePick} />
  ) : (
    <TripGone />
  );
}
