// Chooses the launcher icon and the app's colour.

import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import ChosenIcon from '../../components/icon/ChosenIcon';
import HexForm from '../../components/icon/HexForm';
import IconGrid from '../../components/icon/IconGrid';
import Screen from '../../components/ui/Screen';
import { useSettings } from '../../hooks/useSettings';
import { nearestPalette } from '../../theme/accent';

export default function AppIconScreen(): ReactElement {
  const [settings, changeSettings] = useSettings();
  const scroller = useRef<ScrollView>(null);

  // The only field is at the foot of the page, where the keyboard would hide it.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      scroller.current?.scrollToEnd()
    );
    return () => listener.remove();
  }, []);

  function changeHex(customHex: string | null): void {
    const palette = customHex ? nearestPalette(customHex) : settings.palette;
    changeSettings({ customHex, palette });
  }

  return (
    <Screen title="App icon" scrollRef={scroller}>
      <ChosenIcon settings={settings} />
      <IconGrid
        variant={settings.iconVariant}
        palette={settings.palette}
        onChoose={(iconVariant, palette) =>
          changeSettings({ iconVariant, palette })
        }
      />
      <HexForm saved={settings.customHex} onChange={changeHex} />
    </Screen>
  );
}
