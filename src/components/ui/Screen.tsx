// The frame of every screen: safe areas, a header, a body that stays clear of
// the keyboard, and a footer pinned below it.

import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';
import Footer from './Footer';
import ScreenHeader, { type HeaderKind } from './ScreenHeader';

interface Props extends PropsWithChildren {
  /** Without one, the screen has no header. */
  title?: string;
  header?: HeaderKind;
  headerAction?: ReactNode;
  /** A `list` body scrolls and pads itself. */
  body?: 'scroll' | 'list';
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export default function Screen({
  title,
  header = 'back',
  headerAction,
  body = 'scroll',
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          // The tab bar clears the home bar itself.
          paddingBottom: header === 'tab' ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader title={title} kind={header} action={headerAction} />
        )}
        {body === 'list' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            // A hardware keyboard must be able to scroll a page of plain text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={[
              styles.scroller,
              { borderColor: isScrolled ? colors.border : colors.page },
            ]}
            contentContainerStyle={styles.content}
            scrollEventThrottle={16}
            onScroll={event =>
              setIsScrolled(event.nativeEvent.contentOffset.y > 0)
            }
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    flexGrow: 1,
    gap: spacing.l,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.s,
    paddingBottom: spacing.xl,
  },
});
