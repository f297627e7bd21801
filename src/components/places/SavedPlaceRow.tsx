// A saved place in the list, with its own buffer. It leads to the editor.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinutes } from '../../domain/format';
import type { Place } from '../../domain/records/place';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import PlaceRow from '../ui/PlaceRow';

interface Props {
  place: Place;
}

export default function SavedPlaceRow({ place }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <PlaceRow
      name={place.name}
      address={place.address}
      onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
    >
      {place.defaultBufferMin !== null && (
        <AppText
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.3}
          style={styles.buffer}
        >
          {`${formatMinutes(place.defaultBufferMin)}\nbuffer`}
        </AppText>
      )}
      <Icon icon={ChevronRight} size={18} />
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  buffer: { textAlign: 'right' },
});
