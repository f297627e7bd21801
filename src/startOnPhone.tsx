// Starts the engine on the given services and registers the screens. The engine
// comes first and stands alone, since a background launch mounts no screen.

import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Appearance, AppRegistry, Platform } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createPhoneViews } from './components/native/phoneViews';
import { KEYS } from './config/keys';
import { createEngine } from './engine/createEngine';
import type { Engine } from './engine/types';
import type { Services } from './services/types';

// Apple's map needs no key. Google's crashes the app without one.
const HAS_MAP = Platform.OS === 'ios' || Boolean(KEYS.googleMapsAndroid);

/** The status bar, system prompts and share sheet follow the app's appearance. */
function useNativeAppearance(engine: Engine): void {
  const appearance = useSyncExternalStore(
    engine.subscribe,
    () => engine.getView().settings.appearance
  );
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    );
  }, [appearance]);
}

export function startOnPhone(services: Services): void {
  const engine = createEngine(services);
  void engine.start();

  AppRegistry.registerComponent(appName, () => {
    const views = createPhoneViews({ hasMap: HAS_MAP });
    return function Root(): ReactElement {
      useNativeAppearance(engine);
      return <App engine={engine} services={services} views={views} />;
    };
  });
}
