// Gradle follows the same key files as Babel, so the bundle and the manifest agree.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { transformFileSync } from '@babel/core';
import { captures } from './files';

const gradle = readFileSync('android/app/build.gradle', 'utf8');

test('every file that Babel takes keys from is an input of the release bundle', () => {
  process.env.BABEL_ENV = 'production';
  const { externalDependencies } = transformFileSync('src/config/keys.ts') as {
    externalDependencies: Set<string>;
  };
  assert.deepEqual(
    captures(gradle, /"(\.env[^"]*)"/g)
      .map(name => name.replace('${mode}', 'production'))
      .sort(),
    [...externalDependencies].map(path => basename(path)).sort()
  );
  assert.match(gradle, /inputs\.files\(keyFilesFor\("production"\)\)/);
});
