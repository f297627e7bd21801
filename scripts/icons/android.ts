// Writes the adaptive launcher icons, the notification icon and the launch
// screen's mark as vector resources.

import { MARK_CANVAS, type Mark, type MarkShape } from '../../src/assets/types';
import { PALETTES } from '../../src/theme/palettes';
import { GENERATED_NOTICE, writeOutput } from './output';

const RESOURCES = 'android/app/src/main/res';
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const ROLES = ['ground', 'ink', 'highlight'] as const;

interface Frame {
  sizeDp: number;
  /** The side of the mark's square, which is centred in the frame. */
  markDp: number;
}

// A mark stays within its square's inner circle, which is then the 66 dp safe
// zone that no launcher's mask cuts.
const LAUNCHER: Frame = { sizeDp: 108, markDp: 66 };
// The status bar has no room for the margin around a mark.
const NOTIFICATION: Frame = { sizeDp: 24, markDp: 30 };
// The system's splash screen shows the middle 192 dp of 288.
const LAUNCH: Frame = { sizeDp: 288, markDp: 110 };
const LAUNCH_DISC = 'M84 144 a60 60 0 1 0 120 0 a60 60 0 1 0 -120 0 Z';

function colourName(palette: number, role: (typeof ROLES)[number]): string {
  return `icon_${role}_${palette}`;
}

function element(
  tag: string,
  attributes: Record<string, string | number>,
  children: string[] = []
): string[] {
  const opening = [
    tag,
    ...(tag === 'vector' || tag === 'adaptive-icon' ? [NAMESPACE] : []),
    ...Object.entries(attributes).map(
      ([name, value]) => `android:${name}="${value}"`
    ),
  ].join(' ');
  return children.length === 0
    ? [`<${opening} />`]
    : [`<${opening}>`, ...children.map(line => `    ${line}`), `</${tag}>`];
}

function pathOf({ path, lineWidth }: MarkShape, colour: string): string[] {
  return lineWidth === null
    ? element('path', {
        fillColor: colour,
        fillType: 'evenOdd',
        pathData: path,
      })
    : element('path', {
        strokeColor: colour,
        strokeWidth: lineWidth,
        strokeLineCap: 'round',
        strokeLineJoin: 'round',
        pathData: path,
      });
}

function paint(mark: Mark, palette: number): string[] {
  return mark.shapes.flatMap(shape =>
    pathOf(shape, `@color/${colourName(palette, shape.role)}`)
  );
}

function vectorOf(
  { sizeDp, markDp }: Frame,
  paths: string[],
  backdrop: string[] = []
): string[] {
  const scale = markDp / MARK_CANVAS;
  const inset = (sizeDp - markDp) / 2;
  const group = element(
    'group',
    { scaleX: scale, scaleY: scale, translateX: inset, translateY: inset },
    paths
  );
  return element(
    'vector',
    {
      width: `${sizeDp}dp`,
      height: `${sizeDp}dp`,
      viewportWidth: sizeDp,
      viewportHeight: sizeDp,
    },
    [...backdrop, ...group]
  );
}

function writeResource(name: string, lines: string[]): void {
  const header = `<?xml version="1.0" encoding="utf-8"?>\n<!-- ${GENERATED_NOTICE} -->`;
  writeOutput(`${RESOURCES}/${name}.xml`, [header, ...lines, ''].join('\n'));
}

function writeLauncherIcon(mark: Mark, variant: number, palette: number): void {
  const drawable = `drawable/ic_mark_${variant}_${palette}`;
  writeResource(drawable, vectorOf(LAUNCHER, paint(mark, palette)));
  writeResource(
    `mipmap-anydpi-v26/ic_launcher_${variant}_${palette}`,
    element('adaptive-icon', {}, [
      ...element('background', {
        drawable: `@color/${colourName(palette, 'ground')}`,
      }),
      ...element('foreground', { drawable: `@${drawable}` }),
      // A themed icon is tinted, so only this layer's silhouette counts.
      ...element('monochrome', { drawable: `@${drawable}` }),
    ])
  );
}

export function writeAndroidIcons(marks: [Mark, ...Mark[]]): void {
  const colours = PALETTES.flatMap((palette, index) =>
    ROLES.map(
      role =>
        `<color name="${colourName(index, role)}">${palette[role]}</color>`
    )
  );
  writeResource('values/icon_palettes', element('resources', {}, colours));

  for (const [variant, mark] of marks.entries()) {
    for (const palette of PALETTES.keys()) {
      writeLauncherIcon(mark, variant, palette);
    }
  }

  const silhouette = marks[0].shapes.flatMap(shape => pathOf(shape, '#FFFFFF'));
  writeResource('drawable/ic_notification', vectorOf(NOTIFICATION, silhouette));

  const disc = element('path', {
    fillColor: `@color/${colourName(0, 'ground')}`,
    pathData: LAUNCH_DISC,
  });
  writeResource(
    'drawable/launch_mark',
    vectorOf(LAUNCH, paint(marks[0], 0), disc)
  );
}
