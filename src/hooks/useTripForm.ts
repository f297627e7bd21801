// The trip editor's draft: its changes, what stands in for a field that is left
// alone, and what is wrong with it.

import { useState } from 'react';
import { useAppView } from '../context/EngineContext';
import { useServices } from '../context/ServicesContext';
import { draftErrors, type DraftErrors, type TripDraft } from '../domain/draft';
import { isSameDay, localDay, weekdayOf, type Weekday } from '../domain/time';
import { usualBuffer } from '../domain/trips/buffer';
import { useNow } from './useNow';

/** Where the trip starts if no address is typed. */
export interface UsualOrigin {
  name: string;
  address: string;
  isPhone: boolean;
}

interface TripForm {
  draft: TripDraft;
  now: number;
  weekday: Weekday;
  usualOrigin: UsualOrigin | null;
  usualBufferMin: number;
  errors: DraftErrors;
  hasEdits: boolean;
  change: (fields: Partial<TripDraft>) => void;
  /** From now on, missing fields show as errors too. Returns all that is wrong. */
  check: () => DraftErrors;
}

function useUsualOrigin({ id, arriveBy }: TripDraft): UsualOrigin | null {
  const hasLocation = useAppView(
    view => view.permissions.location === 'granted'
  );
  const startAddress = useAppView(view => view.settings.startAddress);
  const followsAnother = useAppView(({ queue, zone }) =>
    queue.some(
      trip =>
        trip.id !== id &&
        trip.arriveBy < arriveBy &&
        isSameDay(trip.arriveBy, arriveBy, zone)
    )
  );

  const usual = hasLocation
    ? { name: 'Current location', address: '' }
    : startAddress;
  return (
    usual && {
      name: usual.name,
      address: followsAnother
        ? 'Or where the trip before it ends'
        : usual.address,
      isPhone: hasLocation,
    }
  );
}

export function useTripForm(initial: TripDraft): TripForm {
  const { clock } = useServices();
  const zone = useAppView(view => view.zone);
  const [draft, setDraft] = useState(initial);
  const [isChecked, setIsChecked] = useState(false);
  const now = useNow();
  const weekday = weekdayOf(localDay(draft.arriveBy, zone));
  const usualOrigin = useUsualOrigin(draft);
  const usualBufferMin = useAppView(view => {
    const place = view.places.find(
      ({ id }) => id === draft.destination?.placeId
    );
    const usual = usualBuffer(view, place, weekday);
    return usual.base + usual.weekday;
  });

  const errorsAt = (instant: number): DraftErrors => ({
    ...draftErrors(draft, instant),
    ...(!draft.origin &&
      !usualOrigin && {
        origin: 'Location is off, so choose where you start.',
      }),
  });
  const { destination, origin, ...mistakes } = errorsAt(now);

  return {
    draft,
    now,
    weekday,
    usualOrigin,
    usualBufferMin,
    errors: isChecked ? { destination, origin, ...mistakes } : mistakes,
    hasEdits: JSON.stringify(draft) !== JSON.stringify(initial),
    change: fields => setDraft(current => ({ ...current, ...fields })),
    check() {
      setIsChecked(true);
      return errorsAt(clock.now());
    },
  };
}
