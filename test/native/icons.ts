// Checks that every icon that the picker offers is bundled for both platforms,
// in today's shapes and colours, and that no launcher's mask cuts its mark.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';
import { readMarks } from '../../scripts/icons/readMarks';
import { MARKS } from '../../src/assets/marks.generated';
import type { Mark } from '../../src/assets/types';
import { PALETTES, type Palette } from '../../src/theme/palettes';

const CATALOGUE = 'ios/Doorcue/Images.xcassets';
const ANDROID = 'android/app/src/main';
const SIDE = 1024;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'path',
});
const read = (file: string) => readFileSync(file, 'utf8');
const xml = (name: string) => parser.parse(read(`${ANDROID}/${name}.xml`));
const resource = (reference: string) =>
  xml(`res/${reference.slice(1).replace('mipmap', 'mipmap-anydpi-v26')}`);

type Attributes = Record<string, string>;

const aliases: Attributes[] =
  xml('AndroidManifest').manifest.application['activity-alias'];
const colours: Attributes[] = xml('res/values/icon_palettes').resources.color;
const colourOf = (reference?: string) =>
  colours.find(({ name }) => reference === `@color/${name}`)?.['#text'];

function imagesIn(set: string) {
  const { images } = JSON.parse(read(`${CATALOGUE}/${set}/Contents.json`));
  return (images as Attributes[]).map(({ filename }) =>
    sharp(`${CATALOGUE}/${set}/${filename}`)
  );
}

async function checkIos(name: string, palette: Palette) {
  const [image] = imagesIn(`${name}.appiconset`);
  assert(image, `${name} has no image`);
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  assert.deepEqual(
    [info.width, info.height, info.channels],
    [SIDE, SIDE, 3],
    `${name} must be ${SIDE} px square and opaque`
  );

  const wanted = [palette.ground, palette.ink, palette.highlight].map(hex =>
    Buffer.from(hex.slice(1), 'hex')
  );
  const seen = new Set<Buffer | undefined>();
  for (let y = 0; y < SIDE; y += 4) {
    for (let x = 0; x < SIDE; x += 4) {
      const at = (y * SIDE + x) * 3;
      const colour = wanted.find(rgb =>
        rgb.every((level, i) => Math.abs(level - data.readUInt8(at + i)) <= 3)
      );
      seen.add(colour);
      // Android maps this circle on to the adaptive icon's safe zone.
      const isSafe = Math.hypot(x - SIDE / 2, y - SIDE / 2) <= SIDE / 2;
      assert(isSafe || colour === wanted[0], `${name} leaves the safe zone`);
    }
  }
  assert(
    wanted.every(rgb => seen.has(rgb)),
    `${name} is not in ${palette.name}`
  );
}

function checkAndroid(id: string, mark: Mark, palette: Palette) {
  const alias = aliases.find(({ name }) => name === `.Icon${id}`);
  assert(alias, `The manifest has no alias .Icon${id}`);
  assert.equal(alias.icon, `@mipmap/ic_launcher_${id}`);
  assert.equal(
    alias.enabled,
    String(id === '0_0'),
    `.Icon${id} is enabled wrongly`
  );

  const { background, foreground, monochrome } = resource(alias.icon)[
    'adaptive-icon'
  ];
  assert.equal(colourOf(background.drawable), palette.ground);
  for (const layer of [foreground, monochrome]) {
    const paths: Attributes[] = resource(layer.drawable).vector.group.path;
    assert.deepEqual(
      paths.map(path => [
        path.pathData,
        colourOf(path.fillColor ?? path.strokeColor),
      ]),
      mark.shapes.map(({ path, role }) => [path, palette[role]]),
      `${layer.drawable} is out of date: run npm run icons`
    );
  }
}

async function checkIcons() {
  assert.deepEqual([MARKS.length, PALETTES.length], [8, 8]);
  assert.deepEqual(MARKS, readMarks(), 'A mark has changed: run npm run icons');
  assert.match(
    read('ios/Doorcue.xcodeproj/project.pbxproj'),
    /ASSETCATALOG_COMPILER_INCLUDE_ALL_APPICON_ASSETS = YES/,
    'Xcode would leave the alternate icons out'
  );

  for (const [variant, mark] of MARKS.entries()) {
    for (const [index, palette] of PALETTES.entries()) {
      const suffix = variant + index === 0 ? '' : `-${variant}-${index}`;
      await checkIos(`AppIcon${suffix}`, palette);
      checkAndroid(`${variant}_${index}`, mark, palette);
    }
  }

  for (const name of ['@drawable/ic_notification', '@drawable/launch_mark']) {
    const paths: Attributes[] = resource(name).vector.group.path;
    assert.deepEqual(
      paths.map(({ pathData }) => pathData),
      MARKS[0].shapes.map(({ path }) => path),
      `${name} is not the default mark`
    );
  }
  const launchMarks = await Promise.all(
    imagesIn('LaunchMark.imageset').map(image => image.metadata())
  );
  assert.deepEqual(
    launchMarks.map(({ width }) => width),
    [192, 288]
  );
  console.log('All 64 icons are bundled for iOS and Android.');
}

checkIcons().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
