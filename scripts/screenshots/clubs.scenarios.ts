import { t } from 'i18next';
import { MAX_CLUB_MEMBERS, type Club } from '../../common/api';
import { computeAreaM2 } from '../../common/cells';
import { MONTEVIDEO_ID } from '../../dev/backend/seed/sampleDrivers';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { fillField, openAppAsDriver } from './accountActions';
import { LONG_NAME_CITIES, LONG_NAME_DRIVERS } from './extremeValues';
import type { Scenarios } from './scenario';
import {
  saveAccessStates,
  saveServerStates,
  saveSettings,
  stubError,
  stubResponse,
} from './serverStates';

const CREATED_AT = '2026-11-02T12:00:00Z';

const LARGE_CLUB: Club = {
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Wednesday Morning Wanderwagons',
  city: LONG_NAME_CITIES[0],
  memberCount: 1204,
  cellCount: 987_654,
  areaM2: computeAreaM2(987_654),
  viewerRole: 'owner',
  members: LONG_NAME_DRIVERS.map((driver, index) => ({
    ...driver,
    isOwner: index === 0,
    joinedAt: CREATED_AT,
  })),
  createdAt: CREATED_AT,
};

export const scenarios: Scenarios = {
  async captureMember(context) {
    const { openApp, saveScreenshot } = context;
    const page = await openApp('sample');
    await pressControl(page, t('drives:links.Clubs'));
    await saveScreenshot(page, 'list');
    await saveServerStates(context, page, 'list', 'searchClubs');

    await pressControl(page, t('clubs:newClub'));
    await saveScreenshot(page, 'create-already-in-club');
    await pressControl(page, t('back'));
    await pressControl(page, /Cerro Night Shift/);
    await saveScreenshot(page, 'other-club');
    await pressControl(page, t('clubs:alreadyInClub.action'));
    await saveScreenshot(page, 'club');
    await saveServerStates(context, page, 'club', 'getClub');
    await pressControl(page, t('clubs:club.tabs.members'), 'tab');
    await saveScreenshot(page, 'members');
    await stubError(page, 'getClub', 'not_found');
    await saveScreenshot(page, 'club-deleted');
  },

  async captureOwner({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await saveSettings(page, { units: 'mi' });
    await stubResponse(page, 'searchClubs', {
      clubs: [{ ...LARGE_CLUB, id: 'other' }],
      ownClub: LARGE_CLUB,
    });
    await stubResponse(page, 'getClub', LARGE_CLUB);
    await stubResponse(page, 'getClubLeaderboard', {
      rows: [],
      ownRow: { ...LONG_NAME_DRIVERS[0]!, rank: null, value: 0 },
      nextOffset: null,
    });
    await pressControl(page, t('drives:links.Clubs'));
    await saveScreenshot(page, 'long-names');
    await pressControl(page, new RegExp(LARGE_CLUB.name));
    await saveScreenshot(page, 'club-empty');
    await pressControl(page, t('clubs:club.tabs.members'), 'tab');
    await saveScreenshot(page, 'owner-members');

    for (const action of ['rename', 'leave', 'delete'] as const) {
      await pressControl(page, t('moreActions'));
      await pressControl(page, t(`clubs:${action}.action`));
      await saveScreenshot(page, `owner-${action}`);
      await pressControl(page, t('close'));
    }
    await pressControl(
      page,
      t('clubs:removeMember.action', {
        name: LONG_NAME_DRIVERS[1]!.displayName,
      }),
    );
    await saveScreenshot(page, 'owner-remove-member');
    await pressControl(page, t('close'));
    await pressControl(page, t('moreActions'));
    await saveScreenshot(page, 'owner-menu');
  },

  async captureJoinRefusals(context) {
    const page = await openAppAsDriver(context, {
      displayName: 'late_arrival',
      cityId: MONTEVIDEO_ID,
    });
    await pressControl(page, t('drives:links.Clubs'));
    await pressControl(page, /Prado Classics/);
    const club = await page.evaluate(async query => {
      const { apiClient } = window.hexmilePreview.services;
      const { clubs } = await apiClient.sendRequest('searchClubs', {
        query: { query },
      });
      return apiClient.sendRequest('getClub', {
        params: { clubId: clubs[0]!.id },
      });
    }, 'Prado Classics');

    for (const [joinRefusal, memberCount] of [
      ['club_full', MAX_CLUB_MEMBERS],
      ['removed_from_club', club.memberCount],
    ] as const) {
      await stubResponse(page, 'getClub', {
        ...club,
        joinRefusal,
        memberCount,
      });
      await waitForText(page, t(`clubs:joinRefusals.${joinRefusal}.title`));
      await context.saveScreenshot(page, joinRefusal.replaceAll('_', '-'));
    }
  },

  async captureNewDriver(context) {
    const { saveScreenshot } = context;
    const page = await openAppAsDriver(context, {
      displayName: 'free_agent',
      cityId: MONTEVIDEO_ID,
    });
    await pressControl(page, t('drives:links.Clubs'));
    await saveScreenshot(page, 'no-club');
    await pressControl(page, /Prado Classics/);
    await saveScreenshot(page, 'join');
    await pressControl(page, t('back'));

    await stubResponse(page, 'searchClubs', { clubs: [], ownClub: null });
    await saveScreenshot(page, 'empty');
    await page.unrouteAll();
    await fillField(page, t('clubs:search'), 'zeppelin');
    await waitForText(page, t('clubs:noResults.title'));
    await saveScreenshot(page, 'search-no-results');

    await pressControl(page, t('clubs:newClub'));
    await saveScreenshot(page, 'create');
    await saveAccessStates(context, page, 'create');
    await fillField(page, t('clubs:form.name'), 'Prado Classics');
    await pressControl(page, t('clubs:create.submit'));
    await waitForText(page, t('account:errors.club_name_taken'));
    await saveScreenshot(page, 'create-name-taken');
    await fillField(page, t('clubs:form.name'), 'Sunday Drivers');
    await setOnline(page, false);
    await pressControl(page, t('clubs:create.submit'));
    await saveScreenshot(page, 'create-offline');
  },
};
