// A passing message, with an optional action. It floats above the tab bar or a
// pinned footer, and leaves by itself.

import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { SECOND } from '../../domain/time';
import { radius, spacing } from '../../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Rise from './Rise';
import Touchable from './Touchable';
import type { Action } from './types';

const BRIEF = 4 * SECOND;
const LONG = 10 * SECOND;
const FOOTER_CLEARANCE = 84;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: Action;
}

interface Props {
  content: ToastContent;
  onClose: () => void;
}

export default function Toast({ content, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { message, isError, action } = content;

  useEffect(() => {
    // The keyboard would hide it.
    if (content.isError) Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(content.message);
    const stay = setTimeout(
      onClose,
      content.isError || content.action ? LONG : BRIEF
    );
    return () => clearTimeout(stay);
  }, [content, onClose]);

  return (
    <Rise
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        {
          bottom: insets.bottom + FOOTER_CLEARANCE,
          backgroundColor: isError ? colors.red : colors.text,
        },
      ]}
    >
      <AppText variant="small" color="onFill" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        >
          <AppText variant="strong" color="onFill">
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton icon={X} label="Dismiss" color="onFill" onPress={onClose} />
    </Rise>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.button,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
  },
  action: { justifyContent: 'center', paddingHorizontal: spacing.s },
});
