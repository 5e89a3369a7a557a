import { t } from 'i18next';
import type { HeadToHeadStatistics } from '../../common/api';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { fillField } from './accountActions';
import { LONG_NAME_DRIVERS } from './extremeValues';
import type { ScenarioContext, Scenarios } from './scenario';
import {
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
    const { saveScreenshot } = context;
    const page = await openFriends(context);
    await saveScreenshot(page, 'list');
    await saveServerStates(context, page, 'list', 'listFriends');

    await stubResponse(page, 'listFriends', {
      incomingRequests: LONG_NAME_DRIVERS.slice(0, 2),
      friends: LONG_NAME_DRIVERS.slice(2, 4),
      outgoingRequests: LONG_NAME_DRIVERS.slice(4),
    });
    await saveScreenshot(page, 'long-names');
    await stubResponse(page, 'getFriendRelation', { relation: 'outgoing' });
    await pressControl(page, /kilometerfresser/);
    await saveScreenshot(page, 'sent-request');
    await pressControl(page, t('close'));
    await stubResponse(page, 'listFriends', {
      incomingRequests: [],
      friends: [],
      outgoingRequests: [],
    });
    await saveScreenshot(page, 'empty');

    await fillField(page, t('friends:search'), 't');
    await waitForText(page, t('friends:sections.results'));
    await saveScreenshot(page, 'search');
    await fillField(page, t('friends:search'), 'zeppelin');
    await waitForText(page, t('friends:noResults.title'));
    await saveScreenshot(page, 'search-no-results');
  },

  async captureRequestPages({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await stubResponse(page, 'listFriends', {
      incomingRequests: LONG_NAME_DRIVERS.slice(0, 3),
      incomingRequestCount: 5000,
      friends: LONG_NAME_DRIVERS.slice(3),
      outgoingRequests: [],
    });
    await waitForText(page, '99+');
    await saveScreenshot(page, 'request-badge');
    await pressControl(page, new RegExp(`^${t('drives:links.Friends')}`));
    await waitForText(page, t('leaderboards:showMore'));
    await saveScreenshot(page, 'request-pages');
  },

  async captureHeadToHead(context) {
    const { saveScreenshot } = context;
    const page = await openFriends(context);
    await pressControl(page, /detour/);
    await saveScreenshot(page, 'head-to-head');
    await saveServerStates(context, page, 'head-to-head', 'getHeadToHead');

    await pressControl(page, t('moreActions'));
    await saveScreenshot(page, 'head-to-head-menu');
    await pressControl(page, t('friends:removal.action'));
    await setOnline(page, false);
    await pressControl(page, t('friends:removal.confirm'));
    await saveScreenshot(page, 'removal-offline');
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
    await saveScreenshot(page, 'head-to-head-miles');
    await stubHeadToHead(0, 0);
    await saveScreenshot(page, 'head-to-head-empty');
    await stubError(page, 'getHeadToHead', 'not_friends');
    await saveScreenshot(page, 'head-to-head-not-friends');
  },
};
