// A place's own buffer, and the paid parking and weekday buffers.

import { useState, type ReactElement } from 'react';
import { useAppView } from '../../context/EngineContext';
import { weekdayName } from '../../domain/format';
import { bufferMinSchema, MAX_BUFFER_MIN } from '../../domain/records/fields';
import type { PlaceForm } from '../../domain/records/place';
import { WEEKDAYS, type Weekday } from '../../domain/time';
import { PAID_FEATURE_NAMES } from '../../helpers/paidFeatures';
import { MONDAY_FIRST } from '../../helpers/week';
import type { Form } from '../../hooks/useForm';
import PaidRow from '../settings/PaidRow';
import SettingsGroup from '../settings/SettingsGroup';
import MinutesStepper from '../ui/MinutesStepper';

interface Props {
  form: Form<PlaceForm>;
}

export default function PlaceBuffers({
  form: { values, errors, change },
}: Props): ReactElement {
  const isPro = useAppView(view => view.isPro);
  const globalBufferMin = useAppView(view => view.settings.defaultBufferMin);
  const [byWeekday, setByWeekday] = useState(
    values.weekdayBufferMin.some(minutes => minutes !== null)
  );
  const placeBufferMin =
    bufferMinSchema.safeParse(values.defaultBufferMin).data ?? globalBufferMin;

  function handleByWeekday(isOn: boolean): void {
    setByWeekday(isOn);
    if (!isOn) change({ weekdayBufferMin: WEEKDAYS.map(() => null) });
  }

  function handleWeekday(changed: Weekday, minutes: number | null): void {
    change({
      weekdayBufferMin: values.weekdayBufferMin.map((before, day) =>
        day === changed ? minutes : before
      ),
    });
  }

  return (
    <SettingsGroup label="Buffers">
      <MinutesStepper
        label="Buffer"
        value={values.defaultBufferMin}
        max={MAX_BUFFER_MIN}
        fallback={globalBufferMin}
        error={errors.defaultBufferMin}
        onChange={defaultBufferMin => change({ defaultBufferMin })}
      />
      {isPro ? (
        <MinutesStepper
          label={PAID_FEATURE_NAMES.parking}
          detail="Minutes, when driving"
          value={values.parkingBufferMin}
          max={MAX_BUFFER_MIN}
          error={errors.parkingBufferMin}
          onChange={minutes => change({ parkingBufferMin: minutes ?? 0 })}
        />
      ) : (
        <PaidRow feature="parking" detail="Time to park and walk in." />
      )}
      <PaidRow
        feature="weekdayBuffers"
        detail="A day's own buffer replaces the place's."
        toggle={{ value: byWeekday, onChange: handleByWeekday }}
      />
      {isPro &&
        byWeekday &&
        MONDAY_FIRST.map(day => (
          <MinutesStepper
            key={day}
            label={weekdayName(day)}
            value={values.weekdayBufferMin[day] ?? null}
            max={MAX_BUFFER_MIN}
            fallback={placeBufferMin}
            error={errors[`weekdayBufferMin.${day}`]}
            onChange={minutes => handleWeekday(day, minutes)}
          />
        ))}
    </SettingsGroup>
  );
}
