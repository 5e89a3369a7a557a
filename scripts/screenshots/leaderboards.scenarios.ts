import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { getCountryName } from '../../backend/src/catalog/cityCatalog';
import { computeAreaM2 } from '../../common/cells';
import { getSeasonId } from '../../common/seasons';
import { pressControl } from '../../test/support/browser/pageActions';
import { openAppAsDriver } from './accountActions';
import { LONG_NAME_CITIES, LONG_NAME_DRIVERS } from './extremeValues';
import type { Scenarios } from './scenario';
import {
  readProfile,
  saveServerStates,
  saveSettings,
  stubResponse,
} from './serverStates';

/** Lists one driver per entry of `ranks`. */
async function stubLeaderboard(
  page: Page,
  ranks: number[],
  ownRank: number | null,
  scopeName: string | null = LONG_NAME_CITIES[0].name,
): Promise<void> {
  const profile = await readProfile(page);
  await stubResponse(page, 'getLeaderboard', {
    rows: ranks.map((rank, index) => ({
      ...LONG_NAME_DRIVERS[index]!,
      rank,
      value: 987_654_000 / rank,
    })),
    ownRow: { ...profile, rank: ownRank, value: ownRank ? 12_345 : 0 },
    nextOffset: null,
    scopeName,
  });
}

export const scenarios: Scenarios = {
  async captureDrivers(context) {
    const { openApp, saveScreenshot } = context;
    const page = await openApp('sample');
    await pressControl(page, t('drives:links.Leaderboards'));
    await saveScreenshot(page, 'city');

    await pressControl(page, /nightowl/);
    await saveScreenshot(page, 'driver-sheet');
    await pressControl(page, t('close'));
    await saveServerStates(context, page, 'board', 'getLeaderboard');

    await pressControl(page, t('leaderboards:scopes.friends'), 'tab');
    await pressControl(page, t('leaderboards:metrics.distance'), 'radio');
    await pressControl(page, new RegExp(t('leaderboards:period')));
    await saveScreenshot(page, 'periods');
    await pressControl(
      page,
      new RegExp(t('leaderboards:periods.month.long')),
      'radio',
    );
    await saveScreenshot(page, 'friends');

    await pressControl(page, t('leaderboards:scopes.city'), 'tab');
    await saveSettings(page, { units: 'mi' });
    await stubLeaderboard(page, [1, 1, 3, 3, 5, 6], 104_729);
    await saveScreenshot(page, 'ties-in-miles');
    await stubLeaderboard(page, [1], null);
    await saveScreenshot(page, 'one-driver');
    await stubLeaderboard(page, [], null);
    await saveScreenshot(page, 'empty');
    await stubLeaderboard(page, [1, 2], null, null);
    await pressControl(page, t('leaderboards:scopes.friends'), 'tab');
    await saveScreenshot(page, 'two-friends');
  },

  async captureCities(context) {
    const { openApp, saveScreenshot } = context;
    const page = await openApp('sample');
    await pressControl(page, t('drives:links.Leaderboards'));
    await pressControl(page, t('leaderboards:cities.title'));
    await saveScreenshot(page, 'cities');
    await saveServerStates(context, page, 'cities', 'getCityStandings');

    const rows = LONG_NAME_CITIES.map(city => ({
      rank: 1,
      city,
      countryName: getCountryName(city.countryCode, 'en'),
      cellCount: 1_234_567,
      areaM2: computeAreaM2(1_234_567),
      driverCount: 104_729,
    }));
    const standings = {
      seasonId: getSeasonId(Date.now()),
      rows,
      ownRow: rows[0]!,
      nextOffset: null,
    };
    await stubResponse(page, 'getCityStandings', standings);
    await saveScreenshot(page, 'cities-tied');
    await stubResponse(page, 'getCityStandings', {
      ...standings,
      rows: [],
      ownRow: null,
    });
    await saveScreenshot(page, 'cities-empty');
  },

  async captureNewDriver(context) {
    const { saveScreenshot } = context;
    const page = await openAppAsDriver(context, {
      displayName: 'learner_plate',
      hidePublic: true,
    });
    await pressControl(page, t('drives:links.Leaderboards'));
    await saveScreenshot(page, 'unranked');
    await pressControl(page, t('leaderboards:scopes.friends'), 'tab');
    await saveScreenshot(page, 'no-friends');
    await pressControl(page, t('leaderboards:scopes.city'), 'tab');
    await saveScreenshot(page, 'no-city');
    await pressControl(page, t('leaderboards:cities.title'));
    await saveScreenshot(page, 'cities-no-city');
  },
};
