import { t } from 'i18next';
import type { Page } from 'playwright-core';
import type { FakeDeviceState } from '../../dev/fakes/FakeDriveSensor';
import {
  createPermissionStatuses,
  type PermissionStatuses,
} from '../../dev/fakes/FakePermissions';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import type { Scenarios } from './scenario';

/** The differences from a phone that meets every requirement. */
interface PhoneState {
  statuses?: Partial<PermissionStatuses>;
  device?: Partial<FakeDeviceState>;
}

const DEFAULT_DEVICE_STATE = {
  isLocationEnabled: true,
  isBatterySaverOn: false,
  isBackgroundRestricted: false,
  isBatteryOptimized: false,
  wasCaptureRefused: false,
};

const PHONE_STATES = {
  'location-off': { device: { isLocationEnabled: false } },
  'location-denied': { statuses: { locationWhenInUse: 'denied' } },
  'location-blocked': { statuses: { locationWhenInUse: 'blocked' } },
  'approximate-denied': { statuses: { preciseLocation: 'denied' } },
  'approximate-blocked': { statuses: { preciseLocation: 'blocked' } },
  'always-denied': { statuses: { locationAlways: 'denied' } },
  'always-blocked': { statuses: { locationAlways: 'blocked' } },
  'motion-denied': { statuses: { motion: 'denied' } },
  'motion-blocked': { statuses: { motion: 'blocked' } },
  'motion-unavailable': { statuses: { motion: 'unavailable' } },
  'background-restricted': { device: { isBackgroundRestricted: true } },
  'battery-saver': { device: { isBatterySaverOn: true } },
} satisfies Record<string, PhoneState>;

function applyPhoneState(
  page: Page,
  { statuses, device }: PhoneState,
): Promise<void> {
  return page.evaluate(
    state => {
      const { platform, services } = window.hexmilePreview;
      platform.permissions.statuses = state.statuses;
      platform.driveSensor.setDeviceState(state.device);
      return services.refreshPermissions();
    },
    {
      statuses: { ...createPermissionStatuses('granted'), ...statuses },
      device: { ...DEFAULT_DEVICE_STATE, ...device },
    },
  );
}

export function switchToIos(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.hexmilePreview.platform.permissions.operatingSystem = 'ios';
  });
}

async function openChecklist(page: Page): Promise<void> {
  await pressControl(page, t('drives:settings'));
  await pressControl(page, new RegExp(`^${t('permissions:checklist.title')}`));
  await waitForText(page, t('permissions:requirements.motion.name'));
}

export const scenarios: Scenarios = {
  async captureBanners({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await waitForText(page, t('permissions:detection.on.label'));
    await saveScreenshot(page, 'granted');
    for (const [name, state] of Object.entries(PHONE_STATES)) {
      await applyPhoneState(page, state);
      await saveScreenshot(page, name);
    }

    await switchToIos(page);
    await applyPhoneState(page, PHONE_STATES['motion-blocked']);
    await saveScreenshot(page, 'motion-blocked-ios');

    await page.evaluate(() =>
      window.hexmilePreview.services.permissionStore.setState({
        hasRefreshError: true,
      }),
    );
    await saveScreenshot(page, 'refresh-error');
  },

  async captureBackgroundLimits({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await applyPhoneState(page, { device: { wasCaptureRefused: true } });
    await waitForText(
      page,
      t('permissions:requirements.backgroundStart.title'),
    );
    await saveScreenshot(page, 'start-refused');

    await applyPhoneState(page, { device: { isBatteryOptimized: true } });
    await openChecklist(page);
    await saveScreenshot(page, 'checklist-battery-optimized');
  },

  async captureIosChecklist({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await switchToIos(page);
    await openChecklist(page);
    await saveScreenshot(page, 'checklist-ios');
  },

  async captureSheets({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await openChecklist(page);
    await saveScreenshot(page, 'checklist-granted');

    await applyPhoneState(page, PHONE_STATES['location-blocked']);
    await saveScreenshot(page, 'checklist-blocked');

    await pressControl(page, t('close'));
    await saveScreenshot(page, 'settings-blocked');

    await pressControl(page, t('settings:autoDetect'), 'switch');
    await pressControl(page, t('back'));
    await pressControl(page, t('recording:start'));
    await saveScreenshot(page, 'start-blocked');
  },
};
