// Changes, pauses or deletes one repeating trip.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type * as z from 'zod';
import { useDialog } from '../../context/DialogContext';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useNativeViews, useServices } from '../../context/ServicesContext';
import type { Destination } from '../../domain/draft';
import { createPlace, isSamePlace } from '../../domain/places';
import { MAX_BUFFER_MIN } from '../../domain/records/fields';
import { placeFormSchema } from '../../domain/records/place';
import { templateSchema } from '../../domain/records/template';
import type { TemplateView } from '../../domain/view';
import { useForm } from '../../hooks/useForm';
import SettingsGroup from '../settings/SettingsGroup';
import ChosenPlace from '../trip/ChosenPlace';
import ModePicker from '../trip/ModePicker';
import Button from '../ui/Button';
import MinutesStepper from '../ui/MinutesStepper';
import Screen from '../ui/Screen';
import SettingsRow from '../ui/SettingsRow';
import WeekdayPicker from '../ui/WeekdayPicker';

const formSchema = templateSchema
  .omit({ id: true, firstDay: true, placeId: true })
  .extend({ place: placeFormSchema });
type Values = z.infer<typeof formSchema>;

interface Props {
  template: TemplateView;
}

export default function TemplateForm({ template }: Props): ReactElement {
  const engine = useEngine();
  const { clock } = useServices();
  const ask = useDialog();
  const { WhenField } = useNativeViews();
  const places = useAppView(view => view.places);
  const globalBufferMin = useAppView(view => view.settings.defaultBufferMin);
  const { values, errors, busy, change, submit, finish } = useForm<Values>(
    formSchema,
    template
  );

  function handlePick(picked: Destination): void {
    change({
      place:
        places.find(({ id }) => id === picked.placeId) ??
        places.find(place => isSamePlace(place, picked)) ??
        createPlace(engine.newId(), picked, clock.now()),
    });
  }

  async function save({ place, ...rest }: Values): Promise<void> {
    if (!places.some(({ id }) => id === place.id))
      await engine.savePlace(place);
    await engine.changeTemplate(template.id, { ...rest, placeId: place.id });
  }

  function handleDelete(): void {
    ask({
      title: 'Delete this repeating trip?',
      message: 'Its upcoming trips and their alerts go with it. History stays.',
      actions: [
        {
          label: 'Delete',
          variant: 'danger',
          onPress: () => finish(() => engine.deleteTemplate(template.id)),
        },
      ],
      cancelLabel: 'Keep it',
    });
  }

  return (
    <Screen
      title="Repeating trip"
      footer={<Button label="Save" busy={busy} onPress={() => submit(save)} />}
    >
      <SettingsGroup label="To">
        <ChosenPlace
          label="Destination"
          name={values.place.name}
          address={values.place.address}
          onPick={handlePick}
        />
        {values.origin && (
          <SettingsRow label="From" value={values.origin.name} />
        )}
        <SettingsRow label="Arrive by" error={errors.arriveTime}>
          <WhenField
            kind="time"
            label="Arrival time"
            value={values.arriveTime}
            onChange={arriveTime => change({ arriveTime })}
          />
        </SettingsRow>
      </SettingsGroup>
      <SettingsGroup label="Days">
        <WeekdayPicker
          value={values.weekdays}
          error={errors.weekdays}
          onChange={weekdays => change({ weekdays })}
        />
      </SettingsGroup>
      <ModePicker value={values.mode} onChange={mode => change({ mode })} />
      <View>
        <MinutesStepper
          label="Buffer"
          value={values.bufferOverrideMin}
          max={MAX_BUFFER_MIN}
          fallback={values.place.defaultBufferMin ?? globalBufferMin}
          error={errors.bufferOverrideMin}
          onChange={bufferOverrideMin => change({ bufferOverrideMin })}
        />
        <SettingsRow
          label="Pause"
          detail="No trips or alerts while paused."
          toggle={{
            value: !values.active,
            onChange: isPaused => change({ active: !isPaused }),
          }}
        />
      </View>
      <Button
        label="Delete repeating trip"
        variant="danger"
        onPress={handleDelete}
      />
    </Screen>
  );
}
