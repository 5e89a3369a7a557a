import { t } from 'i18next';
import { HIDDEN_DRIVER_NAME, type ListedDriver } from '../../common/api';
import { computeAreaM2 } from '../../common/cells';
import { storeSession } from '../../dev/fakes/storeSession';
import { createCellIds } from '../../test/support/apiTestDrivers';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { pressTerritoryCell } from '../../test/support/browser/pressTerritoryCell';
import { fillField, scrollToText } from './accountActions';
import { LONG_NAME_DRIVERS } from './extremeValues';
import type { Scenarios } from './scenario';
import {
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
  async captureDriverSheet({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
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
    await pressControl(page, t('drives:links.Territory'));
    await pressTerritoryCell(page, cellId, t('territory:locate'));
    await waitForText(page, holder.displayName);
    await saveScreenshot(page, 'cell-holder');

    await pressControl(
      page,
      t('friends:driverDetails', { name: holder.displayName }),
    );
    await waitForText(page, t('friends:actions.send.label'));
    await saveScreenshot(page, 'driver');
    await pressControl(page, t('safety:report.action'));
    await saveScreenshot(page, 'report');

    await pressControl(
      page,
      new RegExp(t('safety:report.reasons.harassment.title')),
      'radio',
    );
    await setOnline(page, false);
    await pressControl(page, t('safety:report.send'));
    await waitForText(page, t('account:errors.network_error'));
    await saveScreenshot(page, 'report-offline');

    await setOnline(page, true);
    await page.route('**/api/reports', route => route.fulfill({ status: 204 }));
    await pressControl(page, t('safety:report.send'));
    await waitForText(page, t('safety:reported.title'));
    await saveScreenshot(page, 'report-sent');
    await pressControl(page, t('safety:block.action'));
    await saveScreenshot(page, 'block');
  },

  async captureBoard({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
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
    await waitForText(page, t('territory:cell.hiddenHolder'));
    await saveScreenshot(page, 'board');

    await stubError(page, 'getLeaderboard', 'account_suspended');
    await waitForText(page, t('safety:suspension.title'));
    await saveScreenshot(page, 'suspended');
  },

  async captureBlockedList(context) {
    const { openApp, saveScreenshot } = context;
    const page = await openApp('sample');
    await pressControl(page, t('drives:settings'));
    await pressControl(page, t('safety:blockedList.title'));
    await waitForText(page, t('safety:blockedList.empty.title'));
    await saveScreenshot(page, 'list-empty');
    await saveServerStates(context, page, 'list', 'listBlockedDrivers');

    await stubResponse(page, 'listBlockedDrivers', {
      rows: LISTED_DRIVERS.slice(0, 4),
      nextOffset: null,
    });
    await waitForText(page, t('safety:blockedList.caption'));
    await saveScreenshot(page, 'list');
    await pressControl(page, /Wanderwagon/);
    await saveScreenshot(page, 'unblock');
  },

  async captureLinks({ backend, openApp, saveScreenshot }) {
    const session = await backend.createTestSession('no-profile@example.com');
    const page = await openApp('empty', installation =>
      storeSession(installation, session),
    );
    await pressControl(page, t('drives:settings'));
    await pressControl(page, t('settings:about.title'));
    await scrollToText(page, '@hexmile.test');
    await saveScreenshot(page, 'about');

    await pressControl(page, t('back'));
    await pressControl(page, t('back'));
    await pressControl(page, t('account:access.profileMissing.action'));
    await fillField(page, t('account:profileForm.name'), 'sh1t driver');
    await pressControl(page, t('account:profileForm.create.submit'));
    await waitForText(page, t('account:errors.name_not_allowed'));
    await saveScreenshot(page, 'name-refused');
  },
};
