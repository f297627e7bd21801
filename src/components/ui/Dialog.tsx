// A question and its answers, in a sheet over the screen. A tap outside it, the
// escape gesture and Android's back all cancel.

import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { radius, spacing } from '../../theme/theme';
import AppText from './AppText';
import Button, { type ButtonVariant } from './Button';
import Rise from './Rise';
import type { Action } from './types';

export interface Question {
  title: string;
  message?: string;
  actions: (Action & { variant?: ButtonVariant })[];
  cancelLabel?: string;
}

interface Props extends Question {
  onClose: () => void;
}

export default function Dialog({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useAndroidBack(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        { backgroundColor: colors.scrim },
      ]}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Rise
        style={[
          styles.sheet,
          { backgroundColor: colors.page, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.words}>
            <AppText role="heading" variant="heading" centered>
              {title}
            </AppText>
            {!!message && (
              <AppText color="secondary" centered>
                {message}
              </AppText>
            )}
          </View>
          {actions.map(({ label, variant = 'secondary', onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
          <Button label={cancelLabel} variant="text" onPress={onClose} />
        </ScrollView>
      </Rise>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: {
    gap: spacing.s,
    padding: spacing.gutter,
    paddingBottom: spacing.s,
  },
  words: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.m },
});
