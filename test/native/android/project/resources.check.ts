// Every resource parses, every reference to one resolves, and none is left unused.

import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import { test } from 'node:test';
import { PALETTES } from '../../../../src/theme/palettes';
import { themeFor } from '../../../../src/theme/theme';
import {
  captures,
  elementsIn,
  filesUnder,
  kotlinFiles,
  MAIN,
  readXml,
  type Element,
} from './files';

/** A launcher refuses a whole widget that holds a view it does not support. */
const WIDGET_TAGS = /^(Chronometer|ImageView|LinearLayout|TextView|include)$/;

const resources = filesUnder(`${MAIN}/res`, '.xml').map(path => ({
  kind: basename(dirname(path)).replace(/-.*/, ''),
  name: basename(path, '.xml'),
  root: readXml(path),
}));

function valuesIn(root: Element) {
  return elementsIn(root)
    .flatMap(({ attributes, text }) => [...Object.values(attributes), text])
    .join('\n');
}

const defined = resources.flatMap(({ kind, name, root }) =>
  kind === 'values'
    ? root.children.map(
        ({ tag, attributes }) =>
          `${tag.replace('string-array', 'array')}/${attributes.name}`
      )
    : [`${kind}/${name}`, ...captures(valuesIn(root), /^@\+(id\/\w+)$/gm)]
);

const referenced = [
  ...[
    readXml(`${MAIN}/AndroidManifest.xml`),
    ...resources.map(({ root }) => root),
  ].flatMap(root => captures(valuesIn(root), /^@(\w+\/.+)$/gm)),
  ...kotlinFiles
    .flatMap(({ code }) => captures(code, /(?<![.\w])R\.(\w+\.\w+)/g))
    .map(reference => reference.replace('.', '/')),
];

test('every resource that XML or Kotlin names exists', () => {
  assert.deepEqual(
    referenced.filter(name => !defined.includes(name)),
    []
  );
});

test('every resource is used', () => {
  assert.deepEqual(
    defined.filter(name => !referenced.includes(name)),
    []
  );
});

test('widget layouts hold only views that a launcher can draw', () => {
  const views = resources
    .filter(({ kind }) => kind === 'layout')
    .flatMap(({ root }) => elementsIn(root));
  for (const { tag } of views) assert.match(tag, WIDGET_TAGS);
});

for (const [scheme, folder] of [
  ['light', 'values'],
  ['dark', 'values-night'],
] as const) {
  test(`the ${scheme} colours are the theme’s`, () => {
    const native = Object.fromEntries(
      readXml(`${MAIN}/res/${folder}/colors.xml`).children.map(
        ({ attributes, text }) => [attributes.name?.replace('_t', 'T'), text]
      )
    );
    const { colors } = themeFor(scheme, PALETTES[0].action[scheme]);
    assert.deepEqual({ ...colors, ...native }, colors);
  });
}
