import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { completeOnboarding } from '../../dev/fakes/completeOnboarding';
import { createInstallation } from '../../dev/installation/createInstallation';
import type { InstallationSnapshot } from '../../dev/installation/installationSnapshot';
import type { BrowserEnvironment } from '../../test/support/browser/startBrowserEnvironment';
import type { ScenarioContext } from './scenario';

interface ScenarioContextOptions {
  environment: BrowserEnvironment;
  loadSampleSnapshot(): Promise<InstallationSnapshot>;
  browserOptions: BrowserContextOptions;
  /** The screenshot's name and `.png` are appended. */
  outputPathPrefix: string;
}

const SETTLE_DELAY_MS = 300;
const PROGRESS_SELECTOR = '[role="progressbar"]';

function locateVisible(page: Page, selector: string): Locator {
  return page.locator('body').locator(selector).filter({ visible: true });
}

/** One finished request often starts another, so `selector` must stay unmatched for a delay. */
async function waitUntilAbsent(page: Page, selector: string): Promise<void> {
  const elements = locateVisible(page, selector);
  do {
    await elements.first().waitFor({ state: 'detached' });
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } while ((await elements.count()) > 0);
}

export function createScenarioContext({
  environment,
  loadSampleSnapshot,
  browserOptions,
  outputPathPrefix,
}: ScenarioContextOptions): ScenarioContext & {
  closePages(): Promise<unknown>;
} {
  const pages: Page[] = [];
  return {
    backend: environment.backend,

    async openApp(name, arrange) {
      const installation = await createInstallation(
        name === 'sample' ? await loadSampleSnapshot() : undefined,
      );
      if (name === 'empty') {
        await completeOnboarding(installation);
      }
      await arrange?.(installation);
      const page = await environment.openApp(installation, browserOptions);
      pages.push(page);
      await page.addStyleTag({ content: 'aside { display: none }' });
      return page;
    },

    async saveImage(name, pngBytes) {
      await mkdir(path.dirname(outputPathPrefix), { recursive: true });
      await writeFile(`${outputPathPrefix}${name}.png`, pngBytes);
    },

    async saveScreenshot(page, name, options) {
      const busyMap = '[data-map-state="busy"]';
      await waitUntilAbsent(
        page,
        options?.isLoading ? busyMap : `${busyMap}, ${PROGRESS_SELECTOR}`,
      );
      await page.screenshot({ path: `${outputPathPrefix}${name}.png` });
      // On a slow machine, a timeout can replace the loading state before the capture.
      if (
        options?.isLoading &&
        (await locateVisible(page, PROGRESS_SELECTOR).count()) === 0
      ) {
        throw new Error(`Screenshot ${name} shows no ${PROGRESS_SELECTOR}`);
      }
    },

    closePages: () => Promise.all(pages.map(page => page.context().close())),
  };
}
