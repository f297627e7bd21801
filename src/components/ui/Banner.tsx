// A tinted strip that explains a state. Given an action, the whole strip is the
// button for it.

import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing, TINTS, type Tint } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import type { Action } from './types';

interface Props {
  title?: string;
  message: string;
  tint?: Tint;
  icon?: LucideIcon;
  action?: Action;
}

export default function Banner({
  title,
  message,
  tint = 'neutral',
  icon = tint === 'amber' || tint === 'red' ? TriangleAlert : Info,
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TINTS[tint];
  const look = [styles.banner, { backgroundColor: colors[fill] }];

  const content = (
    <>
      <Icon icon={icon} color={text} size={19} />
      <View style={styles.words}>
        {!!title && <AppText variant="smallStrong">{title}</AppText>}
        <AppText variant="small" color={text}>
          {message}
        </AppText>
        {action && (
          <AppText
            variant="smallStrong"
            color={fill === 'inset' ? 'action' : text}
            style={styles.action}
          >
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );

  return action ? (
    <Touchable style={look} onPress={() => action.onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-live="polite" style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.m,
    padding: spacing.m,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  action: { marginTop: spacing.xs, textDecorationLine: 'underline' },
});
