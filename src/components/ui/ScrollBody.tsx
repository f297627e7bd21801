// A screen's scrolling body. A part of it can ask to be scrolled into view.

import {
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RevealContext } from '../../context/RevealContext';
import { useScrollerProps } from '../../hooks/useScrollerProps';
import { spacing } from '../../theme/theme';

interface Props extends PropsWithChildren {
  scrollRef?: RefObject<ScrollView | null>;
}

export default function ScrollBody({
  scrollRef,
  children,
}: Props): ReactElement {
  const scrollerProps = useScrollerProps();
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
      contentContainerStyle={styles.grows}
      {...scrollerProps}
    >
      <View ref={content} style={[styles.grows, styles.content]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  content: {
    gap: spacing.l,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.s,
    paddingBottom: spacing.xl,
  },
});
