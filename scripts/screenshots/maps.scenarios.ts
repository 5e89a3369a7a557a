import { t } from 'i18next';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import type { Scenarios } from './scenario';

export const scenarios: Scenarios = {
  async captureFlatMap({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, /Along the Rambla/);
    await setOnline(page, false);
    await pressControl(page, t('driveDetail:map.open'));
    await saveScreenshot(page, 'flat');

    const map = page.getByTestId('flat-map').filter({ visible: true });
    for (const scale of [/^1 km$/, /^500 m$/]) {
      await map.dblclick({
        position: { x: 110, y: page.viewportSize()!.height * 0.47 },
      });
      await waitForText(page, scale);
    }
    await page.mouse.down();
    await page.mouse.move(150, page.viewportSize()!.height * 0.55, {
      steps: 30,
    });
    await page.mouse.up();
    await saveScreenshot(page, 'flat-zoomed');
  },
};
