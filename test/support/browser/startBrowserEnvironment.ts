import { rm } from 'node:fs/promises';
import path from 'node:path';
import type {
  BrowserContext,
  BrowserContextOptions,
  Page,
} from 'playwright-core';
import { startDevelopmentBackend } from '../../../dev/backend/startDevelopmentBackend';
import { createTemporaryDatabase } from '../../../dev/backend/temporaryDatabase';
import type { Installation } from '../../../dev/installation/createInstallation';
import { buildPreview } from './buildPreview';
import { launchChromium } from './launchChromium';

export type BrowserEnvironment = Awaited<
  ReturnType<typeof startBrowserEnvironment>
>;

const ACTION_TIMEOUT_MS = 40_000;

/** Chromium itself logs these for each 4xx response and for software WebGL. */
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|GL Driver Message/;

function collectConsoleProblems(
  context: BrowserContext,
  problems: string[],
): void {
  context.on('weberror', error => problems.push(String(error.error().stack)));
  context.on('console', message => {
    if (
      ['warning', 'error'].includes(message.type()) &&
      !BROWSER_MESSAGE_PATTERN.test(message.text())
    ) {
      problems.push(message.text());
    }
  });
}

/**
 * Starts Chromium and the real backend on a temporary database, and bundles the preview.
 * `isBenchmark` selects a production bundle and disables the JIT compilers, which Hermes lacks.
 */
export async function startBrowserEnvironment({
  shouldSeedWorld = false,
  isBenchmark = false,
} = {}) {
  const buildDirectory = await buildPreview(
    isBenchmark ? 'production' : 'development',
  );
  const database = await createTemporaryDatabase();
  const [browser, backend] = await Promise.all([
    launchChromium(
      isBenchmark
        ? ['--js-flags=--no-turbofan --no-maglev --no-sparkplug']
        : [],
    ),
    startDevelopmentBackend({
      databaseUrl: database.url,
      port: 0,
      shouldSeedWorld,
    }),
  ]);
  const consoleProblems: string[] = [];

  /** Serves the bundle and `installation` from the backend's origin, as the dev server would. */
  function routeRequests(context: BrowserContext, installation: Installation) {
    const snapshot = installation.createSnapshot();
    return context.route(`${backend.apiUrl}/**`, route => {
      const { pathname, href } = new URL(route.request().url());
      if (pathname.startsWith('/api/')) {
        return route.continue({ url: href.replace('/api/', '/') });
      }
      if (pathname.startsWith('/dev/')) {
        return route.fulfill({
          json: pathname === '/dev/mails' ? backend.listMails() : snapshot,
        });
      }
      return route.fulfill({
        path: path.join(
          buildDirectory,
          pathname === '/' ? 'index.html' : pathname,
        ),
      });
    });
  }

  return {
    backend,
    /** The warnings, errors and uncaught exceptions of all pages. */
    consoleProblems,

    /** Opens `installation` on a new simulated phone. */
    async openApp(
      installation: Installation,
      options: BrowserContextOptions = {},
    ): Promise<Page> {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-IE',
        reducedMotion: 'reduce',
        ...options,
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      collectConsoleProblems(context, consoleProblems);
      await routeRequests(context, installation);
      const page = await context.newPage();
      await page.goto(`${backend.apiUrl}/?systemBars`);
      await page.waitForFunction(() => window.hexmilePreview !== undefined);
      return page;
    },

    async close(): Promise<void> {
      await browser.close();
      await backend.close();
      await database.drop();
      await rm(buildDirectory, { recursive: true });
    },
  };
}
