// Every file is in the target that needs it, and the extension is in the app.

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import {
  captures, filesIn, filesOf, object, phases, projectText, read, settings, swiftIn, target,
} from './project';

const PLUG_INS_FOLDER = 13;
const MEMBERS = {
  PBXSourcesBuildPhase: /\.(swift|mm?)$/,
  PBXResourcesBuildPhase: /\.(xcassets|xcprivacy|storyboard|wav)$/,
};

test('the project and its scheme refer only to objects that exist', () => {
  const scheme = read('Doorcue.xcodeproj/xcshareddata/xcschemes/Doorcue.xcscheme');
  for (const id of captures(projectText + scheme, /\b([0-9A-F]{24})\b/g)) {
    assert.ok(object(id));
  }
});

for (const name of ['Doorcue', 'DoorcueWidgets']) {
  test(`${name} holds exactly its own and the shared files`, () => {
    for (const [isa, pattern] of Object.entries(MEMBERS)) {
      assert.deepEqual(
        phases(name, isa).flatMap(filesOf).sort(),
        [...filesIn(name, pattern), ...filesIn('Shared', pattern)].sort()
      );
    }
  });
}

test('the app builds and embeds the widget extension', () => {
  const dependencies = target('Doorcue').dependencies.map(object);
  assert.deepEqual(dependencies.map(each => object(each.target).name), ['DoorcueWidgets']);
  const embedded = phases('Doorcue', 'PBXCopyFilesBuildPhase')
    .filter(phase => phase.dstSubfolderSpec === PLUG_INS_FOLDER)
    .flatMap(filesOf);
  assert.deepEqual(embedded, ['DoorcueWidgets.appex']);
  for (const configuration of ['Debug', 'Release']) {
    const idOf = (name: string) => settings(name, configuration).PRODUCT_BUNDLE_IDENTIFIER;
    assert.equal(idOf('DoorcueWidgets'), `${idOf('Doorcue')}.widgets`);
  }
});

test('every widget is registered, in every family', () => {
  const source = swiftIn('DoorcueWidgets');
  const bundle = read('DoorcueWidgets/DoorcueWidgetBundle.swift');
  assert.deepEqual(
    captures(bundle, /^ +(\w+)\(\)$/gm).sort(),
    captures(source, /struct (\w+): Widget \{/g).sort()
  );
  const lists = captures(source, /supportedFamilies\(\[([^\]]+)\]/g).join();
  assert.deepEqual(
    new Set(captures(lists, /\.(\w+)/g)),
    new Set(['systemSmall', 'systemMedium', 'systemLarge', 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'])
  );
});

test('the alternate icons and what the launch screen names are built in', () => {
  for (const configuration of ['Debug', 'Release']) {
    const app = settings('Doorcue', configuration);
    assert.equal(app.ASSETCATALOG_COMPILER_INCLUDE_ALL_APPICON_ASSETS, 'YES');
  }
  const launchScreen = read('Doorcue/LaunchScreen.storyboard');
  const sets = filesIn('Doorcue/Images.xcassets', /^Launch\w+\.\w+set$/).join();
  assert.deepEqual(
    captures(launchScreen, /<(?:image|namedColor) name="(\w+)"/g).sort(),
    captures(sets, /\/(Launch\w+)/g).sort()
  );
});

test('a release ignores ENTRY_FILE in the environment, and a debug build obeys it', () => {
  assert.equal(settings('Doorcue', 'Release').ENTRY_FILE, 'index.js');
  assert.equal(settings('Doorcue', 'Debug').ENTRY_FILE, undefined);
});

test('only a release build stops for a missing key, and names it', context => {
  const root = mkdtempSync(join(tmpdir(), 'doorcue keys '));
  context.after(() => rmSync(root, { recursive: true }));
  for (const path of ['scripts/checkKeys.js', 'ios/.xcode.env']) {
    cpSync(path, join(root, path));
  }
  const phase = phases('Doorcue', 'PBXShellScriptBuildPhase').find(({ name }) => name === 'Check service keys');
  const build = (configuration: string, keys: string) => {
    writeFileSync(join(root, '.env'), keys);
    return spawnSync('bash', ['-c', phase!.shellScript!], {
      encoding: 'utf8',
      env: {
        ...process.env,
        NODE_PATH: resolve('node_modules'),
        CONFIGURATION: configuration,
        SRCROOT: join(root, 'ios'),
        PODFILE_DIR: join(root, 'ios'),
        REACT_NATIVE_PATH: resolve('node_modules/react-native'),
      },
    });
  };

  const stopped = build('Release', 'TOMTOM_API_KEY=a');
  assert.equal(stopped.status, 1);
  assert.match(stopped.stderr, /^error: OPEN_METEO_API_KEY/);
  assert.equal(build('Release', 'TOMTOM_API_KEY=a\nOPEN_METEO_API_KEY=b').status, 0);
  assert.equal(build('Debug', '').status, 0);
});
