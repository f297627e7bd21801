// Opens the form for a saved place, or first searches for a new one.

import { useState, type ReactElement } from 'react';
import PlaceDetails from '../../components/places/PlaceDetails';
import AppText from '../../components/ui/AppText';
import PlaceSearch from '../../components/ui/PlaceSearch';
import Screen from '../../components/ui/Screen';
import { useEngine } from '../../context/EngineContext';
import { useServices } from '../../context/ServicesContext';
import { createPlace } from '../../domain/places';
import type { PlaceForm } from '../../domain/records/place';
import type { ScreenProps } from '../../navigation/types';

export default function PlaceEditorScreen({
  route,
}: ScreenProps<'PlaceEditor'>): ReactElement {
  const placeId = route.params?.placeId;
  const engine = useEngine();
  const { clock } = useServices();
  const [initial, setInitial] = useState<PlaceForm | undefined>(() =>
    engine.getView().places.find(({ id }) => id === placeId)
  );

  return initial ? (
    <PlaceDetails initial={initial} isNew={initial.id !== placeId} />
  ) : (
    <Screen title="Add place">
      <PlaceSearch
        label="Address"
        autoFocus
        showSaved={false}
        onPick={spot =>
          setInitial(createPlace(engine.newId(), spot, clock.now()))
        }
      >
        <AppText variant="small" color="secondary">
          Search by name or address. You can rename it next.
        </AppText>
      </PlaceSearch>
    </Screen>
  );
}
