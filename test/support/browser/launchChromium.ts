import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

export function launchChromium(
  extraArguments: string[] = [],
): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    // Software WebGL renders the preview map on machines without a GPU.
    args: ['--enable-unsafe-swiftshader', '--disable-quic', ...extraArguments],
  });
}
