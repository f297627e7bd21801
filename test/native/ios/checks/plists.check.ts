// The property lists parse, and agree with the code that depends on them.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { captures, filesIn, read, readPlist, settings, swiftIn } from './project';

interface AppInfo extends Record<string, unknown> {
  CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
}

const info = readPlist<AppInfo>('Doorcue/Info.plist');
const identifierIn = (path: string) => captures(read(path), /let identifier = "(.+)"/g);

test('every property list parses', () => {
  const paths = ['Doorcue', 'DoorcueWidgets'].flatMap(folder =>
    filesIn(folder, /\.(plist|entitlements|xcprivacy)$/)
  );
  assert.equal(paths.length, 6);
  for (const path of paths) assert.notDeepEqual(readPlist(path), {}, path);
});

test('both targets are entitled to the App Group that the code opens', () => {
  for (const name of ['Doorcue', 'DoorcueWidgets']) {
    for (const configuration of ['Debug', 'Release']) {
      const { CODE_SIGN_ENTITLEMENTS, INFOPLIST_FILE } = settings(name, configuration);
      const entitlements = readPlist<Record<string, unknown>>(CODE_SIGN_ENTITLEMENTS!);
      assert.equal(INFOPLIST_FILE, `${name}/Info.plist`);
      assert.deepEqual(entitlements['com.apple.security.application-groups'], identifierIn('Shared/AppGroup.swift'));
    }
  }
});

test('the scene manifest names the scene delegate', () => {
  const manifest = JSON.stringify(info.UIApplicationSceneManifest);
  const named = captures(manifest, /"\$\(PRODUCT_MODULE_NAME\)\.(\w+)"/g);
  assert.equal(named.length, 1);
  assert.deepEqual(named, captures(swiftIn('Doorcue'), /class (\w+): .*UIWindowSceneDelegate/g));
});

test('the extension declares itself as widgets', () => {
  const { NSExtension } = readPlist<Record<string, unknown>>('DoorcueWidgets/Info.plist');
  assert.deepEqual(NSExtension, { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' });
});

test('the app declares the background work that it does', () => {
  assert.deepEqual(info.UIBackgroundModes, ['fetch', 'location']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, identifierIn('Doorcue/System/BackgroundRefresh.swift'));
  assert.equal(info.NSSupportsLiveActivities, true);
});

test('the app owns the scheme of the link that widgets open', () => {
  assert.deepEqual(
    info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
    captures(swiftIn('DoorcueWidgets'), /"(\w+):\/\/home"/g)
  );
});

test('every permission has its reason', () => {
  for (const use of ['AlarmKit', 'CalendarsFullAccess', 'LocationWhenInUse', 'LocationAlwaysAndWhenInUse']) {
    assert.match(String(info[`NS${use}UsageDescription`]), /Doorcue .+\./, use);
  }
  // react-native-permissions wants this one even to read the accuracy.
  assert.ok(info.NSLocationTemporaryUsageDescriptionDictionary);
});
