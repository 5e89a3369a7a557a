// Usage: npm run hermes:check
// Runs drive detection and the statistics on a Hermes VM and compares the results with Node's.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import type { SensorSample } from '../src/shared/types/sensorSample';
import { createSampleSets } from './hermes/createSampleSets';
import { processSamples } from './hermes/processSamples';

const PROGRAM_FILE = path.join(__dirname, '../.cache/hermes/check.js');
const HERMES_BINARIES: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
/** The trigonometric functions of the two engines differ in their last bits. */
const SIGNIFICANT_DIGIT_COUNT = 8;

/** What React Native's runtime provides and the older standalone VM lacks. */
const PRELUDE = `
var console = { log: print, warn: print };
Object.defineProperty(Array.prototype, 'at', {
  value: function (index) { return this[index < 0 ? this.length + index : index]; },
});`;

function compileBundle(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'hermes/processSamples.ts')],
    bundle: true,
    write: false,
    globalName: 'bundle',
    mainFields: ['react-native', 'browser', 'main'],
  });
  const code = transformSync(outputFiles[0]!.text, {
    filename: PROGRAM_FILE,
    compact: true,
    configFile: false,
    presets: [
      ['module:@react-native/babel-preset', { enableBabelRuntime: false }],
    ],
  })?.code;
  assert(code, 'Babel returned no code');
  return code;
}

/** Returns the results of `processSamples` as JSON. */
function runOnHermes(sampleSets: readonly SensorSample[][]): string {
  const platform = `${process.platform}-${process.arch}`;
  const binary = HERMES_BINARIES[platform];
  assert(binary, `hermes-engine-cli has no binary for ${platform}`);
  const inputLiteral = JSON.stringify(JSON.stringify(sampleSets));
  const main = `print(JSON.stringify(JSON.parse(${inputLiteral}).map(bundle.processSamples)));`;
  mkdirSync(path.dirname(PROGRAM_FILE), { recursive: true });
  writeFileSync(PROGRAM_FILE, [PRELUDE, compileBundle(), main].join('\n'));
  return execFileSync(
    require.resolve(`hermes-engine-cli/${binary}`),
    ['-w', PROGRAM_FILE],
    { encoding: 'utf8' },
  );
}

function parseRounded(json: string): unknown {
  return JSON.parse(json, (_, value: unknown) =>
    typeof value === 'number' && !Number.isInteger(value)
      ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
      : value,
  );
}

const captures = createSampleSets();
const expectedResults = captures.map(processSamples);
expectedResults.forEach(({ detectionEvents }, index) =>
  assert(
    detectionEvents.some(event => event.type === 'drive_ended'),
    `Sample set ${index} produced no drive`,
  ),
);
assert.deepEqual(
  parseRounded(runOnHermes(captures)),
  parseRounded(JSON.stringify(expectedResults)),
);
console.log(
  `Hermes and Node.js agree on the detection and statistics of ${captures.length} drives`,
);
