// Hands the screens the few services that they use without the engine, and the
// views that the platform draws.

import type { NativeViews } from '../components/native/types';
import type { Services } from '../services/types';
import { createGuardedContext } from './guardedContext';

export type ScreenServices = Pick<
  Services,
  'clock' | 'share' | 'device' | 'lifecycle'
>;

export const [ServicesProvider, useServices] =
  createGuardedContext<ScreenServices>('services');

export const [NativeViewsProvider, useNativeViews] =
  createGuardedContext<NativeViews>('native views');
