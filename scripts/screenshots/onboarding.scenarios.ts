import { t } from 'i18next';
import {
  isPermissionStep,
  listSteps,
} from '../../src/features/onboarding/utils/onboardingSteps';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { switchToIos } from './permissions.scenarios';
import type { Scenarios } from './scenario';

export const scenarios: Scenarios = {
  async captureSteps({ openApp, saveScreenshot }) {
    const page = await openApp('fresh');
    for (const [index, step] of listSteps('android').entries()) {
      await waitForText(page, t(`onboarding:steps.${step}.message`));
      await saveScreenshot(page, `step-${index + 1}`);
      if (step !== 'account') {
        await pressControl(
          page,
          isPermissionStep(step)
            ? t(`permissions:requirements.${step}.request`)
            : t('onboarding:continue'),
        );
      }
    }
  },

  async captureIosLastStep({ openApp, saveScreenshot }) {
    const page = await openApp('fresh');
    await switchToIos(page);
    // The mounted screen keeps the steps of Android.
    for (const step of listSteps('android').slice(0, -1)) {
      await waitForText(page, t(`onboarding:steps.${step}.message`));
      await pressControl(page, t('onboarding:continue'));
    }
    await waitForText(page, t('permissions:forceQuitWarning'));
    await saveScreenshot(page, 'last-step-ios');
  },

  async captureDeclined({ openApp, saveScreenshot }) {
    const page = await openApp('fresh');
    for (const button of [
      'continue',
      'continue',
      'continue',
      'skip',
    ] as const) {
      await pressControl(page, t(`onboarding:${button}`));
    }
    await waitForText(page, t('permissions:detection.manual.description'));
    await saveScreenshot(page, 'declined');
  },
};
