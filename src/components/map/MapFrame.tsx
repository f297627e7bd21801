// Lays out the map confirmation: a map that fills the screen, a card above, the
// sheet below, and buttons that stay pinned over the keyboard.

import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';
import type { RouteMapProps } from '../native/types';
import Footer from '../ui/Footer';
import { OPENING_SHARE } from './sheetStops';

/** The child is the sheet. */
interface Props extends PropsWithChildren {
  renderMap: (covered: RouteMapProps['covered']) => ReactNode;
  card: ReactNode;
  footer: ReactNode;
}

export default function MapFrame({
  renderMap,
  card,
  footer,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [mapHeight, setMapHeight] = useState(0);
  const [cardBottom, setCardBottom] = useState(0);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingBottom: insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={styles.map}
          onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
        >
          {renderMap({
            top: Math.round(cardBottom),
            bottom: Math.round(mapHeight * OPENING_SHARE),
          })}
          <View
            style={[styles.card, { paddingTop: insets.top + spacing.s }]}
            onLayout={event => setCardBottom(event.nativeEvent.layout.height)}
          >
            {card}
          </View>
          {children}
        </View>
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { flex: 1, overflow: 'hidden' },
  card: { paddingHorizontal: spacing.l },
});
