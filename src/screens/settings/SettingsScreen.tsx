// The Settings tab, in labelled groups. Each change is saved as it is made.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AlertSettings from '../../components/settings/AlertSettings';
import AppearanceSettings from '../../components/settings/AppearanceSettings';
import CalendarSettings from '../../components/settings/CalendarSettings';
import PaidRow from '../../components/settings/PaidRow';
import ProSettings from '../../components/settings/ProSettings';
import SettingsGroup from '../../components/settings/SettingsGroup';
import TripSettings from '../../components/settings/TripSettings';
import Screen from '../../components/ui/Screen';
import SettingsRow from '../../components/ui/SettingsRow';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Settings" header="tab">
      <TripSettings />
      <CalendarSettings />
      <AlertSettings />
      <AppearanceSettings />
      <ProSettings />
      <SettingsGroup label="Your data">
        <PaidRow
          feature="export"
          detail="CSV, JSON or PDF"
          onPress={() => navigation.navigate('Export')}
        />
        <SettingsRow
          label="Privacy"
          detail="What leaves the phone, and credits"
          onPress={() => navigation.navigate('Privacy')}
        />
        <PaidRow
          feature="developerInfo"
          detail="Build, trip state and location"
          onPress={() => navigation.navigate('DeveloperInfo')}
        />
      </SettingsGroup>
    </Screen>
  );
}
