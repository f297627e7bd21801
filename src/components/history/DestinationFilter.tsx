// The pill that names the destination being shown, and opens the list of them.

import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { DestinationTally } from '../../domain/history/breakdowns';
import IconButton from '../ui/IconButton';
import Pill from '../ui/Pill';
import DestinationPicker from './DestinationPicker';

interface Props {
  destinations: DestinationTally[];
  /** Undefined while every destination is shown. */
  chosen: DestinationTally | undefined;
  onChange: (placeId: string | null) => void;
}

export default function DestinationFilter({
  destinations,
  chosen,
  onChange,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // A tapped alert opens Home, which the picker must not cover.
  const isFocused = useIsFocused();
  const label = chosen?.name ?? 'All destinations';
  const handleClose = (): void => setIsOpen(false);

  return (
    <View style={styles.line}>
      <View style={styles.pill}>
        <Pill
          label={label}
          spokenLabel={`Filter by destination: ${label}`}
          icon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {chosen && (
        <IconButton
          icon={X}
          label="Show all destinations"
          onPress={() => onChange(null)}
        />
      )}
      <Modal
        aria-label="Filter by destination"
        visible={isOpen && isFocused}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={handleClose}
      >
        <DestinationPicker
          destinations={destinations}
          onPick={placeId => {
            handleClose();
            onChange(placeId);
          }}
          onCancel={handleClose}
        />
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  pill: { flexShrink: 1 },
});
