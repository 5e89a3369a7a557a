// Builds both release bundles, compiles them with hermesc, and fails if they contain development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const SHIPPED_SOURCE_PATTERN =
  /^(src\/|common\/|node_modules\/|App\.tsx$|index\.js$|(app|package)\.json$|__prelude__$)/;

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function listDevelopmentSources(sourceMapFile: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapFile, 'utf8'),
  );
  return sourceMap.sources
    .map(source => path.relative('.', source))
    .filter(source => !SHIPPED_SOURCE_PATTERN.test(source));
}

function checkReleaseBundle(platform: 'android' | 'ios'): void {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a release build, where hermesc does the optimization.
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
  ]);

  const developmentSources = listDevelopmentSources(`${bundleFile}.map`);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }

  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `${platform}: bundled but not compiled; hermesc has no linux-${process.arch} build`,
    );
    return;
  }
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  console.log(
    `${platform}: ${(statSync(bytecodeFile).size / 1e6).toFixed(1)} MB of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('android');
checkReleaseBundle('ios');
