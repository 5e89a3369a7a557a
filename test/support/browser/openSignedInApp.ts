import type { BrowserContextOptions, Page } from 'playwright-core';
import { MONTEVIDEO_ID } from '../../../dev/backend/seed/sampleDrivers';
import { completeOnboarding } from '../../../dev/fakes/completeOnboarding';
import { storeSession } from '../../../dev/fakes/storeSession';
import { createInstallation } from '../../../dev/installation/createInstallation';
import type { BrowserEnvironment } from './startBrowserEnvironment';

/** Opens an onboarded phone on which a new driver from Montevideo is signed in. */
export async function openSignedInApp(
  { backend, openApp }: BrowserEnvironment,
  displayName: string,
  options?: BrowserContextOptions,
): Promise<Page> {
  const installation = await createInstallation();
  await completeOnboarding(installation);
  await storeSession(
    installation,
    await backend.createTestSession(`${displayName}@example.com`, {
      displayName,
      cityId: MONTEVIDEO_ID,
    }),
  );
  return openApp(installation, options);
}
