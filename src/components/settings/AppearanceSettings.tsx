// Light or dark, and the way to the icon picker.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/theme';
import AppMark from '../icon/AppMark';
import SegmentedControl from '../ui/SegmentedControl';
import SettingsRow from '../ui/SettingsRow';
import SettingsGroup from './SettingsGroup';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export default function AppearanceSettings(): ReactElement {
  const navigation = useNavigation();
  const [settings, changeSettings] = useSettings();
  return (
    <SettingsGroup label="Appearance">
      <View style={styles.choice}>
        <SegmentedControl
          label="Light or dark"
          options={APPEARANCES}
          value={settings.appearance}
          onChange={appearance => changeSettings({ appearance })}
        />
      </View>
      <SettingsRow
        label="App icon"
        detail="Also sets the app's colour."
        onPress={() => navigation.navigate('AppIcon')}
      >
        <AppMark
          variant={settings.iconVariant}
          palette={settings.palette}
          size={36}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: spacing.s },
});
