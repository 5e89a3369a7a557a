import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { getCountryName } from '../../backend/src/catalog/cityCatalog';
import { computeAreaM2 } from '../../common/cells';
import { getSeasonId } from '../../common/seasons';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { openAppAsDriver, scrollToText } from './accountActions';
import { LONG_NAME_CITIES, LONG_NAME_DRIVERS } from './extremeValues';
import type { Scenarios } from './scenario';
import {
  createScreenCapture,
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
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:links.Leaderboards'));
    await captureScreen('city', 'Subaru Outback');

    await pressControl(page, /nightowl/);
    await captureScreen('driver-sheet', t('friends:actions.send.label'));
    await pressControl(page, t('close'));
    await scrollToText(page, t('leaderboards:metrics.area'));
    await saveServerStates(context, page, 'board', 'getLeaderboard');

    await pressControl(page, t('leaderboards:scopes.friends'), 'tab');
    await pressControl(page, t('leaderboards:metrics.distance'), 'radio');
    await pressControl(page, new RegExp(t('leaderboards:period')));
    await captureScreen('periods', t('leaderboards:periods.week.long'));
    await pressControl(
      page,
      new RegExp(t('leaderboards:periods.month.long')),
      'radio',
    );
    await captureScreen('friends', /\d\skm$/);

    await pressControl(page, t('leaderboards:scopes.city'), 'tab');
    await saveSettings(page, { units: 'mi' });
    await stubLeaderboard(page, [1, 1, 3, 3, 5, 6], 104_729);
    await captureScreen('ties-in-miles', 'Wanderwagon');
    await stubLeaderboard(page, [1], null);
    await captureScreen('one-driver', t('leaderboards:vacantRank'));
    await stubLeaderboard(page, [], null);
    await captureScreen('empty', t('leaderboards:empty.title'));
    await stubLeaderboard(page, [1, 2], null, null);
    await pressControl(page, t('leaderboards:scopes.friends'), 'tab');
    await captureScreen('two-friends', t('leaderboards:findFriends'));
  },

  async captureUnrankedChampion(context) {
    const page = await context.openApp('sample');
    await stubResponse(page, 'getLeaderboard', {
      rows: [],
      ownRow: { ...(await readProfile(page)), rank: null, value: 2 },
      nextOffset: null,
      scopeName: 'Montevideo',
    });
    await pressControl(page, t('drives:links.Leaderboards'));
    await pressControl(page, t('leaderboards:metrics.trophies'), 'radio');
    await waitForText(page, t('leaderboards:empty.trophiesMessage'));
    await context.saveScreenshot(page, 'unranked-champion');
  },

  async captureCities(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:links.Leaderboards'));
    await pressControl(page, t('leaderboards:cities.title'));
    await captureScreen('cities', t('leaderboards:cities.ownCity'));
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
      rivalRow: rows[1]!,
      nextOffset: null,
    };
    await stubResponse(page, 'getCityStandings', standings);
    await captureScreen('cities-tied', LONG_NAME_CITIES[1].name);
    await stubResponse(page, 'getCityStandings', {
      ...standings,
      rows: [],
      ownRow: null,
    });
    await captureScreen('cities-empty', t('leaderboards:cities.empty.title'));
  },

  async captureNewDriver(context) {
    const page = await openAppAsDriver(context, {
      displayName: 'learner_plate',
      hidePublic: true,
    });
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:links.Leaderboards'));
    await captureScreen('unranked', t('leaderboards:unranked'));
    await pressControl(page, t('leaderboards:scopes.friends'), 'tab');
    await captureScreen('no-friends', t('leaderboards:empty.title'));
    await pressControl(page, t('leaderboards:scopes.city'), 'tab');
    await captureScreen('no-city', t('leaderboards:noCity.title'));
    await pressControl(page, t('leaderboards:cities.title'));
    await captureScreen('cities-no-city', t('leaderboards:cities.allCities'));
  },
};
