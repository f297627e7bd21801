// Routes stay inside the frame and keep their shape, anywhere on Earth.

import fc from 'fast-check';
import {
  drawingOrder,
  fitInto,
  placeLabels,
} from '../../../src/helpers/mapProjection';

const frame = { x: 40, y: 150, width: 300, height: 200 };
const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('every point lands inside the frame', () => {
  fc.assert(
    fc.property(point, fc.array(point), (first, rest) => {
      for (const { x, y } of [first, ...rest].map(
        fitInto(frame, [first, ...rest])
      )) {
        expect(Math.abs(x - 190)).toBeLessThan(150.001);
        expect(Math.abs(y - 250)).toBeLessThan(100.001);
      }
    }),
    { seed: 7 }
  );
});

test('north is up, and at 60° a degree east is half as long', () => {
  const from = { lat: 60, lon: 10 };
  const to = { lat: 60.1, lon: 10.1 };
  const project = fitInto(frame, [from, to]);
  expect(project(to).y - project(from).y).toBeCloseTo(-200);
  expect(project(to).x - project(from).x).toBeCloseTo(100);
});

test('a route over the date line goes the short way', () => {
  const west = { lat: -16.8, lon: 179.99 };
  const east = { lat: -16.8, lon: -179.99 };
  const project = fitInto(frame, [west, east]);
  expect(project(east).x - project(west).x).toBeCloseTo(300);
});

const across = (y: number) =>
  Array.from({ length: 31 }, (_, step) => ({ x: step * 10, y }));

test('the chosen route is drawn last, and one with no line not at all', () => {
  const order = drawingOrder([across(0), [], across(5)], 0);
  expect(order.map(({ index }) => index)).toEqual([2, 0]);
});

test('labels keep off each other, and are dropped where there is no room', () => {
  const ends = [
    { x: 0, y: 0 },
    { x: 300, y: 0 },
  ];
  const [first, second] = placeLabels([across(0), across(5)], ends);
  expect(Math.abs(first!.x - second!.x)).toBeGreaterThanOrEqual(60);
  expect(placeLabels([across(0).slice(0, 4), []], ends)).toEqual([
    undefined,
    undefined,
  ]);
});
