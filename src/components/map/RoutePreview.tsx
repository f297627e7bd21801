// Times a draft, shows it on the map, and confirms it with the route that the
// user chose, or with their own minutes when there is no route.

import type BottomSheet from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import type { Destination, TripDraft } from '../../domain/draft';
import type { RouteChoice } from '../../domain/view';
import { useCommand } from '../../hooks/useCommand';
import { useTripPreview } from '../../hooks/useTripPreview';
import { useTypedMinutes } from '../../hooks/useTypedMinutes';
import { spacing } from '../../theme/theme';
import FailureBanner from '../trip/FailureBanner';
import TravelMinutesField from '../trip/TravelMinutesField';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Loading from '../ui/Loading';
import EndsCard from './EndsCard';
import MapFrame from './MapFrame';
import MapSheet from './MapSheet';
import RouteDetails from './RouteDetails';
import RouteOptions from './RouteOptions';
import TripMap from './TripMap';

interface Props {
  draft: TripDraft;
  destination: Destination;
  /** Heads the sheet. */
  notice?: ReactNode;
  onChangeAddress?: () => void;
  onEdit?: () => void;
  onCancel: () => void;
  onConfirmed: () => void;
}

export default function RoutePreview({
  draft,
  destination,
  notice,
  onChangeAddress,
  onEdit,
  onCancel,
  onConfirmed,
}: Props): ReactElement {
  const engine = useEngine();
  const { state, retry } = useTripPreview(draft);
  const { run, busy } = useCommand();
  const typed = useTypedMinutes();
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  const sheet = useRef<BottomSheet>(null);

  const preview = state.status === 'ready' ? state.preview : null;
  const routeIndex =
    pickedIndex !== null && preview?.routes[pickedIndex]
      ? pickedIndex
      : (preview?.routeIndex ?? 0);
  const route = preview?.routes[routeIndex];
  const origin = preview?.origin ?? draft.origin;
  const typedSec = typed.minutes === null ? null : typed.minutes * 60;

  function handleConfirm(): void {
    if (!preview) return;
    const confirm = (choice: RouteChoice): void =>
      run(() => engine.confirmTrip(draft, preview, choice), onConfirmed);

    if (route) confirm({ routeIndex });
    else if (typed.field.text.trim() === '') confirm(null);
    else typed.submit(typedMin => confirm({ typedMin }));
  }

  return (
    <MapFrame
      renderMap={covered => (
        <TripMap
          origin={origin}
          destination={destination}
          routes={preview?.routes}
          selectedIndex={routeIndex}
          covered={covered}
          onSelect={setPickedIndex}
        />
      )}
      card={
        <EndsCard
          from={origin?.name}
          to={destination}
          onChangeAddress={onChangeAddress}
        />
      }
      footer={
        <View style={styles.buttons}>
          <Button
            label="Cancel"
            variant="secondary"
            style={styles.cancel}
            onPress={onCancel}
          />
          <Button
            label="Confirm"
            busy={busy}
            disabled={!preview}
            style={styles.confirm}
            onPress={handleConfirm}
          />
        </View>
      }
    >
      <MapSheet ref={sheet}>
        {notice}
        {state.status === 'loading' && <Loading label="Finding the route…" />}
        {state.status === 'refused' && (
          <Banner
            tint="red"
            message={state.reason}
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
        {preview && (
          <RouteDetails
            draft={draft}
            preview={preview}
            travelSec={route?.travelSec ?? typedSec ?? preview.knownTravelSec}
          >
            {preview.failure ? (
              <>
                {/* The leave time takes its place, so the field stays in view. */}
                {typedSec === null && (
                  <FailureBanner failure={preview.failure} onRetry={retry} />
                )}
                <TravelMinutesField
                  {...typed.field}
                  hint={
                    preview.knownTravelSec === null
                      ? 'Without it, the countdown waits for live traffic.'
                      : 'Without it, the last known time is kept.'
                  }
                  onFocus={() => sheet.current?.expand()}
                  onSubmit={handleConfirm}
                />
              </>
            ) : (
              <RouteOptions
                routes={preview.routes}
                selectedIndex={routeIndex}
                onSelect={setPickedIndex}
              />
            )}
          </RouteDetails>
        )}
        {onEdit && (
          <Button label="Edit trip" variant="secondary" onPress={onEdit} />
        )}
      </MapSheet>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  cancel: { flexGrow: 1, paddingHorizontal: spacing.xs },
  confirm: { flexGrow: 3, paddingHorizontal: spacing.xs },
});
