import { t } from 'i18next';
import { HIDDEN_DRIVER_NAME, type ListedDriver } from '../../common/api';
import { computeAreaM2 } from '../../common/cells';
import { storeSession } from '../../dev/fakes/storeSession';
import { createCellIds } from '../../test/support/apiTestDrivers';
import {
  pressControl,
  setOnline,
} from '../../test/support/browser/pageActions';
import { pressTerritoryCell } from '../../test/support/browser/pressTerritoryCell';
import { fillField, scrollToText } from './accountActions';
import { CHAMPION_DETAILS, LONG_NAME_DRIVERS } from './extremeValues';
import type { Scenarios } from './scenario';
import {
  createScreenCapture,
  readProfile,
  saveServerStates,
  stubError,
  stubResponse,
} from './serverStates';

/** The second and fifth drivers are hidden by a block. */
const LISTED_DRIVERS = LONG_NAME_DRIVERS.map((driver, index): ListedDriver =>
  index % 3 === 1
    ? { ...driver, displayName: HIDDEN_DRIVER_NAME, car: null, isHidden: true }
    : driver,
);

export const scenarios: Scenarios = {
  async captureDriverSheet(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    const cellId = createCellIds(1)[0]!;
    const claimedAt = new Date().toISOString();
    const holder = { ...LONG_NAME_DRIVERS[4]!, isHidden: false };
    await stubResponse(page, 'getCellHolders', {
      cells: [
        {
          cellId,
          holder,
          ownership: 'other',
          claimedAt,
          seasonId: claimedAt.slice(0, 7),
        },
      ],
    });
    await stubResponse(page, 'getDriver', {
      ...CHAMPION_DETAILS,
      standing: null,
    });
    await pressControl(page, t('drives:links.Territory'));
    await pressTerritoryCell(page, cellId, t('territory:locate'));
    await captureScreen('cell-holder', holder.displayName);

    await pressControl(
      page,
      t('friends:driverDetails', { name: holder.displayName }),
    );
    await captureScreen('driver', t('friends:actions.send.label'));
    await pressControl(page, t('safety:report.action'));
    await captureScreen('report', t('safety:report.send'));

    await pressControl(
      page,
      new RegExp(t('safety:report.reasons.harassment.title')),
      'radio',
    );
    await setOnline(page, false);
    await pressControl(page, t('safety:report.send'));
    await captureScreen('report-offline', t('account:errors.network_error'));

    await setOnline(page, true);
    await page.route('**/api/reports', route => route.fulfill({ status: 204 }));
    await pressControl(page, t('safety:report.send'));
    await captureScreen('report-sent', t('safety:reported.title'));
    await pressControl(page, t('safety:block.action'));
    await captureScreen('block', t('safety:block.message'));
  },

  async captureBoard(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await stubResponse(page, 'getLeaderboard', {
      rows: LISTED_DRIVERS.map((driver, index) => ({
        ...driver,
        rank: index + 1,
        value: computeAreaM2(400 - 37 * index),
      })),
      ownRow: {
        ...(await readProfile(page)),
        rank: 14,
        value: computeAreaM2(117),
      },
      nextOffset: null,
      scopeName: 'Montevideo',
    });
    await pressControl(page, t('drives:links.Leaderboards'));
    await captureScreen('board', t('leaderboards:hiddenOnPodium'));

    await stubError(page, 'getLeaderboard', 'account_suspended');
    await captureScreen('suspended', t('safety:suspension.title'));
  },

  async captureBlockedList(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:settings'));
    await pressControl(page, t('safety:blockedList.title'));
    await captureScreen('list-empty', t('safety:blockedList.empty.title'));
    await saveServerStates(context, page, 'list', 'listBlockedDrivers');

    await stubResponse(page, 'listBlockedDrivers', {
      rows: LISTED_DRIVERS.slice(0, 4),
      nextOffset: null,
    });
    await captureScreen('list', t('safety:blockedList.caption'));
    await pressControl(page, /Wanderwagon/);
    await captureScreen('unblock', t('safety:report.action'));
  },

  async captureLinks(context) {
    const session = await context.backend.createTestSession(
      'no-profile@example.com',
    );
    const page = await context.openApp('empty', installation =>
      storeSession(installation, session),
    );
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:settings'));
    await pressControl(page, t('settings:about.title'));
    await scrollToText(page, '@hexmile.test');
    await captureScreen('about', '@hexmile.test');

    await pressControl(page, t('back'));
    await pressControl(page, t('back'));
    await pressControl(page, t('account:access.profileMissing.action'));
    await fillField(page, t('account:profileForm.name'), 'sh1t driver');
    await pressControl(page, t('account:profileForm.create.submit'));
    await captureScreen('name-refused', t('account:errors.name_not_allowed'));
  },
};
