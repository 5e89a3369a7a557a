import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../common/units';
import { createCellIds, createTestDriver } from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import {
  createClub,
  doubleTapButton,
  getLabel,
  getPinnedRowLabel,
  listRankedLabels,
  openHomeLink,
  pullToRefresh,
  selectMenuItem,
} from '../../support/gameScreens';
import { pressControl } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';
import { typeText } from '../../support/typeText';

const ANA_CELL_IDS = createCellIds(4);

const getServer = setUpBackend();

/** Ana, who is signed in, holds 4 cells. Bruno holds 20. */
async function setUpDrivers() {
  const { server, driver: ana, platform } = await signInOnPlatform(getServer());
  const bruno = await createTestDriver(server, 'Bruno');
  await ana.uploadDrive({ cellIds: ANA_CELL_IDS });
  await bruno.uploadDrive({ cellIds: createCellIds(20, 4) });
  return { server, platform, ana, bruno };
}

/** Opens the page of Night Shift, a club that includes Bruno. */
async function openClubAs(viewerRole: 'owner' | 'member' | 'none') {
  const context = await setUpDrivers();
  const { platform, ana, bruno } = context;
  const [owner, member] = viewerRole === 'owner' ? [ana, bruno] : [bruno, ana];
  const params = await createClub(owner, 'Night Shift');
  if (viewerRole !== 'none') {
    await member.sendRequest('joinClub', { params });
  }
  await openHomeLink(platform, 'Clubs');
  await pressControl(/Night Shift/);
  await screen.findByLabelText(/^Rank 1, Bruno/);
  return { ...context, params };
}

describe('club page', () => {
  it('joins once on a double tap', async () => {
    const { server } = await openClubAs('none');

    await doubleTapButton('Join club');

    await screen.findByLabelText('Cells, 24');
    expect(server.listRequests('joinClub')).toHaveLength(1);
  });

  it('labels one member in the singular', async () => {
    await openClubAs('none');

    expect(screen.getByLabelText('Member, 1')).toBeOnTheScreen();
  });

  it('ranks the driver after joining', async () => {
    await openClubAs('none');

    await pressControl('Join club');

    await waitFor(() =>
      expect(listRankedLabels()).toEqual([
        'Rank 1, Bruno, 2.1 km²',
        'Rank 2, You, 0.4 km²',
      ]),
    );
  });

  it('tells a member of another club to leave it first', async () => {
    const { ana } = await openClubAs('none');
    await createClub(ana, 'Day Shift');

    await pullToRefresh();

    await screen.findByText('Leave Day Shift to join this club.');
    expect(screen.queryByText('Join club')).toBeNull();
  });

  it('tells a removed member when they can rejoin', async () => {
    const { ana, bruno, params } = await openClubAs('member');
    await bruno.sendRequest('removeClubMember', {
      params: { ...params, userId: ana.id },
    });

    await pullToRefresh();

    await screen.findByText(/^You can rejoin next season/);
    expect(screen.queryByText('Join club')).toBeNull();
  });

  it('pins the row of an unranked member', async () => {
    const { platform, bruno } = await openClubAs('member');
    platform.clock.advanceBy(MINUTE_MS);
    await bruno.uploadDrive({ cellIds: ANA_CELL_IDS });

    await pullToRefresh();

    await screen.findByText('Not ranked yet');
    expect(getPinnedRowLabel()).toBe('Not ranked yet, You, 0 km²');
  });

  it('counts a hidden member without naming them', async () => {
    const { server, params } = await openClubAs('member');
    const carla = await createTestDriver(server, 'Carla', { hidePublic: true });
    await carla.sendRequest('joinClub', { params });

    await pressControl('Members', 'tab');
    await pullToRefresh();

    await screen.findByText('1 more member is hidden');
    expect(screen.queryByText('Carla')).toBeNull();
  });

  it('offers a member none of the actions of the owner', async () => {
    await openClubAs('member');

    await pressControl('Members', 'tab');
    await screen.findByText('Owner');
    expect(screen.queryByLabelText(/^Remove/)).toBeNull();
    await pressControl('More actions');
    expect(screen.getAllByLabelText(/ club$/).map(getLabel)).toEqual([
      'Report club',
      'Leave club',
    ]);
  });

  it('leaves the club after confirmation, and returns to the directory', async () => {
    await openClubAs('member');

    await selectMenuItem('Leave club');
    await pressControl('Leave');

    expect(await screen.findByText('1 member · Montevideo')).toBeOnTheScreen();
  });

  it('replaces the cached page after the owner has deleted the club', async () => {
    const { bruno, params } = await openClubAs('member');
    await bruno.sendRequest('deleteClub', { params });

    await pullToRefresh();

    expect(await screen.findByText('This club is gone')).toBeOnTheScreen();
  });
});

describe('club page of the owner', () => {
  it('renames the club', async () => {
    await openClubAs('owner');

    await selectMenuItem('Rename club');
    await typeText('Club name', 'Day Shift');
    await pressControl('Save');

    await screen.findByText('Day Shift');
    await waitFor(() =>
      expect(screen.queryByLabelText('Club name')).toBeNull(),
    );
  });

  it('removes a member, whose cells then stop counting', async () => {
    await openClubAs('owner');

    await pressControl('Members', 'tab');
    await pressControl('Remove Bruno');
    await pressControl('Remove');

    await screen.findByLabelText('Cells, 4');
    expect(screen.queryByText('Bruno')).toBeNull();
  });

  it('names the next owner in the leave confirmation', async () => {
    await openClubAs('owner');

    await selectMenuItem('Leave club');

    expect(
      await screen.findByText(/^Bruno becomes the owner/),
    ).toBeOnTheScreen();
  });

  it('shows the error of a failed deletion, and deletes the club on retry', async () => {
    const { server } = await openClubAs('owner');
    server.refusal = { code: 'internal_error', routeName: 'deleteClub' };

    await selectMenuItem('Delete club');
    await pressControl('Delete');
    await screen.findByText(/^Something went wrong on our side/);
    server.refusal = null;
    await pressControl('Delete');

    expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
  });
});
