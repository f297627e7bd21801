// The pill that names the destination being shown, and a button that clears it.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../ui/IconButton';
import Pill from '../ui/Pill';

interface Props {
  /** Undefined while every destination is shown. */
  name: string | undefined;
  onPress: () => void;
  onClear: () => void;
}

export default function DestinationFilter({
  name,
  onPress,
  onClear,
}: Props): ReactElement {
  const label = name ?? 'All places';
  return (
    <View style={styles.line}>
      <View style={styles.pill}>
        <Pill
          label={label}
          spokenLabel={`Filter by destination: ${label}`}
          icon={ChevronDown}
          onPress={onPress}
        />
      </View>
      {name !== undefined && (
        <IconButton icon={X} label="Show all places" onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  pill: { flexShrink: 1 },
});
