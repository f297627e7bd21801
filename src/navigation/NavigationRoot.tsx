// The root of navigation. It brings the user Home from an alert or a widget, and
// starts reading the history once the first screen is up.

import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useEngine } from '../context/EngineContext';
import { PaidFeatureProvider } from '../context/PaidFeatureContext';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import StackNavigator from './StackNavigator';
import type { StackParams } from './types';

export default function NavigationRoot(): ReactElement {
  const navigation = useNavigationContainerRef<StackParams>();
  const engine = useEngine();
  const { lifecycle } = useServices();
  const { colors, scheme } = useTheme();

  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.action,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.border,
        notification: colors.red,
      },
    }),
    [colors, scheme]
  );

  // A form with unsaved edits stops this move, and asks first.
  useEffect(
    () =>
      lifecycle.onOpenHome(() => {
        if (navigation.isReady() && engine.getView().settings.onboarded) {
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
        }
      }),
    [lifecycle, navigation, engine]
  );

  useEffect(() => {
    const frame = requestAnimationFrame(() => void engine.loadHistory());
    return () => cancelAnimationFrame(frame);
  }, [engine]);

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <PaidFeatureProvider navigation={navigation}>
        <StackNavigator />
      </PaidFeatureProvider>
    </NavigationContainer>
  );
}
