// Resolves the chosen appearance and action colour into one theme.

import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { accentFor } from '../theme/accent';
import { themeFor, type Theme } from '../theme/theme';
import { useAppView } from './EngineContext';
import { createGuardedContext } from './guardedContext';

const [Provider, useTheme] = createGuardedContext<Theme>('theme');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const settings = useAppView(view => view.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme =
    settings.appearance === 'system' ? systemScheme : settings.appearance;
  const action = accentFor(settings)[scheme];
  const theme = useMemo(() => themeFor(scheme, action), [scheme, action]);

  return (
    <Provider value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </Provider>
  );
}
