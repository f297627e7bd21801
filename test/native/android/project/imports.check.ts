// Files that call Android cannot be compiled without its SDK. These checks catch
// what a compiler would say first: a name that is misspelt or not imported.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { captures, kotlinFiles, simpleName } from './files';

const GENERATED = /^app\.doorcue\.(R|BuildConfig|specs\.\w+)$/;
const BUILT_IN = `Any Boolean Class Double Enum Exception Float
  IllegalStateException Int IntArray List Long Map Nothing Regex Runnable
  RuntimeException SecurityException String Suppress Synchronized System
  Unit`.split(/\s+/);
const TYPE_NAME = /(?<![.\w])([A-Z]\w*[a-z]\w*|R(?=\.))/g;

const exported = kotlinFiles.flatMap(file => file.exported);

test('every import from the app names something that it exports', () => {
  const unknown = kotlinFiles.flatMap(({ path, imports }) =>
    imports
      .filter(name => name.startsWith('app.doorcue.'))
      .filter(name => !exported.includes(name) && !GENERATED.test(name))
      .map(name => `${path}: ${name}`)
  );
  assert.deepEqual(unknown, []);
});

test('every type, and every function and constant of the app, is imported where it is used', () => {
  const missing = kotlinFiles.flatMap(file => {
    const inScope = [...BUILT_IN, ...file.imports, ...file.declared].map(
      simpleName
    );
    const members = captures(file.code, /\b(?:class|fun|val|var) (\w+)/g);
    const used = [
      ...captures(file.code, TYPE_NAME),
      ...exported
        .map(simpleName)
        .filter(name => new RegExp(`\\b${name}\\b`).test(file.code)),
    ];
    return used
      .filter(name => !inScope.includes(name) && !members.includes(name))
      .map(name => `${file.packageName}.${name}`)
      .filter(name => !exported.includes(name) && !GENERATED.test(name))
      .map(name => `${file.path}: ${simpleName(name)}`);
  });
  assert.deepEqual(missing, []);
});
