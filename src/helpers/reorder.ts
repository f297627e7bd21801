// The geometry of dragging one row among rows of different heights. The worklets
// run on the UI thread.

export interface Drag {
  /** The rows that can trade places, in their order when the drag began. */
  ids: string[];
  heights: number[];
  from: number;
  /** How far the finger has gone down. */
  offset: number;
}

export function moved<Item>(items: Item[], from: number, to: number): Item[] {
  const rest = [...items];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

/** The offset at which the dragged row sits exactly in a slot. */
export function offsetOfSlot({ heights, from }: Drag, slot: number): number {
  'worklet';
  const passed =
    slot > from ? heights.slice(from + 1, slot + 1) : heights.slice(slot, from);
  return Math.sign(slot - from) * passed.reduce((sum, row) => sum + row, 0);
}

/** The slot that the dragged row is nearest. */
export function slotOf(drag: Drag): number {
  'worklet';
  const step = drag.offset < 0 ? -1 : 1;
  let slot = drag.from;
  let remaining = Math.abs(drag.offset);
  // A row that was never drawn has no height, and cannot be passed.
  let next = drag.heights[slot + step];
  while (next && remaining > next / 2) {
    remaining -= next;
    slot += step;
    next = drag.heights[slot + step];
  }
  return slot;
}

/** How far a row is drawn from its place: with the finger, or making room. */
export function shiftOf(drag: Drag, index: number): number {
  'worklet';
  const { from, heights, offset } = drag;
  if (index === from) {
    const lowest = offsetOfSlot(drag, heights.length - 1);
    return Math.min(lowest, Math.max(offsetOfSlot(drag, 0), offset));
  }
  const slot = slotOf(drag);
  const isPassed = index > from ? index <= slot : index >= slot;
  return isPassed ? Math.sign(from - index) * (heights[from] ?? 0) : 0;
}
