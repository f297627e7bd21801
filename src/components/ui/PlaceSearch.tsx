// Finds a place as the user types: saved places at once, then the maps service's
// results. It goes in a scrolling screen.

import Bookmark from 'lucide-react-native/icons/bookmark';
import {
  useContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { RevealContext } from '../../context/RevealContext';
import type { Destination } from '../../domain/draft';
import { MAX_NAME_LENGTH } from '../../domain/records/fields';
import {
  destinationOf,
  isSearchable,
  matchingPlaces,
} from '../../helpers/placeSearch';
import { useHasPainted } from '../../hooks/useHasPainted';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { spacing } from '../../theme/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import PlaceRow from './PlaceRow';
import PlaceShortcuts from './PlaceShortcuts';
import SearchField from './SearchField';
import SearchResults from './SearchResults';
import SectionLabel from './SectionLabel';

const SHORTCUTS = 2;
const MAX_SAVED_ROWS = 8;
const FIRST_SAVED_ROWS = 3;

/** Children are shown under the field until something is typed. */
interface Props extends PropsWithChildren {
  /** For screen readers. */
  label: string;
  placeholder?: string;
  initialText?: string;
  autoFocus?: boolean;
  showSaved?: boolean;
  /** Until something is typed, the two most visited places lead as shortcuts. */
  showShortcuts?: boolean;
  error?: string;
  /** `placeId` is set for a saved place. */
  onPick: (place: Destination) => void;
}

export default function PlaceSearch({
  label,
  placeholder = 'Place or address',
  initialText = '',
  autoFocus = false,
  showSaved = true,
  showShortcuts = false,
  error,
  onPick,
  children,
}: Props): ReactElement {
  const places = useAppView(view => view.places);
  const reveal = useContext(RevealContext);
  const whole = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const { search, retry } = usePlaceSearch(text);
  const matches = useMemo(
    () => (showSaved ? matchingPlaces(places, text) : []),
    [showSaved, places, text]
  );
  const isBlank = text.trim() === '';
  const shortcuts = matches.slice(0, showShortcuts && isBlank ? SHORTCUTS : 0);
  const saved = matches.slice(shortcuts.length);
  // The rest follow the first paint, while the screen is still sliding in.
  const rowCount = useHasPainted() ? MAX_SAVED_ROWS : FIRST_SAVED_ROWS;

  function handlePick(place: Destination): void {
    Keyboard.dismiss();
    onPick(place);
  }

  // Results would otherwise arrive behind the keyboard.
  function handleLayout(): void {
    if (whole.current && Keyboard.isVisible() && input.current?.isFocused()) {
      reveal(whole.current);
    }
  }

  return (
    <View ref={whole} style={styles.search} onLayout={handleLayout}>
      <SearchField
        ref={input}
        aria-label={label}
        placeholder={placeholder}
        value={text}
        invalid={!!error}
        autoFocus={autoFocus}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setText}
      />
      <FieldError message={error} />
      {isBlank && children}
      {shortcuts.length > 0 && (
        <PlaceShortcuts
          places={shortcuts}
          onPick={place => handlePick(destinationOf(place))}
        />
      )}
      {saved.length > 0 && (
        <View role="group" aria-label="Saved places">
          <SectionLabel>Saved places</SectionLabel>
          {saved.slice(0, rowCount).map(place => (
            <PlaceRow
              key={place.id}
              name={place.name}
              address={place.address}
              icon={Bookmark}
              onPress={() => handlePick(destinationOf(place))}
            />
          ))}
        </View>
      )}
      {saved.length > MAX_SAVED_ROWS && (
        <AppText variant="small" color="secondary">
          Type to find {saved.length - MAX_SAVED_ROWS} more.
        </AppText>
      )}
      {!isBlank && !isSearchable(text) && (
        <AppText variant="small" color="secondary">
          Keep typing to search the map.
        </AppText>
      )}
      <SearchResults
        search={search}
        onRetry={retry}
        onPick={spot => handlePick({ ...spot, placeId: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.m },
});
