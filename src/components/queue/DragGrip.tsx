// The grip that drags a trip to another place in its day. Screen readers pass
// over it, and use the row's actions.

import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useEngine } from '../../context/EngineContext';
import { useQueueDrag } from '../../context/QueueDragContext';
import { moved, offsetOfSlot, slotOf, type Drag } from '../../helpers/reorder';
import { useCommand } from '../../hooks/useCommand';
import { TARGET } from '../../theme/theme';
import Icon from '../ui/Icon';

interface Props {
  dayIds: string[];
  index: number;
}

export default function DragGrip({ dayIds, index }: Props): ReactElement {
  const engine = useEngine();
  const { run } = useCommand();
  const { drag, heights } = useQueueDrag();

  // The rows stay where they were dropped until the new order is saved.
  const handleDrop = useCallback(
    ({ ids, from }: Drag, slot: number) =>
      run(() =>
        engine
          .reorderQueue(moved(ids, from, slot))
          .finally(() => drag.set(null))
      ),
    [engine, run, drag]
  );

  const pan = useMemo(
    () =>
      Gesture.Pan()
        // It must win before the list takes the touch for a scroll.
        .minDistance(0)
        .onStart(() => {
          const known = heights.get();
          drag.set({
            ids: dayIds,
            heights: dayIds.map(id => known[id] ?? 0),
            from: index,
            offset: 0,
          });
        })
        .onUpdate(({ translationY }) => {
          const held = drag.get();
          if (held) drag.set({ ...held, offset: translationY });
        })
        .onEnd((_event, isComplete) => {
          const held = drag.get();
          if (!held || !isComplete || slotOf(held) === held.from) {
            drag.set(null);
            return;
          }
          const slot = slotOf(held);
          drag.set({ ...held, offset: offsetOfSlot(held, slot) });
          scheduleOnRN(handleDrop, held, slot);
        }),
    [dayIds, index, drag, heights, handleDrop]
  );

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={styles.grip}>
        <Icon icon={GripVertical} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET,
    height: TARGET,
  },
});
