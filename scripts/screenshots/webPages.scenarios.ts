import i18next from 'i18next';
import { PAGE_NAMES } from '../../common/api';
import { submitForm } from '../../test/support/browser/pageActions';
import type { Scenarios } from './scenario';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export const scenarios: Scenarios = {
  async capturePages({ backend, openApp, saveImage }) {
    const page = await openApp('empty');
    const viewports = {
      phone: page.viewportSize()!,
      desktop: DESKTOP_VIEWPORT,
    };
    const openPage = (name: string) =>
      page.goto(
        `${backend.apiUrl}/api/${name}?language=${i18next.resolvedLanguage}`,
      );

    for (const [device, viewport] of Object.entries(viewports)) {
      const savePage = async (name: string) =>
        saveImage(
          `${name}-${device}`,
          await page.screenshot({ fullPage: true }),
        );
      await page.setViewportSize(viewport);
      for (const name of PAGE_NAMES) {
        await openPage(name);
        await savePage(name);
      }
      await submitForm(page, 'nobody@example.com');
      await savePage('link-sent');

      await openPage('confirm-deletion');
      await submitForm(page, 'DELET');
      await savePage('confirmation-error');
      await submitForm(page, 'DELETE');
      await savePage('link-expired');
    }
  },
};
