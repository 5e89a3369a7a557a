import { PNG } from 'pngjs';
import { completeOnboarding } from '../../dev/fakes/completeOnboarding';
import { createInstallation } from '../../dev/installation/createInstallation';
import { locateControl, pressControl } from '../support/browser/pageActions';
import { saveShareCard } from '../support/browser/saveShareCard';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';
import { storeTestDrive } from '../support/createTestDrive';

const getEnvironment = setUpBrowserEnvironment();

const CHANNEL_OFFSETS = { green: 1, alpha: 3 };

/** Counts the pixels from row `top` up to row `bottom` whose `channel` exceeds 200. */
function countHighPixels(
  image: PNG,
  channel: keyof typeof CHANNEL_OFFSETS,
  top: number,
  bottom: number,
): number {
  const { data, width } = image;
  let pixelCount = 0;
  for (let index = top * width; index < bottom * width; index++) {
    pixelCount += data[4 * index + CHANNEL_OFFSETS[channel]]! > 200 ? 1 : 0;
  }
  return pixelCount;
}

async function openShareScreen() {
  const installation = await createInstallation();
  await completeOnboarding(installation);
  await storeTestDrive(installation.database);
  const page = await getEnvironment().openApp(installation, {
    viewport: { width: 360, height: 640 },
    deviceScaleFactor: 2.625,
  });
  await pressControl(page, /Morning drive/);
  await pressControl(page, 'Share');
  return page;
}

it('saves both cards as opaque 1080 × 1920 PNG files with a title, a route and numbers', async () => {
  const page = await openShareScreen();

  const simpleFile = await saveShareCard(page, 'Simple', 'Save image');
  const detailedFile = await saveShareCard(page, 'Detailed', 'Save image');

  expect(simpleFile.equals(detailedFile)).toBe(false);
  for (const image of [
    PNG.sync.read(simpleFile),
    PNG.sync.read(detailedFile),
  ]) {
    expect([image.width, image.height]).toEqual([1080, 1920]);
    expect(countHighPixels(image, 'alpha', 0, 1920)).toBe(1080 * 1920);
    expect(countHighPixels(image, 'green', 180, 310)).toBeGreaterThan(3000);
    expect(countHighPixels(image, 'green', 400, 1000)).toBeGreaterThan(3000);
    expect(countHighPixels(image, 'green', 1500, 1820)).toBeGreaterThan(3000);
  }
});

it('shows the toast above the card switch', async () => {
  const page = await openShareScreen();
  const switchBox = (await locateControl(page, 'Simple', 'tab').boundingBox())!;

  await pressControl(page, 'Save image');

  const toastBox = (await page.getByRole('alert').boundingBox())!;
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(switchBox.y);
});
