// Every native module implements the Java class that codegen makes of its spec,
// method for method, and is registered.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { WAKE_REASONS } from '../../../../src/services/lifecycle/types';
import {
  captures,
  fileDeclaring,
  filesUnder,
  simpleName,
  subclassesOf,
} from './files';

const KOTLIN_TYPES: Record<string, string | undefined> = {
  boolean: 'Boolean',
  double: 'Double',
};

function kotlinOverrides(java: string) {
  const typeOf = (type: string) => KOTLIN_TYPES[type] ?? type;
  const methods = java.matchAll(/public abstract (.+) (\w+)\((.*)\);/g);
  return [...methods].map(([, returned = '', name, parameters = '']) => {
    const list = parameters.replace(
      /(\w+) (\w+)/g,
      (_, type, parameter) => `${parameter}: ${typeOf(type)}`
    );
    const ending = returned === 'void' ? ' {' : `: ${typeOf(returned)} `;
    return `override fun ${name}(${list})${ending}`;
  });
}

const generated = filesUnder('build/native/android/codegen', '.java');

for (const path of filesUnder('src/specs', '.ts')) {
  const spec = `${basename(path, '.ts')}Spec`;

  test(`${spec} is implemented as generated, and registered`, () => {
    const javaPath = generated.find(file => basename(file, '.java') === spec);
    assert.ok(javaPath, 'Codegen made no class.');
    const java = readFileSync(javaPath, 'utf8');
    const [module] = subclassesOf(spec);
    assert.ok(module, 'No class extends it.');

    const { code, imports } = fileDeclaring(module);
    const fullName = `${captures(java, /^package (.+);/gm)}.${spec}`;
    assert.ok(imports.includes(fullName), `It must import ${fullName}.`);
    const overrides = kotlinOverrides(java);
    assert.notEqual(overrides.length, 0);
    assert.deepEqual(
      overrides.filter(override => !code.includes(override)),
      []
    );

    const entry = `${spec}.NAME to ::${simpleName(module)},`;
    const registry = fileDeclaring('app.doorcue.modules.DoorcuePackage');
    assert.ok(registry.code.includes(entry), `The package lacks ${entry}`);
  });
}

test('the application adds the package, and shows the app’s component', () => {
  const { name } = JSON.parse(readFileSync('app.json', 'utf8'));
  assert.match(
    fileDeclaring('app.doorcue.MainApplication').code,
    /packageList = .*DoorcuePackage\(\)/
  );
  assert.match(
    fileDeclaring('app.doorcue.MainActivity').text,
    new RegExp(`getMainComponentName.* = "${name}"`)
  );
});

test('wakes use the task and the reasons that JavaScript knows', () => {
  const { text } = fileDeclaring('app.doorcue.wake.TASK_NAME');
  assert.deepEqual(
    captures(text, /TASK_NAME = "(\w+)"/g),
    filesUnder('src/services', '.ts').flatMap(path =>
      captures(readFileSync(path, 'utf8'), /HeadlessTask\(\s*'(\w+)'/g)
    )
  );
  const { code } = fileDeclaring('app.doorcue.core.WakeReason');
  assert.deepEqual(
    captures(code, /^ {4}([A-Z]+),$/gm).map(reason => reason.toLowerCase()),
    WAKE_REASONS.filter(reason => reason !== 'open' && reason !== 'hide')
  );
});

test('a fix has the fields of the spec’s StoredFix', () => {
  const spec = readFileSync('src/specs/NativeLocation.ts', 'utf8');
  assert.deepEqual(
    captures(fileDeclaring('app.doorcue.core.Fix').text, /"(\w+)" to /g),
    captures(spec, /^ {2}(\w+): number;/gm)
  );
});

test('alerts are posted under their id’s hash, where the alarm looks for its own', () => {
  const model = readFileSync(
    'node_modules/react-native-notify-kit/android/src/main/java/app/notifee/core/model/NotificationModel.java',
    'utf8'
  );
  assert.match(model, /getHashCode\(\) {\s+return getId\(\)\.hashCode\(\);/);
});
