import type { Page } from 'playwright-core';
import { pressControl } from './pageActions';

/** Saves the card on the share screen, and returns the PNG from the photo library. */
export async function saveShownCard(
  page: Page,
  saveLabel: string,
): Promise<Buffer> {
  await pressControl(page, saveLabel);
  const image = await page.waitForFunction(() =>
    window.hexmilePreview.platform.photoLibrary.savedImages.pop(),
  );
  return Buffer.from((await image.jsonValue())!);
}

/** Selects a variant, and returns the result of `saveShownCard`. */
export async function saveShareCard(
  page: Page,
  variantLabel: string,
  saveLabel: string,
): Promise<Buffer> {
  await pressControl(page, variantLabel, 'tab');
  return saveShownCard(page, saveLabel);
}
