// Adds a place from a search, or edits or deletes a saved one.

import { useState, type ReactElement } from 'react';
import LearnedAdjustments from '../../components/places/LearnedAdjustments';
import PlaceBuffers from '../../components/places/PlaceBuffers';
import SpotField from '../../components/places/SpotField';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import PlaceSearch from '../../components/ui/PlaceSearch';
import Screen from '../../components/ui/Screen';
import TextField from '../../components/ui/TextField';
import { useDialog } from '../../context/DialogContext';
import { useAppView, useEngine } from '../../context/EngineContext';
import { pointOf, type Spot } from '../../domain/geo';
import { placeFormSchema, type PlaceForm } from '../../domain/records/place';
import { newPlaceForm } from '../../helpers/placeForms';
import { describeDeletion } from '../../helpers/placeWords';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';

/** Holds a new place's form until a search result is picked. It is never shown. */
const NOWHERE: Spot = { name: '', address: '', lat: 0, lon: 0 };

export default function PlaceEditorScreen({
  route,
}: ScreenProps<'PlaceEditor'>): ReactElement {
  const placeId = route.params?.placeId;
  const engine = useEngine();
  const ask = useDialog();
  const place = useAppView(view =>
    view.places.find(({ id }) => id === placeId)
  );
  const form = useForm<PlaceForm>(
    placeFormSchema,
    () => place ?? newPlaceForm(engine.newId(), NOWHERE)
  );
  const { values, errors, change } = form;
  const [isLocated, setIsLocated] = useState(place !== undefined);
  const title = placeId === undefined ? 'Add place' : 'Edit place';

  function handleFirstPick(spot: Spot): void {
    change(newPlaceForm(values.id, spot));
    setIsLocated(true);
  }

  function handleDelete(): void {
    ask({
      title: 'Delete this place?',
      message: describeDeletion(values.id, engine.getView()),
      actions: [
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () => form.finish(() => engine.deletePlace(values.id)),
        },
      ],
      cancelLabel: 'Keep it',
    });
  }

  if (!isLocated) {
    return (
      <Screen title={title}>
        <PlaceSearch
          label="Address"
          autoFocus
          showSaved={false}
          onPick={handleFirstPick}
        >
          <AppText variant="small" color="secondary">
            Search by name or address. You can rename it next.
          </AppText>
        </PlaceSearch>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Save"
          busy={form.busy}
          onPress={() => form.submit(valid => engine.savePlace(valid))}
        />
      }
    >
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={name => change({ name })}
      />
      <SpotField
        label="Address"
        name={values.address || `${values.lat}, ${values.lon}`}
        address=""
        showSaved={false}
        onPick={spot => change({ ...pointOf(spot), address: spot.address })}
      />
      <PlaceBuffers form={form} />
      {place && (
        <>
          <LearnedAdjustments place={place} />
          <Button
            label="Delete place"
            variant="danger"
            onPress={handleDelete}
          />
        </>
      )}
    </Screen>
  );
}
