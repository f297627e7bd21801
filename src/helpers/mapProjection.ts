// Lays routes out for drawing: fitted to the screen, stacked and labelled.

import type { Point } from '../domain/geo';

export interface Pixel {
  x: number;
  y: number;
}

interface Frame extends Pixel {
  width: number;
  height: number;
}

/** About 200 m, so that a very short trip is not blown up to fill the frame. */
const LEAST_SPAN_DEGREES = 0.002;

function extentOf(values: number[]): { middle: number; span: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return {
    middle: (least + most) / 2,
    span: Math.max(most - least, LEAST_SPAN_DEGREES),
  };
}

/** Places the points within the frame, north up and true to shape. */
export function fitInto(
  frame: Frame,
  points: [Point, ...Point[]]
): (point: Point) => Pixel {
  const [anchor] = points;
  const narrowing = Math.cos((anchor.lat * Math.PI) / 180);
  // Measured from the anchor, so that a route may cross the date line.
  const east = ({ lon }: Point): number =>
    (((lon - anchor.lon + 540) % 360) - 180) * narrowing;
  const south = ({ lat }: Point): number => anchor.lat - lat;

  const across = extentOf(points.map(east));
  const down = extentOf(points.map(south));
  const scale = Math.max(
    0,
    Math.min(frame.width / across.span, frame.height / down.span)
  );

  return point => ({
    x: frame.x + frame.width / 2 + (east(point) - across.middle) * scale,
    y: frame.y + frame.height / 2 + (south(point) - down.middle) * scale,
  });
}

const SAMPLES = 40;
const LABEL = { width: 60, height: 26 };

function sampled(path: Pixel[]): Pixel[] {
  const stride = Math.ceil(path.length / SAMPLES);
  return path.filter((_, index) => index % stride === 0);
}

function overlap(a: Pixel, b: Pixel): boolean {
  return (
    Math.abs(a.x - b.x) < LABEL.width && Math.abs(a.y - b.y) < LABEL.height
  );
}

/** Where each path's label goes: clear of the markers, other paths and labels. */
export function placeLabels(
  paths: Pixel[][],
  markers: Pixel[]
): (Pixel | undefined)[] {
  const labels: (Pixel | undefined)[] = [];
  for (const path of paths) {
    const taken = [
      ...markers,
      ...paths.filter(other => other !== path).flatMap(sampled),
    ];
    const roomAt = (pixel: Pixel): number =>
      Math.min(
        ...taken.map(({ x, y }) => Math.hypot(x - pixel.x, y - pixel.y))
      );
    const [clearest] = sampled(path)
      .filter(
        pixel =>
          ![...markers, ...labels].some(label => label && overlap(label, pixel))
      )
      .sort((a, b) => roomAt(b) - roomAt(a));
    labels.push(clearest);
  }
  return labels;
}

/** The routes that have a line, with the chosen one last, to lie over the rest. */
export function drawingOrder<Vertex>(
  paths: Vertex[][],
  selectedIndex: number
): { path: Vertex[]; index: number; isSelected: boolean }[] {
  return paths
    .map((path, index) => ({
      path,
      index,
      isSelected: index === selectedIndex,
    }))
    .filter(({ path }) => path.length > 1)
    .sort((a, b) => Number(a.isSelected) - Number(b.isSelected));
}
