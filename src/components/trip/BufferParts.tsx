// What a trip's buffer is made of, with the forecast and its credit when the
// weather adds minutes.

import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import type { BufferBreakdown, Forecast } from '../../domain/records/estimate';
import { bufferParts } from '../../helpers/bufferWords';
import { useCommand } from '../../hooks/useCommand';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Touchable from '../ui/Touchable';

const WEATHER_CREDIT_URL = 'https://open-meteo.com/';

interface Props {
  buffer: BufferBreakdown;
  weather: Forecast | null;
}

export default function BufferParts({ buffer, weather }: Props): ReactElement {
  const { run } = useCommand();
  return (
    <>
      <View accessible style={styles.parts}>
        {bufferParts(buffer).map(part => (
          <Badge key={part} label={part} />
        ))}
      </View>
      {weather && buffer.weather > 0 && (
        <Touchable
          role="link"
          style={styles.credit}
          onPress={() => run(() => Linking.openURL(WEATHER_CREDIT_URL))}
        >
          <AppText variant="caption" color="secondary">
            {Math.round(weather.precipProb * 100)}% chance of{' '}
            {weather.condition} on arrival
          </AppText>
          <AppText variant="caption" color="action">
            Weather data by Open-Meteo.com
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  credit: { justifyContent: 'center' },
});
