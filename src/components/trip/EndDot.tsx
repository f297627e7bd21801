// The dot that stands for where a trip starts or ends, coloured as on the map.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../theme/theme';

export type TripEnd = 'origin' | 'destination';

interface Props {
  end: TripEnd;
}

export default function EndDot({ end }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: end === 'origin' ? colors.action : colors.red },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
