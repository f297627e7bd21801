/** @jest-environment node */
// How keys get from .env into a build, on a scratch copy of the build's files.

import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const FILES = [
  'babel.config.js',
  'metro.config.js',
  'scripts/checkKeys.js',
  'src/config/keys.ts',
];

const BUILD = `
  const babel = require('@babel/core');
  console.log(JSON.stringify({
    cacheVersion: require('./metro.config').cacheVersion,
    keys: babel.transformFileSync('src/config/keys.ts').code,
    library: babel.transformSync('process.env.OTHER; process.env.SHELL_ONLY', { filename: 'library.js' }).code,
  }));
`;

let project: string;

function node(args: string[], cwd: string) {
  const env = { SHELL_ONLY: 'private', GOOGLE_MAPS_ANDROID_API_KEY: 'private' };
  return spawnSync(process.execPath, args, { cwd, env, encoding: 'utf8' });
}

const writeEnv = (text: string) =>
  writeFileSync(path.join(project, '.env'), text);
const build = () => JSON.parse(node(['-e', BUILD], project).stdout);
const checkKeys = () =>
  node([path.join(project, 'scripts/checkKeys.js')], tmpdir());

beforeEach(() => {
  project = mkdtempSync(path.join(tmpdir(), 'doorcue-keys-'));
  symlinkSync(
    path.join(ROOT, 'node_modules'),
    path.join(project, 'node_modules'),
    'junction'
  );
  for (const file of FILES)
    cpSync(path.join(ROOT, file), path.join(project, file));
});
afterEach(() => rmSync(project, { recursive: true }));

it('builds without a .env, then afresh with its keys and nothing else', () => {
  const without = build();
  writeEnv('TOMTOM_API_KEY=made-up-key\nOTHER=private\n');
  const withKey = build();

  expect(without.keys).toMatch(/tomTom: ?undefined/);
  expect(withKey.keys).toMatch(/tomTom: ?"made-up-key"/);
  expect(withKey.cacheVersion).not.toBe(without.cacheVersion);
  expect(withKey.keys + withKey.library).not.toContain('private');
});

describe('the release check', () => {
  const both = ['TOMTOM_API_KEY', 'OPEN_METEO_API_KEY'];

  it.each([
    ['no .env', null, both],
    [
      'the example',
      readFileSync(path.join(ROOT, '.env.example'), 'utf8'),
      both,
    ],
    [
      'a blank key',
      'TOMTOM_API_KEY=" "\nOPEN_METEO_API_KEY=b',
      ['TOMTOM_API_KEY'],
    ],
  ])('names what is missing from %s', (_what, text, missing) => {
    if (text) writeEnv(text);
    const { status, stderr } = checkKeys();

    expect(status).toBe(1);
    expect(stderr.match(/(?<=^error: )\w+/gm)).toEqual(missing);
  });

  it('passes quietly without the optional key, however the file was saved', () => {
    writeEnv(
      '\ufeffTOMTOM_API_KEY = "a"\r\n \r\nexport OPEN_METEO_API_KEY=b # paid\r\n'
    );

    expect(checkKeys()).toMatchObject({ status: 0, stdout: '', stderr: '' });
  });
});
