// The manifest declares exactly the components that exist, with what each needs.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  captures,
  elementsIn,
  fileDeclaring,
  kotlinFiles,
  MAIN,
  readXml,
  simpleName,
  subclassesOf,
  type Element,
} from './files';

const manifest = elementsIn(readXml(`${MAIN}/AndroidManifest.xml`));
const allCode = kotlinFiles.map(({ code }) => code).join('\n');

const tagged = (tag: string) => manifest.filter(entry => entry.tag === tag);
const nameOf = ({ attributes }: Element) =>
  (attributes['android:name'] ?? '').replace(/^\./, 'app.doorcue.');

function named(name: string, among = manifest) {
  const element = among.find(entry => nameOf(entry) === name);
  assert.ok(element, `The manifest lacks ${name}.`);
  return element;
}

for (const [tag, superclass] of Object.entries({
  application: 'Application',
  activity: 'ReactActivity',
  service: '(?:Job)?Service',
  receiver: '(?:BroadcastReceiver|PlanWidget)',
})) {
  test(`each <${tag}> is a class, and each such class is declared`, () => {
    assert.deepEqual(
      tagged(tag).map(nameOf).sort(),
      subclassesOf(superclass).sort()
    );
  });
}

test('all four widgets are offered to the launcher, and drawn', () => {
  const widgets = subclassesOf('PlanWidget');
  assert.equal(widgets.length, 4);
  for (const widget of widgets) {
    const parts = elementsIn(named(widget));
    named('android.appwidget.action.APPWIDGET_UPDATE', parts);
    const { attributes } = named('android.appwidget.provider', parts);
    const info = `${MAIN}/res/${attributes['android:resource']?.slice(1)}.xml`;
    assert.equal(readXml(info).tag, 'appwidget-provider');
  }
  const { code } = fileDeclaring('app.doorcue.widgets.drawWidgets');
  assert.deepEqual(captures(code, /draw\((\w+)::/g), widgets.map(simpleName));
});

test('the launcher has 64 aliases, each with its icon and the shortcut, and only the first enabled', () => {
  const choices = [...Array(8).keys()];
  const icons = choices.flatMap(mark => choices.map(hue => `${mark}_${hue}`));
  const launchers = [...tagged('activity'), ...tagged('activity-alias')].filter(
    entry =>
      elementsIn(entry).map(nameOf).includes('android.intent.category.LAUNCHER')
  );
  assert.deepEqual(
    launchers.map(({ attributes }) => ({ ...attributes })),
    icons.map(icon => ({
      'android:name': `.Icon${icon}`,
      'android:enabled': String(icon === '0_0'),
      'android:exported': 'true',
      'android:icon': `@mipmap/ic_launcher_${icon}`,
      'android:targetActivity': '.MainActivity',
    }))
  );
  launchers.forEach(alias => named('android.app.shortcuts', alias.children));
});

test('each foreground service declares the types that it starts as, and their permissions', () => {
  const plain = (type: string) => type.replaceAll('_', '').toLowerCase();
  for (const service of subclassesOf('Service')) {
    const types = captures(fileDeclaring(service).code, /SERVICE_TYPE_(\w+)/g);
    const declared = named(service).attributes['android:foregroundServiceType'];
    assert.deepEqual(declared?.split('|').map(plain), types.map(plain));
    for (const type of types) {
      named(`android.permission.FOREGROUND_SERVICE_${type}`);
    }
  }
});

test('each permission that Kotlin reads is declared', () => {
  for (const name of captures(allCode, /Manifest\.permission\.(\w+)/g)) {
    const { attributes } = named(`android.permission.${name}`);
    assert.equal(attributes['tools:node'], undefined);
  }
});

test('the way from a reboot to a ringing alarm is open before the first unlock', () => {
  const restore = named('app.doorcue.plan.RestoreReceiver');
  named('android.intent.action.LOCKED_BOOT_COMPLETED', elementsIn(restore));
  for (const { attributes } of [
    restore,
    named('app.doorcue.plan.TimerReceiver'),
    named('app.doorcue.alarm.AlarmService'),
  ]) {
    assert.equal(attributes['android:directBootAware'], 'true');
  }
});

test('nothing is backed up, and no other app can reach a service or receiver', () => {
  const application = named('app.doorcue.MainApplication').attributes;
  assert.equal(application['android:allowBackup'], 'false');
  assert.ok(application['android:dataExtractionRules']);
  for (const { attributes } of [...tagged('service'), ...tagged('receiver')]) {
    assert.equal(attributes['android:exported'], 'false');
  }
});
