import type { Locator, Page } from 'playwright-core';
import type { SensorSample } from '../../../src/shared/types/sensorSample';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/shared/utils/doubleTap';

type ControlRole = 'button' | 'tab' | 'radio' | 'switch';

/** Locates the first control of the top screen whose name equals the string or matches the pattern. */
export function locateControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Locator {
  return page.locator('body').getByRole(role, { name, exact: true }).first();
}

/** Waits afterwards, so that the next click is not the second tap of a double tap. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role?: ControlRole,
): Promise<void> {
  await locateControl(page, name, role).click();
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
}

/** Locates visible text of the app. Covered screens stay in the DOM and are ignored. */
export function locateText(page: Page, text: string | RegExp): Locator {
  return page.locator('body').getByText(text).filter({ visible: true }).first();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return locateText(page, text).waitFor();
}

/** Emits `samples` as if they started now, advances the clock past them and waits for the recorder. */
export function recordSamples(
  page: Page,
  samples: readonly SensorSample[],
): Promise<void> {
  return page.evaluate(async samplesJson => {
    const { player, services } = window.hexmilePreview;
    await player.playSamples(JSON.parse(samplesJson));
    player.skipTime(
      player.samples.at(-1)!.timestampMs - player.samples[0]!.timestampMs,
    );
    return services.recorder.processPendingSamples();
  }, JSON.stringify(samples));
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    value => window.hexmilePreview.platform.networkStatus.setOnline(value),
    isOnline,
  );
}

/** Fills the only field of one of the server's web pages, and waits for the page that answers it. */
export async function submitForm(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button').click(),
  ]);
}
