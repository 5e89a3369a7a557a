import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { DriveUpload, ProfileInput } from '../../common/api';
import { runInAsyncAct } from './actScope';
import {
  createTestDriver,
  MONTEVIDEO_CITY_ID,
  type TestApiServer,
  type TestDriver,
} from './apiTestDrivers';
import type { TestPlatform } from './createTestPlatform';
import { pressControl, renderApp } from './renderApp';

export const BUENOS_AIRES_CITY_ID = '3435910';

/** Launches the app and follows one of the home screen's links. */
export async function openHomeLink(
  platform: TestPlatform,
  linkName: 'Leaderboards' | 'Friends' | 'Clubs',
) {
  const services = await renderApp(platform);
  await pressControl(new RegExp(`^${linkName}`));
  return services;
}

export async function createDriverWithDrive(
  server: TestApiServer,
  displayName: string,
  drive: Partial<DriveUpload>,
  profile?: Partial<ProfileInput>,
): Promise<TestDriver> {
  const driver = await createTestDriver(server, displayName, profile);
  await driver.uploadDrive(drive);
  return driver;
}

export function getLabel(element: { props: Record<string, unknown> }): string {
  return String(
    element.props.accessibilityLabel ?? element.props['aria-label'],
  ).replaceAll('\u00A0', ' ');
}

function queryPinnedRow() {
  const container = screen.queryByTestId('own-row');
  return container && within(container).getByRole('button');
}

/** Returns the accessibility labels of the podium and the rendered rows, ordered by rank. */
export function listRankedLabels(): string[] {
  const pinnedRow = queryPinnedRow();
  return screen
    .queryAllByLabelText(/^Rank \d/)
    .filter(row => row !== pinnedRow)
    .map(getLabel)
    .sort((first, second) =>
      first.localeCompare(second, 'en', { numeric: true }),
    );
}

export function getPinnedRowLabel(): string | null {
  const pinnedRow = queryPinnedRow();
  return pinnedRow && getLabel(pinnedRow);
}

export async function pullToRefresh(): Promise<void> {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
  await runInAsyncAct(() => refreshControl.props.onRefresh());
}

/** Presses the button named `name` twice, without a render in between. */
export async function doubleTapButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await runInAsyncAct(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function selectMenuItem(name: string): Promise<void> {
  await pressControl('More actions');
  await pressControl(name);
}

/** Returns the `params` that address the new club. */
export async function createClub(
  owner: TestDriver,
  name: string,
  cityId = MONTEVIDEO_CITY_ID,
) {
  const club = await owner.sendRequest('createClub', {
    body: { name, cityId },
  });
  return { clubId: club.id };
}
