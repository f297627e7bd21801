// The app: providers around the navigator. An entry point hands it the engine,
// the services and the native views that it runs on.

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { NativeViews } from './src/components/native/types';
import { DialogProvider } from './src/context/DialogContext';
import { EngineProvider } from './src/context/EngineContext';
import {
  NativeViewsProvider,
  ServicesProvider,
  type ScreenServices,
} from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import type { Engine } from './src/engine/types';
import NavigationRoot from './src/navigation/NavigationRoot';
import StorageGate from './src/navigation/StorageGate';

interface Props {
  engine: Engine;
  services: ScreenServices;
  views: NativeViews;
}

export default function App({ engine, services, views }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <EngineProvider value={engine}>
          <ServicesProvider value={services}>
            <NativeViewsProvider value={views}>
              <ThemeProvider>
                <DialogProvider>
                  <ToastProvider>
                    <StorageGate>
                      <NavigationRoot />
                    </StorageGate>
                  </ToastProvider>
                </DialogProvider>
              </ThemeProvider>
            </NativeViewsProvider>
          </ServicesProvider>
        </EngineProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
