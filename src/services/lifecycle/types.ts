// The moments at which the operating system lets the app run.

export const WAKE_REASONS = [
  // The app came on screen, or left it.
  'open',
  'hide',
  // The plan's next wake, or background time that the OS chose to give.
  'tick',
  'fix',
  'calendar',
  'boot',
  // The time or the zone was changed.
  'clock',
] as const;
export type WakeReason = (typeof WAKE_REASONS)[number];

export interface LifecycleService {
  /** Whether a closed app can be woken at a chosen time. False on iOS. */
  readonly wakesUnattended: boolean;
  isOnScreen(): boolean;
  /** The app is kept running until the listener's promise settles. */
  onWake(listener: (reason: WakeReason) => Promise<void>): void;
  /** An alert, widget, activity or shortcut was tapped. Returns how to stop. */
  onOpenHome(listener: () => void): () => void;
}
