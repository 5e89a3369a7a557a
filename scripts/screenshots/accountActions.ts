import { t } from 'i18next';
import type { Page } from 'playwright-core';
import type { TestProfile } from '../../dev/backend/createTestSession';
import {
  getSampleEmail,
  SAMPLE_DRIVER_NAME,
} from '../../dev/backend/testLogins';
import { storeSession } from '../../dev/fakes/storeSession';
import {
  locateText,
  pressControl,
} from '../../test/support/browser/pageActions';
import type { ScenarioContext } from './scenario';

/** Opens the app for a driver without drives, whose data no other scenario reads. */
export async function openAppAsDriver(
  { backend, openApp }: ScenarioContext,
  profile: TestProfile,
): Promise<Page> {
  const session = await backend.createTestSession(
    getSampleEmail(profile.displayName),
    profile,
  );
  return openApp('empty', installation => storeSession(installation, session));
}

export async function openProfile(
  page: Page,
  displayName = SAMPLE_DRIVER_NAME,
): Promise<void> {
  await pressControl(page, t('drives:settings'));
  await pressControl(page, new RegExp(`^${displayName}, `));
}

export function enableDeviceOnly(page: Page): Promise<void> {
  return page.evaluate(() =>
    window.hexmilePreview.services.settingsStore.saveState({
      deviceOnly: true,
    }),
  );
}

export function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function scrollToText(page: Page, text: string): Promise<void> {
  return locateText(page, text).evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}
