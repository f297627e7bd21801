// A flat row with a hairline below: a label, then a switch, a value, a chevron,
// a lock, or a control of the caller's own.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';
import AppText from './AppText';
import Badge from './Badge';
import FieldError from './FieldError';
import Icon from './Icon';
import Touchable from './Touchable';

/** Narrow enough that a stepper fits beside it on the smallest phone. */
const LABEL_WIDTH = 92;

interface Props extends PropsWithChildren {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  value?: string;
  toggle?: { value: boolean; onChange: (value: boolean) => void };
  /** Shows a lock for the control. A press still calls back, to open the paywall. */
  locked?: boolean;
  /** Turns the row off, and is shown in place of the detail. */
  disabledReason?: string;
  danger?: boolean;
  /** False for a row that acts at once instead of leading somewhere. */
  chevron?: boolean;
  error?: string;
  onPress?: () => void;
}

export default function SettingsRow({
  label,
  detail,
  icon,
  value,
  toggle,
  locked = false,
  disabledReason,
  danger = false,
  chevron = !danger,
  error,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const disabled = disabledReason !== undefined;
  const note = disabledReason ?? detail;
  const hasSwitch = toggle !== undefined && !locked;
  const handlePress = toggle
    ? () => toggle.onChange(locked || !toggle.value)
    : onPress;
  const labelColor = danger ? 'red' : 'text';
  const switchColors = {
    trackColor: { false: colors.faint, true: colors.action },
    thumbColor: colors.knob,
    // react-native-web's name for the thumb's colour while on.
    activeThumbColor: colors.knob,
  };

  const content = (
    <>
      {icon && <Icon icon={icon} color={danger ? 'red' : 'secondary'} />}
      <View style={styles.middle}>
        <View style={[styles.words, { flexBasis: LABEL_WIDTH * fontScale }]}>
          <AppText color={disabled ? 'secondary' : labelColor}>{label}</AppText>
          {!!note && (
            <AppText variant="caption" color="secondary">
              {note}
            </AppText>
          )}
        </View>
        {!locked && !!value && (
          <AppText color="secondary" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        )}
        {locked ? <Badge label="Pro" icon={Lock} /> : children}
      </View>
      {onPress && chevron && !locked && !disabled && (
        <Icon icon={ChevronRight} size={18} />
      )}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        { borderColor: colors.border },
        !!error && styles.withError,
      ]}
    >
      <View style={styles.line}>
        {handlePress ? (
          <Touchable
            // The switch speaks for its row, which only widens the target.
            {...(hasSwitch && {
              role: undefined,
              accessible: false,
              'aria-hidden': true,
              tabIndex: -1,
            })}
            disabled={disabled}
            style={styles.content}
            onPress={() => handlePress()}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible={!children} style={styles.content}>
            {content}
          </View>
        )}
        {hasSwitch && (
          <Switch
            aria-label={label}
            accessibilityHint={note}
            value={toggle.value}
            disabled={disabled}
            style={styles.switch}
            onValueChange={toggle.onChange}
            {...switchColors}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  withError: { paddingBottom: spacing.s },
  line: { flexDirection: 'row', gap: spacing.m },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 56,
    paddingVertical: spacing.s,
  },
  // The value or control drops below the label when the two don't fit.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.s,
    rowGap: spacing.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  switch: { alignSelf: 'center' },
});
