// Names and their values, under one label. The values can be copied.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Facts } from '../../helpers/developerFacts';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import SettingsGroup from './SettingsGroup';

interface Props {
  label: string;
  facts: Facts;
}

export default function FactList({ label, facts }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <SettingsGroup label={label}>
      {Object.entries(facts).map(([name, value]) => (
        <View
          key={name}
          accessible
          style={[styles.fact, { borderColor: colors.border }]}
        >
          <AppText variant="small" color="secondary" style={styles.words}>
            {name}
          </AppText>
          <AppText variant="small" selectable style={styles.words}>
            {value}
          </AppText>
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.l,
    paddingVertical: spacing.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flexShrink: 1 },
});
