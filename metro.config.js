const { transformFileSync } = require('@babel/core');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createHash } = require('node:crypto');
const path = require('node:path');

// Metro caches a file by its source, which stays the same when a key changes.
const keys = transformFileSync(path.join(__dirname, 'src/config/keys.ts'), {
  cwd: __dirname,
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: createHash('sha256').update(keys.code).digest('hex'),
});
