import { t } from 'i18next';
import type { Page } from 'playwright-core';
import type { SeasonSummary } from '../../common/api';
import { getServerQueryKey } from '../../src/services/api/serverQueries';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { openAppAsDriver } from './accountActions';
import { LONG_NAME_CITIES, LONG_NAME_DRIVERS } from './extremeValues';
import type { ScenarioContext, Scenarios } from './scenario';
import { saveRequestStates, saveSettings, stubResponse } from './serverStates';

const NARROW_VIEWPORT = { width: 320, height: 640 };

async function openHome({ openApp }: ScenarioContext) {
  const page = await openApp('sample');
  await page.getByTestId('season-strip').getByText('Montevideo').waitFor();
  const season = await page.evaluate(
    queryKey =>
      window.hexmilePreview.services.queryClient.getQueryData<SeasonSummary>(
        queryKey,
      )!,
    getServerQueryKey('getSeason', {}),
  );
  return { page, season };
}

/** Rewrites what the driver last saw, so that the current figures differ from it as given. */
function setChanges(
  page: Page,
  changes: {
    lostCellCount: number;
    wonCellCount: number;
    previousRank: number;
  },
) {
  return page.evaluate(({ lostCellCount, wonCellCount, previousRank }) => {
    const { sessionStore } = window.hexmilePreview.services;
    const seen = sessionStore.getState().seenSeason!;
    return sessionStore.saveState({
      seenSeason: {
        ...seen,
        cellCount: seen.cellCount + lostCellCount - wonCellCount,
        cityRank: previousRank,
        lostCellIds: seen.lostCellIds!.slice(lostCellCount),
      },
    });
  }, changes);
}

async function openSeasonMap(page: Page): Promise<void> {
  await page.getByTestId('season-strip').click();
  await waitForText(page, t('territory:season.cityRank'));
}

export const scenarios: Scenarios = {
  async captureChanges(context) {
    const { saveScreenshot } = context;
    const { page } = await openHome(context);
    await saveScreenshot(page, 'home');

    await setChanges(page, {
      lostCellCount: 35,
      wonCellCount: 0,
      previousRank: 1,
    });
    await saveScreenshot(page, 'home-loss');
    await openSeasonMap(page);
    await saveScreenshot(page, 'map-loss');
    await setOnline(page, false);
    await saveScreenshot(page, 'map-offline');
    await setOnline(page, true);

    await pressControl(page, t('back'));
    await setChanges(page, {
      lostCellCount: 0,
      wonCellCount: 47,
      previousRank: 12,
    });
    await saveScreenshot(page, 'home-gain');
  },

  async captureNarrowHome(context) {
    const { saveScreenshot } = context;
    const { page } = await openHome(context);
    await page.setViewportSize(NARROW_VIEWPORT);
    await setChanges(page, {
      lostCellCount: 35,
      wonCellCount: 47,
      previousRank: 12,
    });
    await saveScreenshot(page, 'home-narrow');
    await saveSettings(page, { autoDetect: false });
    await waitForText(page, t('permissions:detection.off.label'));
    await saveScreenshot(page, 'home-narrow-manual');

    const newDriverPage = await openAppAsDriver(context, {
      displayName: 'narrow_lane',
    });
    await newDriverPage.setViewportSize(NARROW_VIEWPORT);
    await waitForText(newDriverPage, t('territory:strip.noCells'));
    await saveScreenshot(newDriverPage, 'home-narrow-new-driver');
  },

  async captureStates(context) {
    const { saveScreenshot } = context;
    const { page, season } = await openHome(context);
    await saveRequestStates(context, page, 'home', 'getSeason');

    await stubResponse(page, 'getSeason', { ...season, cityRanking: null });
    await saveSettings(page, { autoDetect: false });
    await waitForText(page, t('territory:strip.noCity'));
    await saveScreenshot(page, 'home-no-city-manual');

    await stubResponse(page, 'getSeason', {
      ...season,
      cellCount: 123_456,
      lostCells: { cellCount: 12_345, cellIds: null },
      cityRanking: {
        city: LONG_NAME_CITIES[0],
        rank: 1203,
        rival: { ...LONG_NAME_DRIVERS[0]!, cellCount: 130_000 },
      },
    });
    await saveSettings(page, { autoDetect: true, units: 'mi' });
    await waitForText(page, LONG_NAME_CITIES[0].name);
    await saveScreenshot(page, 'home-large-values');
    await openSeasonMap(page);
    await saveScreenshot(page, 'map-large-values');
  },
};
