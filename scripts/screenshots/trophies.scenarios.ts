import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { TROPHY_KINDS, type SeasonRecap } from '../../common/api';
import { computeAreaM2 } from '../../common/cells';
import {
  locateText,
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { openProfile } from './accountActions';
import { LONG_NAME_CITIES } from './extremeValues';
import type { Scenarios } from './scenario';
import {
  createScreenCapture,
  saveServerStates,
  saveSettings,
  stubResponse,
} from './serverStates';

const [CITY] = LONG_NAME_CITIES;
const SEASON = { seasonId: '2026-11', awardedAt: '2026-12-01T00:00:00Z' };

const CHAMPION_RECAP: SeasonRecap = {
  seasonId: SEASON.seasonId,
  cellCount: 123_456,
  areaM2: computeAreaM2(123_456),
  distanceM: 187_654_000,
  driveCount: 1204,
  city: CITY,
  cityRank: 1,
  worldRank: 1,
  trophies: [
    { ...SEASON, id: '1', kind: 'city_top_area', city: CITY },
    { ...SEASON, id: '2', kind: 'most_cells_season', city: null },
  ],
};

function stubRecap(page: Page, overrides: Partial<SeasonRecap>): Promise<void> {
  return stubResponse(page, 'getSeasonRecap', {
    recap: { ...CHAMPION_RECAP, ...overrides },
  });
}

function scrollToShelf(page: Page): Promise<void> {
  return locateText(page, t('trophies:recap.title')).evaluate(element =>
    element.scrollIntoView(),
  );
}

export const scenarios: Scenarios = {
  async captureShelfAndRecap(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await openProfile(page);
    await scrollToShelf(page);
    await captureScreen('shelf', t('trophies:kinds.city_top_area.name'));
    for (const kind of TROPHY_KINDS) {
      await pressControl(page, new RegExp(t(`trophies:kinds.${kind}.name`)));
      await captureScreen(
        kind.replaceAll('_', '-'),
        t(`trophies:kinds.${kind}.rule`),
      );
      await pressControl(page, t('close'));
    }
    await stubResponse(page, 'listTrophies', { trophies: [] });
    await waitForText(page, t('trophies:notWon'));
    await scrollToShelf(page);
    await captureScreen('shelf-empty', t('trophies:notWon'));

    await pressControl(page, new RegExp(t('trophies:recap.title')));
    await captureScreen('recap', t('trophies:recap.nextSeason'));
    await saveServerStates(context, page, 'recap', 'getSeasonRecap');

    await saveSettings(page, { units: 'mi' });
    await stubRecap(page, {});
    await captureScreen('recap-champion', t('trophies:recap.headlines.first'));
    await stubRecap(page, { trophies: [] });
    await captureScreen(
      'recap-hidden',
      t('trophies:recap.missingTrophy.hidden.title'),
    );
    await stubRecap(page, {
      city: null,
      cityRank: null,
      worldRank: 104_729,
      trophies: [],
    });
    await captureScreen('recap-no-city', t('trophies:recap.headlines.ranked'));
    await stubRecap(page, {
      cellCount: 0,
      areaM2: 0,
      cityRank: null,
      worldRank: null,
      trophies: [],
    });
    await captureScreen('recap-unranked', t('trophies:recap.noCells'));
    await stubResponse(page, 'getSeasonRecap', { recap: null });
    await captureScreen('recap-empty', t('trophies:recap.empty.title'));
  },
};
