import { screen } from '@testing-library/react-native';
import { colors, sizes } from '../../src/shared/constants/theme';
import { createSignedInPlatform } from '../support/createSignedInPlatform';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

it('opens the profile from the avatar', async () => {
  await renderApp((await createSignedInPlatform()).platform);

  await pressControl('Profile');

  expect(await screen.findByText('Ana')).toBeVisible();
});

it.each([
  [
    'granted',
    { backgroundColor: colors.surfaceRaised, minHeight: sizes.touchTarget },
  ],
  ['blocked', { backgroundColor: colors.accent, minHeight: sizes.button }],
] as const)(
  'styles "Start recording" for %s background location',
  async (status, expectedStyle) => {
    const platform = await createTestPlatform();
    platform.permissions.statuses.locationAlways = status;

    await renderApp(platform);

    expect(
      await screen.findByRole('button', { name: 'Start recording' }),
    ).toHaveStyle(expectedStyle);
  },
);
