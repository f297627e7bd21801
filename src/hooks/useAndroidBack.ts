// Gives Android's back button to something that is open over a screen.

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack, isEnabled]);
}
