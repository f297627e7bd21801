// Gathers the phone's wakes into one stream: the app's state, our native
// module's events and Android's headless task. Create it once, at launch.

import { AppRegistry, AppState, Platform } from 'react-native';
import * as z from 'zod';
import NativeWake from '../../specs/NativeWake';
import { listenForHomeTaps } from './homeTaps';
import { WAKE_REASONS, type LifecycleService, type WakeReason } from './types';

type WakeListener = (reason: WakeReason) => Promise<void>;

const reasonSchema = z.enum(WAKE_REASONS).catch('tick');

export function createPhoneLifecycle(): LifecycleService {
  const listeners = new Set<WakeListener>();
  const earlyWakes: (() => void)[] = [];
  let isOnScreen = AppState.currentState === 'active';

  /** Never rejects: Android would keep a failed task's wake lock. */
  async function wake(reason: unknown): Promise<void> {
    if (listeners.size === 0) {
      await new Promise<void>(resume => earlyWakes.push(resume));
    }
    await Promise.allSettled(
      [...listeners].map(async listener => listener(reasonSchema.parse(reason)))
    );
  }

  AppState.addEventListener('change', state => {
    // iOS is "inactive" under a prompt or Control Centre, and still on screen.
    if (state === 'active') {
      isOnScreen = true;
      void wake('open');
    } else if (state === 'background' && isOnScreen) {
      isOnScreen = false;
      void wake('hide');
    }
  });

  NativeWake.onWake(async ({ wakeId, reason }) => {
    await wake(reason);
    NativeWake.finishWake(wakeId);
  });

  AppRegistry.registerHeadlessTask(
    'DoorcueWake',
    () => (task?: { reason?: string }) => wake(task?.reason)
  );

  return {
    wakesUnattended: Platform.OS === 'android',
    isOnScreen: () => isOnScreen,
    onWake(listener) {
      const isFirst = listeners.size === 0;
      listeners.add(listener);
      earlyWakes.splice(0).forEach(resume => resume());
      if (isFirst) NativeWake.startListening();
    },
    onOpenHome: listenForHomeTaps(),
  };
}
