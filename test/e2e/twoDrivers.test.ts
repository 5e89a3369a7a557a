import { latLngToCell } from 'h3-js';
import type { Page } from 'playwright-core';
import { CELL_RESOLUTION } from '../../common/cells';
import { offsetCoordinate } from '../../common/geo';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { openSignedInApp } from '../support/browser/openSignedInApp';
import {
  pressControl,
  recordSamples,
  waitForText,
} from '../support/browser/pageActions';
import { pressTerritoryCell } from '../support/browser/pressTerritoryCell';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';

const getEnvironment = setUpBrowserEnvironment();

const CROSSING = { latitude: -34.89, longitude: -56.18 };
const CROSSING_CELL_ID = latLngToCell(
  CROSSING.latitude,
  CROSSING.longitude,
  CELL_RESOLUTION,
);
const CLUB_NAME = 'Night Shift';

function waitForLabel(page: Page, label: string | RegExp): Promise<void> {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();
}

async function goBack(page: Page, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index++) {
    await pressControl(page, 'Back');
  }
}

/** CROSSING is the middle of the drive, outside the privacy zones of its ends. */
async function driveThroughCrossing(
  page: Page,
  distanceM: number,
  headingDeg: 0 | 90,
): Promise<void> {
  const origin =
    headingDeg === 0
      ? offsetCoordinate(CROSSING, 0, -distanceM / 2)
      : offsetCoordinate(CROSSING, -distanceM / 2, 0);
  const { samples } = buildDrive(
    [
      driveStraight({ distanceM, speedKmh: 50 }),
      standStill({ durationS: 240 }),
    ],
    { origin, headingDeg },
  );
  const [uploadResponse] = await Promise.all([
    page.waitForResponse(/\/drives$/),
    recordSamples(page, samples),
  ]);
  expect(uploadResponse.ok()).toBe(true);
}

/** Opens the inviter's last shared link in a browser, and passes its button's link to the invitee's app. */
async function followInvitation(
  inviter: Page,
  invitee: Page,
  expectedHeadline: string,
): Promise<void> {
  const sharedText = await inviter.evaluate(() =>
    window.hexmilePreview.platform.shareSheet.sharedTexts.at(-1)!,
  );
  const landingPage = await invitee.context().newPage();
  await landingPage.goto(
    new URL(sharedText.split(' ').at(-1)!, invitee.url()).href,
  );
  await waitForText(landingPage, expectedHeadline);
  const appUrl = await landingPage
    .getByRole('link', { name: 'Open in Hexmile' })
    .getAttribute('href');
  await landingPage.close();
  await invitee.evaluate(
    url => window.hexmilePreview.platform.appLinks.openUrl(url),
    appUrl!,
  );
}

async function createFriendship(ana: Page, bruno: Page): Promise<void> {
  await pressControl(ana, 'Friends');
  await pressControl(ana, 'Invite a friend');
  await goBack(ana);

  await followInvitation(ana, bruno, 'ana challenges you');
  await pressControl(bruno, 'Add friend');
  await waitForText(bruno, 'Waiting for ana');
  await goBack(bruno);

  await pressControl(ana, /^Friends/);
  await pressControl(ana, 'Accept bruno');
  await waitForText(ana, 'Your friends');

  await pressControl(bruno, 'Friends');
  await waitForText(bruno, 'Your friends');
  await Promise.all([goBack(ana), goBack(bruno)]);
}

async function createSharedClub(ana: Page, bruno: Page): Promise<void> {
  await pressControl(ana, 'Clubs');
  await pressControl(ana, 'Start a club');
  await ana.getByLabel('Club name').fill(CLUB_NAME);
  await pressControl(ana, 'Create club');
  await waitForText(ana, 'You own this club');
  await pressControl(ana, 'Invite to the club');
  await goBack(ana);

  await followInvitation(ana, bruno, `Hold the map with ${CLUB_NAME}`);
  await pressControl(bruno, 'Join club');
  await waitForLabel(bruno, 'Members, 2');

  await pressControl(ana, new RegExp(CLUB_NAME));
  await waitForLabel(ana, 'Members, 2');
  await Promise.all([goBack(ana, 2), goBack(bruno)]);
}

async function readCrossingCellPanel(page: Page): Promise<string | null> {
  await pressControl(page, 'Territory');
  await waitForText(page, 'Tap a cell to see who holds it.');
  await pressTerritoryCell(page, CROSSING_CELL_ID);
  await waitForText(page, /^Held by/);
  const panelText = await page.getByTestId('territory-panel').textContent();
  await goBack(page);
  return panelText;
}

/** Opens the head-to-head from the friend's entry on the city's area board. */
async function readDistanceComparison(
  page: Page,
  friendLabel: RegExp,
): Promise<string | null> {
  await pressControl(page, 'Leaderboards');
  await pressControl(page, friendLabel);
  return page.getByLabel(/^Distance, You/).getAttribute('aria-label');
}

it('shows a friendship, a club and a cell takeover on the phones of both drivers', async () => {
  const [ana, bruno] = await Promise.all([
    openSignedInApp(getEnvironment(), 'ana'),
    openSignedInApp(getEnvironment(), 'bruno'),
  ]);
  await createFriendship(ana, bruno);
  await createSharedClub(ana, bruno);

  await driveThroughCrossing(ana, 2000, 0);
  await driveThroughCrossing(bruno, 4000, 90);

  const [anaPanel, brunoPanel] = await Promise.all(
    [ana, bruno].map(readCrossingCellPanel),
  );
  expect(anaPanel).toMatch(/Held by a clubmate.*bruno/);
  expect(brunoPanel).toMatch(/Held by you/);

  const [anaComparison, brunoComparison] = await Promise.all([
    readDistanceComparison(ana, /^Rank 1, bruno/),
    readDistanceComparison(bruno, /^Rank 2, ana/),
  ]);
  expect(anaComparison).toMatch(/You 2.0\skm, bruno 4.0\skm/);
  expect(brunoComparison).toMatch(/You 4.0\skm, ana 2.0\skm/);
});
