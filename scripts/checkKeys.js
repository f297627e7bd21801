// Stops a release build whose .env lacks a required key. Xcode and Gradle run it
// from their own folders, and Xcode shows lines that start with "error: ".

/* eslint-disable @typescript-eslint/no-require-imports -- Plain Node runs this. */
const { parse } = require('dotenv');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const REQUIRED_KEYS = ['TOMTOM_API_KEY', 'OPEN_METEO_API_KEY'];

const envFile = join(__dirname, '..', '.env');
const keys = existsSync(envFile) ? parse(readFileSync(envFile)) : {};

for (const name of REQUIRED_KEYS) {
  if (keys[name]?.trim()) continue;
  console.error(`error: ${name} is not set in ${envFile}. See .env.example.`);
  process.exitCode = 1;
}
