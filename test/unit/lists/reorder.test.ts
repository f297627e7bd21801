// Dragging one row among rows of different heights.

import fc from 'fast-check';
import {
  moved,
  offsetOfSlot,
  shiftOf,
  slotOf,
} from '../../../src/helpers/reorder';

const drag = (heights: number[], from: number, offset: number) => ({
  ids: heights.map((_, index) => String(index)),
  heights,
  from,
  offset,
});
const sum = (heights: number[]) => heights.reduce((a, b) => a + b, 0);

it.each([
  [0, 100, 0],
  [0, 101, 1],
  [0, 241, 2],
  [0, 9000, 2],
  [0, -9000, 0],
  [2, -101, 1],
  [2, -251, 0],
])('row %i, dragged by %i, takes slot %i', (from, offset, slot) => {
  expect(slotOf(drag([100, 200, 80], from, offset))).toBe(slot);
});

it('stops short of rows that were never drawn', () => {
  expect(slotOf(drag([100, 100, 0, 0], 0, 9000))).toBe(1);
});

it('keeps the dragged row within its day', () => {
  expect(shiftOf(drag([100, 200, 80], 1, 9000), 1)).toBe(80);
  expect(shiftOf(drag([100, 200, 80], 1, -9000), 1)).toBe(-100);
});

it('draws a dropped day exactly as its new order will be laid out', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 60, max: 400 }), { minLength: 1 }),
      fc.nat(),
      fc.integer({ min: -2000, max: 2000 }),
      (heights, pick, offset) => {
        const held = drag(heights, pick % heights.length, offset);
        const slot = slotOf(held);
        const dropped = { ...held, offset: offsetOfSlot(held, slot) };
        const newIds = moved(held.ids, held.from, slot);
        const newHeights = moved(heights, held.from, slot);

        expect(
          heights.map(
            (_, row) => sum(heights.slice(0, row)) + shiftOf(dropped, row)
          )
        ).toEqual(
          held.ids.map(id => sum(newHeights.slice(0, newIds.indexOf(id))))
        );
      }
    ),
    { seed: 11 }
  );
});
