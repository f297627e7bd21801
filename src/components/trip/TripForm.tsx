// The trip editor's form. Save checks it and opens the map, and the form stays
// underneath, so cancelling there loses nothing.

import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import type { DraftErrors, TripDraft } from '../../domain/draft';
import { MAX_BUFFER_MIN } from '../../domain/records/fields';
import type { Trip } from '../../domain/records/trip';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useTripForm } from '../../hooks/useTripForm';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import MinutesStepper from '../ui/MinutesStepper';
import PlaceSearch from '../ui/PlaceSearch';
import Screen from '../ui/Screen';
import ArrivalFields from './ArrivalFields';
import ChosenPlace from './ChosenPlace';
import FormSection, { type SectionHandle } from './FormSection';
import ModePicker from './ModePicker';
import OriginField from './OriginField';
import RepeatField from './RepeatField';

const SCOPE_NOTES: Partial<Record<Trip['source'], string>> = {
  calendar: "Changes apply to this trip. Your calendar isn't touched.",
  template:
    'Changes apply to this day only. To change every day, open the repeating trip in the Queue.',
};

type Section = 'destination' | 'origin' | 'arriveBy' | 'options';

function firstWrongSection(errors: DraftErrors): Section {
  return (
    (['destination', 'origin', 'arriveBy'] as const).find(
      field => errors[field]
    ) ?? 'options'
  );
}

interface Props {
  title: string;
  initial: TripDraft;
  source: Trip['source'];
}

export default function TripForm({
  title,
  initial,
  source,
}: Props): ReactElement {
  const navigation = useNavigation();
  const hasPlaces = useAppView(view => view.places.length > 0);
  const { draft, errors, change, ...form } = useTripForm(initial);
  const scroller = useRef<ScrollView>(null);
  const sections = useRef(new Map<Section, SectionHandle | null>());
  const keep =
    (section: Section) =>
    (handle: SectionHandle | null): void => {
      sections.current.set(section, handle);
    };
  const scopeNote = SCOPE_NOTES[source];
  // Under a list of places the rest is out of sight, so it follows the first paint.
  const showsRest = useHasPainted() || !hasPlaces || !!initial.destination;
  useDiscardGuard(form.hasEdits);

  function handleSave(): void {
    Keyboard.dismiss();
    const wrong = form.check();
    if (Object.keys(wrong).length === 0) {
      navigation.navigate('MapConfirmation', { draft });
    } else {
      sections.current.get(firstWrongSection(wrong))?.reveal();
    }
  }

  return (
    <Screen
      title={title}
      scrollRef={scroller}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      {!!scopeNote && <Banner message={scopeNote} />}
      <FormSection label="To" ref={keep('destination')}>
        {draft.destination ? (
          <ChosenPlace
            label="Destination"
            name={draft.destination.name}
            address={draft.destination.address}
            onPick={destination => change({ destination })}
          />
        ) : (
          <PlaceSearch
            label="Destination"
            placeholder="Where are you going?"
            autoFocus={!hasPlaces}
            showShortcuts
            error={errors.destination}
            onPick={destination => change({ destination })}
          />
        )}
      </FormSection>

      {showsRest && (
        <>
          <FormSection label="From" ref={keep('origin')}>
            <OriginField
              typed={draft.origin}
              usual={form.usualOrigin}
              error={errors.origin}
              onChange={origin => change({ origin })}
            />
          </FormSection>

          <FormSection label="Arrive by" ref={keep('arriveBy')}>
            <ArrivalFields
              arriveBy={draft.arriveBy}
              now={form.now}
              error={errors.arriveBy}
              onChange={arriveBy => change({ arriveBy })}
            />
          </FormSection>

          <FormSection label="Options" ref={keep('options')}>
            <ModePicker
              value={draft.mode}
              onChange={mode => change({ mode })}
            />
            <MinutesStepper
              label="Buffer"
              value={draft.bufferOverrideMin}
              fallback={form.usualBufferMin}
              max={MAX_BUFFER_MIN}
              error={errors.bufferOverrideMin}
              onChange={bufferOverrideMin => change({ bufferOverrideMin })}
            />
            {source === 'manual' && (
              <RepeatField
                weekdays={draft.repeatOn}
                suggested={form.weekday}
                error={errors.repeatOn}
                onChange={repeatOn => change({ repeatOn })}
                onOpened={() => scroller.current?.scrollToEnd()}
              />
            )}
          </FormSection>
        </>
      )}
    </Screen>
  );
}
