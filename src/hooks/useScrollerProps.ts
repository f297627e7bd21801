// What every scrolling body shares. A hairline parts it from the header once it moves.

import { useState } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export function useScrollerProps(): ScrollViewProps {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    // A hardware keyboard must be able to scroll a page of plain text.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    style: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: isScrolled ? colors.border : colors.page,
    },
    scrollEventThrottle: 16,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };
}
