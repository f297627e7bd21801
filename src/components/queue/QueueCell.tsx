// The list's wrapper round each row. A trip's cell measures itself, and follows
// a drag or makes room for it.

import type { ReactElement } from 'react';
import {
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useQueueDrag } from '../../context/QueueDragContext';
import type { QueueRow } from '../../helpers/queueRows';
import { shiftOf } from '../../helpers/reorder';

const SLIDE = { duration: 160 };

interface TripCellProps extends ViewProps {
  tripId: string;
  /** Its position within its day. */
  index: number;
}

function TripCell({
  tripId,
  index,
  style,
  onLayout,
  children,
}: TripCellProps): ReactElement {
  const { drag, heights } = useQueueDrag();

  const motion = useAnimatedStyle(() => {
    const held = drag.get();
    // Once the list has taken a new order, the row is already where it belongs.
    if (held?.ids[index] !== tripId) {
      return { zIndex: 0, transform: [{ translateY: 0 }] };
    }
    const shift = shiftOf(held, index);
    return index === held.from
      ? { zIndex: 1, transform: [{ translateY: shift }] }
      : { zIndex: 0, transform: [{ translateY: withTiming(shift, SLIDE) }] };
  });

  function handleLayout(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    heights.modify(known => {
      'worklet';
      return { ...known, [tripId]: height };
    });
    onLayout?.(event);
  }

  return (
    <Animated.View style={[style, motion]} onLayout={handleLayout}>
      {children}
    </Animated.View>
  );
}

export default function QueueCell({
  item,
  style,
  onLayout,
  children,
}: CellRendererProps<QueueRow>): ReactElement {
  const cell = { style, onLayout, children };
  return item.kind === 'trip' ? (
    <TripCell tripId={item.trip.id} index={item.index} {...cell} />
  ) : (
    <View {...cell} />
  );
}
