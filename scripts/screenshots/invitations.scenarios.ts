import { randomUUID } from 'node:crypto';
import i18next, { t } from 'i18next';
import type { Page } from 'playwright-core';
import { getInvitationPath, type Invitation } from '../../common/invitations';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { CHAMPION_DETAILS } from './extremeValues';
import type { Scenarios } from './scenario';
import {
  createScreenCapture,
  readProfile,
  saveAccessStates,
  saveServerStates,
  stubResponse,
} from './serverStates';

function openInvitation(page: Page, invitation: Invitation): Promise<void> {
  return page.evaluate(
    url => window.hexmilePreview.platform.appLinks.openUrl(url),
    `hexmile://${getInvitationPath(invitation)}`,
  );
}

/** Returns the invitation of the seeded driver or club that is named `name`. */
async function findInvitation(
  page: Page,
  kind: Invitation['kind'],
  name: string,
): Promise<Invitation> {
  await waitForText(page, t('drives:links.Clubs'));
  const ids = await page.evaluate(
    async query => {
      const { apiClient } = window.hexmilePreview.services;
      const { drivers } = await apiClient.sendRequest('searchDrivers', {
        query,
      });
      const { clubs } = await apiClient.sendRequest('searchClubs', { query });
      return { driver: drivers[0]?.userId, club: clubs[0]?.id };
    },
    { query: name },
  );
  return { kind, id: ids[kind]! };
}

export const scenarios: Scenarios = {
  async captureDriver(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    const stranger = await findInvitation(page, 'driver', 'nightowl');
    const friend = await findInvitation(page, 'driver', 'detour');

    await openInvitation(page, friend);
    await captureScreen('friend', t('invitations:driver.headToHead'));
    await openInvitation(page, {
      kind: 'driver',
      id: (await readProfile(page)).userId,
    });
    await captureScreen('own', t('invitations:own.headline'));
    await openInvitation(page, { kind: 'driver', id: randomUUID() });
    await captureScreen('not-found', t('invitations:notFound.title'));
    await openInvitation(page, stranger);
    await captureScreen('driver', t('friends:actions.send.label'));
    await setOnline(page, false);
    await pressControl(page, t('friends:actions.send.label'));
    await captureScreen('request-offline', t('account:errors.network_error'));
    await saveServerStates(context, page, 'driver', 'getDriver');

    await stubResponse(page, 'getDriver', {
      ...CHAMPION_DETAILS,
      relation: 'incoming',
    });
    await captureScreen('long-names', t('friends:actions.accept.label'));
    const hiddenDriver = {
      ...CHAMPION_DETAILS,
      isHidden: true,
      standing: null,
    } as const;
    await stubResponse(page, 'getDriver', hiddenDriver);
    await captureScreen('hidden', t('invitations:hidden.headline'));
    await stubResponse(page, 'getDriver', { ...hiddenDriver, isBlocked: true });
    await captureScreen('blocked', t('invitations:blocked.title'));
  },

  async captureClub(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await openInvitation(
      page,
      await findInvitation(page, 'club', 'Cerro Night Shift'),
    );
    await captureScreen('club', 'nightowl');
    await openInvitation(page, { kind: 'club', id: randomUUID() });
    await captureScreen('club-not-found', t('clubs:club.notFound.title'));
    await saveAccessStates(context, page, 'club');
  },

  async captureOnboarding(context) {
    const page = await context.openApp('fresh');
    await waitForText(page, t('onboarding:continue'));
    await openInvitation(page, { kind: 'driver', id: randomUUID() });
    await waitForText(page, t('invitations:saved'));
    await context.saveScreenshot(page, 'onboarding');
  },

  async captureLandingPages({ backend, openApp, saveImage }) {
    const page = await openApp('sample');
    const invitations: Record<string, Invitation> = {
      incomplete: { kind: 'driver', id: '' },
      'club-not-found': { kind: 'club', id: randomUUID() },
      anonymous: { kind: 'driver', id: randomUUID() },
      club: await findInvitation(page, 'club', 'Cerro Night Shift'),
      driver: await findInvitation(page, 'driver', 'nightowl'),
    };
    for (const [name, invitation] of Object.entries(invitations)) {
      await page.goto(
        `${backend.apiUrl}/api/${getInvitationPath(invitation)}&language=${i18next.resolvedLanguage}`,
      );
      await saveImage(
        `page-${name}`,
        await page.screenshot({ fullPage: true }),
      );
    }
    await page.setViewportSize({ width: 1280, height: 800 });
    await saveImage('page-desktop', await page.screenshot({ fullPage: true }));
  },
};
