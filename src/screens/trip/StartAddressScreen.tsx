// Sets or removes the address that trips start from when the phone's position is
// not known.

import House from 'lucide-react-native/icons/house';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import StartAddressSearch from '../../components/trip/StartAddressSearch';
import AppText from '../../components/ui/AppText';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import SettingsRow from '../../components/ui/SettingsRow';
import { useAppView, useEngine } from '../../context/EngineContext';
import { useCommand } from '../../hooks/useCommand';
import type { ScreenProps } from '../../navigation/types';

export default function StartAddressScreen({
  navigation,
}: ScreenProps<'StartAddress'>): ReactElement {
  const engine = useEngine();
  const current = useAppView(view => view.settings.startAddress);
  const { run, busy } = useCommand();

  return (
    <Screen title="Start address">
      <AppText color="secondary">
        Trips start here whenever Doorcue can't tell where your phone is.
      </AppText>
      {current && (
        <SettingsRow icon={House} label={current.name} detail={current.address}>
          <IconButton
            icon={Trash}
            label="Remove start address"
            color="red"
            busy={busy}
            onPress={() =>
              run(() => engine.changeSettings({ startAddress: null }))
            }
          />
        </SettingsRow>
      )}
      <StartAddressSearch onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
