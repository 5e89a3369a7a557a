import { t } from 'i18next';
import type { HeadToHeadStatistics } from '../../common/api';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { fillField } from './accountActions';
import { CHAMPION_DETAILS, LONG_NAME_DRIVERS } from './extremeValues';
import type { ScenarioContext, Scenarios } from './scenario';
import {
  createScreenCapture,
  readProfile,
  saveServerStates,
  saveSettings,
  stubError,
  stubResponse,
} from './serverStates';

async function openFriends({ openApp }: ScenarioContext) {
  const page = await openApp('sample');
  await pressControl(page, new RegExp(`^${t('drives:links.Friends')}`));
  return page;
}

function createStatistics(scale: number): HeadToHeadStatistics {
  return {
    distanceM: scale * 187_654_000,
    driveCount: scale * 1204,
    activeDayCount: Math.sign(scale) * 31,
    areaM2: scale * 312_345_000_000,
    claimedCellCount: scale * 123_456,
    longestRideM: scale * 1_400_000,
    trophyCount: 0,
  };
}

export const scenarios: Scenarios = {
  async captureList(context) {
    const page = await openFriends(context);
    const captureScreen = createScreenCapture(context, page);
    await captureScreen('list', 'detour');
    await saveServerStates(context, page, 'list', 'listFriends');

    await stubResponse(page, 'listFriends', {
      incomingRequests: LONG_NAME_DRIVERS.slice(0, 2),
      friends: LONG_NAME_DRIVERS.slice(2, 4).map(driver => ({
        ...driver,
        season: { cellCount: 123_456, distanceM: 18_765_000 },
      })),
      outgoingRequests: LONG_NAME_DRIVERS.slice(4),
    });
    await captureScreen('long-names', 'María');
    await stubResponse(page, 'getDriver', {
      ...CHAMPION_DETAILS,
      ...LONG_NAME_DRIVERS[4],
      relation: 'outgoing',
    });
    await pressControl(page, /kilometerfresser/);
    await captureScreen('sent-request', t('friends:relations.outgoing'));
    await pressControl(page, t('close'));
    await stubResponse(page, 'listFriends', {
      incomingRequests: [],
      friends: [],
      outgoingRequests: [],
    });
    await captureScreen('empty', t('friends:empty.title'));

    await fillField(page, t('friends:search'), 't');
    await captureScreen('search', t('friends:sections.results'));
    await fillField(page, t('friends:search'), 'zeppelin');
    await captureScreen('search-no-results', t('friends:noResults.title'));
  },

  async captureRequestPages(context) {
    const page = await context.openApp('sample');
    const captureScreen = createScreenCapture(context, page);
    await stubResponse(page, 'listFriends', {
      incomingRequests: LONG_NAME_DRIVERS.slice(0, 3),
      incomingRequestCount: 5000,
      friends: LONG_NAME_DRIVERS.slice(3),
      outgoingRequests: [],
    });
    await captureScreen('request-badge', '99+');
    await pressControl(page, new RegExp(`^${t('drives:links.Friends')}`));
    await captureScreen('request-pages', t('leaderboards:showMore'));
  },

  async captureHeadToHead(context) {
    const page = await openFriends(context);
    const captureScreen = createScreenCapture(context, page);
    await pressControl(page, /detour/);
    await captureScreen(
      'head-to-head',
      t('friends:headToHead.statistics.trophyCount'),
    );
    await saveServerStates(context, page, 'head-to-head', 'getHeadToHead');

    await pressControl(page, t('moreActions'));
    await captureScreen('head-to-head-menu', t('friends:removal.action'));
    await pressControl(page, t('friends:removal.action'));
    await waitForText(page, t('friends:removal.message'));
    await setOnline(page, false);
    await pressControl(page, t('friends:removal.confirm'));
    await captureScreen('removal-offline', t('account:errors.network_error'));
    await pressControl(page, t('cancel'));
    await setOnline(page, true);

    const profile = await readProfile(page);
    const stubHeadToHead = (ownScale: number, friendScale: number) =>
      stubResponse(page, 'getHeadToHead', {
        own: { ...profile, statistics: createStatistics(ownScale) },
        friend: {
          ...LONG_NAME_DRIVERS[0]!,
          statistics: createStatistics(friendScale),
        },
      });
    await saveSettings(page, { units: 'mi' });
    await stubHeadToHead(1, 3);
    await captureScreen('head-to-head-miles', 'Wanderwagon');
    await stubHeadToHead(0, 0);
    await captureScreen('head-to-head-empty', t('friends:headToHead.noDrives'));
    await stubError(page, 'getHeadToHead', 'not_friends');
    await captureScreen(
      'head-to-head-not-friends',
      t('friends:headToHead.notFriends.title'),
    );
  },
};
