// Wakes the engine. While Android is off screen, wakes come as the headless
// task "DoorcueWake" with `{ reason }` instead, as only that keeps JS running.

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type Wake = {
  wakeId: number;
  /** tick, fix, calendar, boot or clock. */
  reason: string;
};

export interface Spec extends TurboModule {
  readonly onWake: CodegenTypes.EventEmitter<Wake>;
  /** JS is listening. Wakes that came earlier were held, and are sent now. */
  startListening(): void;
  /** The work is done, so the OS may suspend the app again. */
  finishWake(wakeId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorcueWake');
