// The app's mark and name, and how far through onboarding the user is.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_COUNT } from '../../helpers/onboardingSteps';
import { spacing } from '../../theme/theme';
import AppMark from '../icon/AppMark';
import AppText from '../ui/AppText';

interface Props {
  card: number;
}

export default function OnboardingHeader({ card }: Props): ReactElement {
  return (
    <View accessible style={styles.header}>
      <AppMark size={32} />
      <AppText variant="heading" style={styles.name}>
        Doorcue
      </AppText>
      <AppText variant="label" color="secondary">
        {card} of {CARD_COUNT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.s,
  },
  name: { flexGrow: 1 },
});
