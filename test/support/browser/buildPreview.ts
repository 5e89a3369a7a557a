import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Bundles the preview with React's development warnings. Returns the temporary output directory. */
export async function buildPreview(): Promise<string> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'hexmile-preview-'),
  );
  await promisify(execFile)(
    'node_modules/.bin/vite',
    [
      'build',
      '--config=dev/preview/vite.config.mts',
      `--outDir=${outputDirectory}`,
      '--logLevel=error',
    ],
    { env: { ...process.env, NODE_ENV: 'development' } },
  );
  return outputDirectory;
}
