import { t } from 'i18next';
import { MAX_CLUB_MEMBERS, type Club } from '../../common/api';
import { computeAreaM2 } from '../../common/cells';
import { getSeasonId } from '../../common/seasons';
import { MONTEVIDEO_ID } from '../../dev/backend/seed/sampleDrivers';
import {
  pressControl,
  setOnline,
} from '../../test/support/browser/pageActions';
import { fillField, openAppAsDriver } from './accountActions';
import { LONG_NAME_CITIES, LONG_NAME_DRIVERS } from './extremeValues';
import type { Scenarios } from './scenario';
import {
  createScreenCapture,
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
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:links.Clubs'));
    await captureScreen('list', 'Cerro Night Shift');
    await saveServerStates(context, page, 'list', 'searchClubs');

    await pressControl(page, t('clubs:newClub'));
    await captureScreen(
      'create-already-in-club',
      t('clubs:alreadyInClub.createMessage'),
    );
    await pressControl(page, t('back'));
    await pressControl(page, /Cerro Night Shift/);
    await captureScreen('other-club', 'nightowl');
    await pressControl(page, t('clubs:alreadyInClub.action'));
    await captureScreen('club', 'lateapex');
    await saveServerStates(context, page, 'club', 'getClub');
    await pressControl(page, t('clubs:club.tabs.members'), 'tab');
    await captureScreen('members', t('clubs:club.owner'));
    await stubError(page, 'getClub', 'not_found');
    await captureScreen('club-deleted', t('clubs:club.notFound.title'));
  },

  async captureOwner(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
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
    await captureScreen('long-names', LARGE_CLUB.name);
    await pressControl(page, new RegExp(LARGE_CLUB.name));
    await captureScreen('club-empty', t('leaderboards:empty.title'));
    await pressControl(page, t('clubs:club.tabs.members'), 'tab');
    await captureScreen('owner-members', t('clubs:club.owner'));

    for (const action of ['rename', 'leave', 'delete'] as const) {
      await pressControl(page, t('moreActions'));
      await pressControl(page, t(`clubs:${action}.action`));
      await captureScreen(
        `owner-${action}`,
        t(action === 'rename' ? 'save' : 'cancel'),
      );
      await pressControl(page, t('close'));
    }
    await pressControl(
      page,
      t('clubs:removeMember.action', {
        name: LONG_NAME_DRIVERS[1]!.displayName,
      }),
    );
    await captureScreen('owner-remove-member', t('clubs:removeMember.message'));
    await pressControl(page, t('close'));
    await pressControl(page, t('moreActions'));
    await captureScreen('owner-menu', t('clubs:delete.action'));
  },

  async captureStandings(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:links.Leaderboards'));
    await pressControl(page, t('leaderboards:clubStandings'));
    await captureScreen('standings', 'Cerro Night Shift');
    await saveServerStates(context, page, 'standings', 'getClubStandings');

    await pressControl(page, t('leaderboards:scopes.world'), 'tab');
    await captureScreen('standings-world', t('clubs:sections.allCities'));
    const ownRow = { ...LARGE_CLUB, rank: 2 };
    const rivalRow = {
      ...LARGE_CLUB,
      id: 'rival',
      rank: 1,
      cellCount: 999_999,
    };
    const standings = {
      seasonId: getSeasonId(Date.now()),
      city: null,
      rows: [rivalRow, ownRow],
      ownRow: null,
      rivalRow: null,
      nextOffset: null,
    };
    await stubResponse(page, 'getClubStandings', {
      ...standings,
      ownRow,
      rivalRow,
    });
    await captureScreen('standings-long-names', LARGE_CLUB.name);
    await stubResponse(page, 'getClubStandings', standings);
    await captureScreen('standings-no-club', t('clubs:standings.findClub'));
    await stubResponse(page, 'getClubStandings', { ...standings, rows: [] });
    await captureScreen('standings-empty', t('clubs:standings.empty.title'));
  },

  async captureJoinRefusals(context) {
    const page = await openAppAsDriver(context, {
      displayName: 'late_arrival',
      cityId: MONTEVIDEO_ID,
    });
    const captureScreen = createScreenCapture(context, page);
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
      await captureScreen(
        joinRefusal.replaceAll('_', '-'),
        t(`clubs:joinRefusals.${joinRefusal}.title`),
      );
    }
  },

  async captureNewDriver(context) {
    const page = await openAppAsDriver(context, {
      displayName: 'free_agent',
      cityId: MONTEVIDEO_ID,
    });
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, t('drives:links.Clubs'));
    await captureScreen('no-club', 'Prado Classics');
    await pressControl(page, /Prado Classics/);
    await captureScreen('join', t('clubs:club.topDrivers'));
    await pressControl(page, t('back'));

    await stubResponse(page, 'searchClubs', { clubs: [], ownClub: null });
    await captureScreen('empty', t('clubs:empty.title'));
    await page.unrouteAll();
    await fillField(page, t('clubs:search'), 'zeppelin');
    await captureScreen('search-no-results', t('clubs:noResults.title'));

    await pressControl(page, t('clubs:newClub'));
    await captureScreen('create', t('clubs:form.cityHint'));
    await saveAccessStates(context, page, 'create');
    await fillField(page, t('clubs:form.name'), 'Prado Classics');
    await pressControl(page, t('clubs:create.submit'));
    await captureScreen(
      'create-name-taken',
      t('account:errors.club_name_taken'),
    );
    await fillField(page, t('clubs:form.name'), 'Sunday Drivers');
    await setOnline(page, false);
    await pressControl(page, t('clubs:create.submit'));
    await captureScreen('create-offline', t('account:errors.network_error'));
  },
};
