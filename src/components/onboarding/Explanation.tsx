// The title and the few lines of an onboarding card. A new title is read aloud.

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';

interface Props {
  title: string;
  message: string;
}

export default function Explanation({ title, message }: Props): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.words}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: spacing.s, paddingTop: spacing.s },
});
