// The form for one place: its name, address and buffers, and deleting it.

import type { ReactElement } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useAppView, useEngine } from '../../context/EngineContext';
import { pointOf } from '../../domain/geo';
import { placeFormSchema, type PlaceForm } from '../../domain/records/place';
import { describeDeletion } from '../../helpers/placeWords';
import { useForm } from '../../hooks/useForm';
import SettingsGroup from '../settings/SettingsGroup';
import ChosenPlace from '../trip/ChosenPlace';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import TextField from '../ui/TextField';
import LearnedAdjustments from './LearnedAdjustments';
import PlaceBuffers from './PlaceBuffers';

interface Props {
  initial: PlaceForm;
  isNew: boolean;
}

export default function PlaceDetails({ initial, isNew }: Props): ReactElement {
  const engine = useEngine();
  const ask = useDialog();
  const place = useAppView(view =>
    view.places.find(({ id }) => id === initial.id)
  );
  const form = useForm(placeFormSchema, initial, { isNew });
  const { values, errors, change } = form;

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

  return (
    <Screen
      title={isNew ? 'Add place' : 'Edit place'}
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
      <SettingsGroup label="Address">
        <ChosenPlace
          label="Address"
          name={values.address || `${values.lat}, ${values.lon}`}
          address=""

          onPick={spot => change({ ...pointOf(spot), address: spot.address })}
        />
      </SettingsGroup>
      <PlaceBuffers form={form} />
      {place && !isNew && (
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
