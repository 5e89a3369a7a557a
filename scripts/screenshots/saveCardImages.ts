import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { pressControl } from '../../test/support/browser/pageActions';
import { saveShareCard } from '../../test/support/browser/saveShareCard';
import type { ScenarioContext } from './scenario';

export function openShareScreen(page: Page): Promise<void> {
  return pressControl(page, t('driveDetail:actions.share'));
}

/** Stores the files that the app saves for the drive whose detail is open. */
export async function saveCardImages(
  { saveImage }: ScenarioContext,
  page: Page,
  name: string,
): Promise<void> {
  await openShareScreen(page);
  for (const variant of ['simple', 'detailed'] as const) {
    const image = await saveShareCard(
      page,
      t(`sharing:variant.${variant}`),
      t('sharing:save.label'),
    );
    await saveImage(`card-${name}-${variant}`, image);
  }
}
