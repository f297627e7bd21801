// What the queue's rows share while one is dragged: the drag, and their heights.

import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Drag } from '../helpers/reorder';
import { createGuardedContext } from './guardedContext';

interface QueueDrag {
  drag: SharedValue<Drag | null>;
  /** By trip id. */
  heights: SharedValue<Record<string, number>>;
}

const [Provider, useQueueDrag] = createGuardedContext<QueueDrag>('queue drag');
export { useQueueDrag };

export function QueueDragProvider({
  children,
}: PropsWithChildren): ReactElement {
  const drag = useSharedValue<Drag | null>(null);
  const heights = useSharedValue<Record<string, number>>({});
  const shared = useMemo(() => ({ drag, heights }), [drag, heights]);
  return <Provider value={shared}>{children}</Provider>;
}
