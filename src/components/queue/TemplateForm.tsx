// Changes, pauses or deletes one repeating trip.

import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type * as z from 'zod';
import { useDialog } from '../../context/DialogContext';
import { useAppView, useEngine } from '../../context/EngineContext';
import { usePaidFeature } from '../../context/PaidFeatureContext';
import { useNativeViews } from '../../context/ServicesContext';
import type { Destination } from '../../domain/draft';
import { isSamePlace } from '../../domain/places';
import { MAX_BUFFER_MIN } from '../../domain/records/fields';
import { placeFormSchema } from '../../domain/records/place';
import { templateSchema } from '../../domain/records/template';
import type { TemplateView } from '../../domain/view';
import { newPlaceForm } from '../../helpers/placeForms';
import { useForm } from '../../hooks/useForm';
import SpotField from '../places/SpotField';
import Button from '../ui/Button';
import MinutesStepper from '../ui/MinutesStepper';
import Screen from '../ui/Screen';
import SectionLabel from '../ui/SectionLabel';
import SegmentedControl from '../ui/SegmentedControl';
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
  const ask = useDialog();
  const gate = usePaidFeature();
  const { WhenField } = useNativeViews();
  const isPro = useAppView(view => view.isPro);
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
        newPlaceForm(engine.newId(), picked),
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
      <View>
        <SpotField
          label="Destination"
          name={values.place.name}
          address={values.place.address}
          showSaved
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
      </View>
      <View>
        <SectionLabel>Repeat on</SectionLabel>
        <WeekdayPicker
          value={values.weekdays}
          error={errors.weekdays}
          onChange={weekdays => change({ weekdays })}
        />
      </View>
      <SegmentedControl
        label="Travel by"
        options={[
          { value: 'drive', label: 'Drive', icon: Car },
          { value: 'walk', label: 'Walk', icon: Footprints, locked: !isPro },
        ]}
        value={values.mode}
        onChange={mode =>
          mode === 'walk'
            ? gate('walking', () => change({ mode }))
            : change({ mode })
        }
      />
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
