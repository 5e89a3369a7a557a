import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { runInAsyncAct } from '../../support/actScope';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { pressControl, renderApp } from '../../support/renderApp';

const INTRODUCTION_BUTTONS = ['Continue', 'Continue', 'Continue'];
const PERMISSION_BUTTONS = [
  'Allow location',
  'Allow in the background',
  'Allow motion',
  'Allow notifications',
];

let platform: TestPlatform;

async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) {
    await pressControl(name);
  }
}

async function openFirstPermissionStep(): Promise<void> {
  await renderApp(platform);
  await pressButtons(...INTRODUCTION_BUTTONS);
}

function swipePage(translationX: number): Promise<void> {
  return runInAsyncAct(async () =>
    fireGestureHandler(getByGestureTestId('onboarding-swipe'), [
      { translationX },
    ]),
  );
}

function expectHeading(name: string | RegExp): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

beforeEach(async () => {
  platform = await createTestPlatform({ isFreshInstall: true });
});

it('explains recording, safety, privacy and location before any system prompt', async () => {
  await renderApp(platform);

  for (const heading of [
    /Just drive/,
    /Eyes on the road/,
    /Your routes stay/,
  ]) {
    expectHeading(heading);
    await pressControl('Continue');
  }

  expectHeading(/Your location/);
  expect(platform.permissions.requestedNames).toEqual([]);
});

it('draws an illustration with finite coordinates on every step', async () => {
  await renderApp(platform);

  for (const button of [
    ...INTRODUCTION_BUTTONS,
    ...PERMISSION_BUTTONS,
    'Continue on this device',
  ]) {
    const illustration = screen.getByTestId('step-illustration', {
      includeHiddenElements: true,
    });
    fireEvent(illustration, 'layout', {
      nativeEvent: { layout: { width: 360, height: 240 } },
    });
    const pathData = illustration
      .findAllByType(Path)
      .map(path => path.props.d)
      .join('');
    expect(pathData).toMatch(/^M/);
    expect(pathData).not.toMatch(/NaN|Infinity/);
    await pressControl(button);
  }
});

describe('permissions', () => {
  it('requests location, background location, motion and notifications on Android', async () => {
    await openFirstPermissionStep();

    await pressButtons(...PERMISSION_BUTTONS);

    expect(platform.permissions.requestedNames).toEqual([
      'locationWhenInUse',
      'locationAlways',
      'motion',
      'notifications',
    ]);
    expect(
      screen.getByText('Your next drive records itself.'),
    ).toBeOnTheScreen();
  });

  it('leads to each system prompt except notifications on iOS', async () => {
    platform.permissions.operatingSystem = 'ios';
    await openFirstPermissionStep();
    expect(screen.queryByText('Not now')).toBeNull();

    await pressButtons('Continue', 'Continue', 'Continue');

    expect(platform.permissions.requestedNames).toEqual([
      'locationWhenInUse',
      'locationAlways',
      'motion',
    ]);
    expectHeading(/Ready to roll/);
  });

  it('warns against a force quit once auto-detect is ready on iOS', async () => {
    platform.permissions.operatingSystem = 'ios';
    await openFirstPermissionStep();

    await pressButtons('Continue', 'Continue', 'Continue');

    expect(screen.getByText(/^Don’t swipe Hexmile away/)).toBeOnTheScreen();
  });

  it('ends in manual mode with a banner that survives a restart when location is declined', async () => {
    platform.permissions.answers.locationWhenInUse = 'blocked';
    await openFirstPermissionStep();

    await pressControl('Allow location');
    expect(screen.getByText(/Manual mode for now/)).toBeOnTheScreen();
    await pressControl('Continue on this device');
    await renderApp(platform);

    expect(
      screen.getByText('Hexmile can’t use your location'),
    ).toBeOnTheScreen();
    expect(platform.permissions.requestedNames).toEqual(['locationWhenInUse']);
    expect(platform.driveSensor.mode).toBe('off');
  });

  it.each(['preciseLocation', 'locationAlways', 'motion'] as const)(
    'ends in manual mode when %s is declined',
    async name => {
      platform.permissions.answers[name] = 'denied';
      await openFirstPermissionStep();

      await pressButtons(...PERMISSION_BUTTONS);

      expect(screen.getByText(/Manual mode for now/)).toBeOnTheScreen();
    },
  );

  it('shows no prompt for a skipped step', async () => {
    await openFirstPermissionStep();

    await pressButtons('Allow location', 'Not now', 'Allow motion', 'Not now');

    expect(platform.permissions.requestedNames).toEqual([
      'locationWhenInUse',
      'motion',
    ]);
    expectHeading(/Ready to roll/);
  });

  it('omits the steps of granted, blocked and unavailable permissions', async () => {
    Object.assign(platform.permissions.statuses, {
      locationWhenInUse: 'granted',
      locationAlways: 'blocked',
      motion: 'unavailable',
    });

    await openFirstPermissionStep();

    expectHeading(/A quiet reminder/);
  });
});

describe('completion', () => {
  beforeEach(async () => {
    await openFirstPermissionStep();
    await pressButtons(...PERMISSION_BUTTONS);
  });

  it('opens Drives and starts monitoring after "Continue on this device"', async () => {
    await pressControl('Continue on this device');

    expect(screen.getByText('Auto-detect on')).toBeOnTheScreen();
    expect(platform.driveSensor.mode).toBe('monitoring');
  });

  it('opens sign-in above Drives after "Sign in"', async () => {
    await pressControl('Sign in');
    expectHeading('Sign in');

    await pressControl('Back');

    expectHeading('Drives');
  });

  it('stays on the last step and shows an error if completion cannot be stored', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    platform.keyValueStore.writeError = new Error('Disk full');

    await pressControl('Continue on this device');

    consoleError.mockRestore();
    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expectHeading(/Ready to roll/);
  });
});

describe('navigation', () => {
  it('handles the system back button on every step but the first', async () => {
    await renderApp(platform);
    await pressControl('Continue');

    await runInAsyncAct(async () => platform.backButton.press());

    expectHeading(/Just drive/);
    expect(platform.backButton.press()).toBe(false);
  });

  it('returns to a skipped permission step', async () => {
    await openFirstPermissionStep();

    await pressButtons('Not now', 'Back');

    expectHeading(/Your location/);
  });

  it('changes the step in the direction of a swipe', async () => {
    await renderApp(platform);

    await swipePage(-120);
    expectHeading(/Eyes on the road/);

    await swipePage(120);
    expectHeading(/Just drive/);
  });

  it('does not skip a permission step on a swipe', async () => {
    await openFirstPermissionStep();

    await swipePage(-120);

    expectHeading(/Your location/);
  });
});
