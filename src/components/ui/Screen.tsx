// The frame of every screen: safe areas, a header, a body that stays clear of
// the keyboard, and a footer pinned below it.

import type {
  PropsWithChildren,
  ReactElement,
  ReactNode,
  RefObject,
} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import Footer from './Footer';
import ScreenHeader, { type HeaderKind } from './ScreenHeader';
import ScrollBody from './ScrollBody';

interface Props extends PropsWithChildren {
  /** Without one, the screen has no header. */
  title?: string;
  header?: HeaderKind;
  headerAction?: ReactNode;
  /** A `list` body scrolls and pads itself. */
  body?: 'scroll' | 'list';
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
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
          <ScrollBody scrollRef={scrollRef}>{children}</ScrollBody>
        )}
        {!!footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
