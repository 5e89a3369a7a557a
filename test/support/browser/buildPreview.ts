import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

type BuildMode = 'development' | 'production';

const LOCK_RETRY_DELAY_MS = 1000;
const MAX_LOCK_RETRY_COUNT = 60;

/** Vite runs one build per project at a time, so this waits for any other build to finish. */
async function runViteBuild(
  outputDirectory: string,
  mode: BuildMode,
  retryCount = 0,
): Promise<void> {
  try {
    await promisify(execFile)(
      'node_modules/.bin/vite',
      [
        'build',
        '--config=dev/preview/vite.config.mts',
        `--outDir=${outputDirectory}`,
        '--logLevel=error',
      ],
      { env: { ...process.env, NODE_ENV: mode } },
    );
  } catch (error) {
    const isLocked = String(error).includes('Found another Vite build process');
    if (!isLocked || retryCount === MAX_LOCK_RETRY_COUNT) {
      throw error;
    }
    await delay(LOCK_RETRY_DELAY_MS);
    await runViteBuild(outputDirectory, mode, retryCount + 1);
  }
}

/** Bundles the preview and returns the temporary output directory. */
export async function buildPreview(mode: BuildMode): Promise<string> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'hexmile-preview-'),
  );
  await runViteBuild(outputDirectory, mode);
  return outputDirectory;
}
