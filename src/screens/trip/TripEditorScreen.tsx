// Adds a trip, or edits the waiting one with the given id.

import { useState, type ReactElement } from 'react';
import TripForm from '../../components/trip/TripForm';
import TripGone from '../../components/trip/TripGone';
import { useEngine } from '../../context/EngineContext';
import { useServices } from '../../context/ServicesContext';
import { draftOf, newDraft } from '../../helpers/tripDrafts';
import type { ScreenProps } from '../../navigation/types';

export default function TripEditorScreen({
  route,
}: ScreenProps<'TripEditor'>): ReactElement {
  const engine = useEngine();
  const { clock } = useServices();
  const tripId = route.params?.tripId;

  // Read once, so that nothing the engine does meanwhile disturbs the form.
  const [trip] = useState(() =>
    engine.getView().queue.find(({ id }) => id === tripId)
  );
  const [initial] = useState(() =>
    trip ? draftOf(trip) : newDraft(engine.newId(), clock.now())
  );

  if (tripId !== undefined && !trip) return <TripGone />;
  return (
    <TripForm
      title={trip ? 'Edit trip' : 'New trip'}
      initial={initial}
      source={trip?.source ?? 'manual'}
    />
  );
}
