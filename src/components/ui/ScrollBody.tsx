// A screen's scrolling body. A hairline parts it from the header once it moves.

import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RevealContext } from '../../context/RevealContext';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';

interface Props extends PropsWithChildren {
  scrollRef?: RefObject<ScrollView | null>;
}

export default function ScrollBody({
  scrollRef,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  const content = useRef<View>(null);

  const reveal = useCallback(
    (part: View) => {
      if (!content.current) return;
      part.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: top - spacing.s })
      );
    },
    [scroller]
  );

  return (
    <ScrollView
      ref={scroller}
      // A hardware keyboard must be able to scroll a page of plain text.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[
        styles.scroller,
        { borderColor: isScrolled ? colors.border : colors.page },
      ]}
      contentContainerStyle={styles.grows}
      scrollEventThrottle={16}
      onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
    >
      <View ref={content} style={[styles.grows, styles.content]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { borderTopWidth: StyleSheet.hairlineWidth },
  grows: { flexGrow: 1 },
  content: {
    gap: spacing.l,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.s,
    paddingBottom: spacing.xl,
  },
});
