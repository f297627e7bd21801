// Reads the marks' SVG sources. Each has a title, a backdrop that is only for
// viewing, and paths in the default palette's ink or highlight.

import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import { MARK_CANVAS, type Mark, type MarkShape } from '../../src/assets/types';
import { PALETTES } from '../../src/theme/palettes';

const SOURCES = 'src/assets/marks';

const { ink, highlight } = PALETTES[0];

// Nothing may be painted in the ground's colour: themed and notification icons
// keep only the silhouette, so a gap has to be a real hole.
const roleSchema = z
  .enum([ink, highlight])
  .transform((colour): MarkShape['role'] =>
    colour === ink ? 'ink' : 'highlight'
  );

const filledSchema = z
  .strictObject({ d: z.string(), fill: roleSchema })
  .transform(path => ({ path: path.d, role: path.fill, lineWidth: null }));

const lineSchema = z
  .strictObject({
    d: z.string(),
    stroke: roleSchema,
    'stroke-width': z.coerce.number(),
  })
  .transform(path => ({
    path: path.d,
    role: path.stroke,
    lineWidth: path['stroke-width'],
  }));

// Strict, so that a group or a transform is refused instead of being lost.
const svgSchema = z.strictObject({
  xmlns: z.string(),
  viewBox: z.literal(`0 0 ${MARK_CANVAS} ${MARK_CANVAS}`),
  fill: z.literal('none'),
  'fill-rule': z.literal('evenodd'),
  'stroke-linecap': z.literal('round'),
  'stroke-linejoin': z.literal('round'),
  title: z.string(),
  rect: z.object({}),
  path: z.array(z.union([filledSchema, lineSchema])),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name === 'path',
});

function readMark(file: string): Mark {
  const source = z
    .object({ svg: svgSchema })
    .safeParse(parser.parse(readFileSync(file, 'utf8')));
  if (!source.success) {
    throw new Error(`${file}\n${z.prettifyError(source.error)}`);
  }
  return { name: source.data.svg.title, shapes: source.data.svg.path };
}

/** In the order of their file names, which start with the variant's number. */
export function readMarks(): [Mark, ...Mark[]] {
  const [first, ...rest] = readdirSync(SOURCES)
    .filter(name => name.endsWith('.svg'))
    .sort()
    .map(name => readMark(`${SOURCES}/${name}`));
  if (!first) {
    throw new Error(`${SOURCES} holds no SVG files.`);
  }
  return [first, ...rest];
}
