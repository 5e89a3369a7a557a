import type { Page } from 'playwright-core';
import { pressControl } from './pageActions';

/** Selects a card on the share screen, saves it, and returns the PNG from the photo library. */
export async function saveShareCard(
  page: Page,
  variantLabel: string,
  saveLabel: string,
): Promise<Buffer> {
  await pressControl(page, variantLabel, 'tab');
  await pressControl(page, saveLabel);
  const image = await page.waitForFunction(() =>
    window.hexmilePreview.platform.photoLibrary.savedImages.pop(),
  );
  return Buffer.from((await image.jsonValue())!);
}
