import { t } from 'i18next';
import type { Page, Route } from 'playwright-core';
import {
  apiRoutes,
  STATUS_BY_ERROR_CODE,
  type ApiErrorCode,
  type Profile,
  type RouteName,
  type RouteResponse,
} from '../../common/api';
import { SERVER_QUERY_KEY } from '../../src/services/api/serverQueries';
import type { Settings } from '../../src/shared/types/settings';
import { setOnline, waitForText } from '../../test/support/browser/pageActions';
import type { ScenarioContext } from './scenario';

/** Returns a function that saves a screenshot of `page` once it shows `expectedText`. */
export function createScreenCapture(
  { saveScreenshot }: ScenarioContext,
  page: Page,
) {
  return async (name: string, expectedText: string | RegExp): Promise<void> => {
    await waitForText(page, expectedText);
    await saveScreenshot(page, name);
  };
}

/** Passes the requests of `routeName` to `handleRequest`, and discards their cached results. */
async function interceptRoute(
  page: Page,
  routeName: RouteName,
  handleRequest: (route: Route) => unknown,
): Promise<void> {
  const pathPattern = apiRoutes[routeName].path.replace(/:\w+/g, '[^/]+');
  await page.route(new RegExp(`/api${pathPattern}(\\?|$)`), handleRequest);
  await page.evaluate(
    queryKey => {
      window.hexmilePreview.services.queryClient.resetQueries({ queryKey });
    },
    [SERVER_QUERY_KEY, routeName],
  );
}

/** Supplies a response that the seeded data cannot produce. */
export function stubResponse<Name extends RouteName>(
  page: Page,
  routeName: Name,
  json: RouteResponse<Name>,
): Promise<void> {
  return interceptRoute(page, routeName, route => route.fulfill({ json }));
}

export function stubError(
  page: Page,
  routeName: RouteName,
  code: ApiErrorCode,
): Promise<void> {
  return interceptRoute(page, routeName, route =>
    route.fulfill({
      status: STATUS_BY_ERROR_CODE[code],
      json: { code, message: code },
    }),
  );
}

export function readProfile(page: Page): Promise<Profile> {
  return page.evaluate(
    () =>
      window.hexmilePreview.services.sessionStore.getState().account!.profile!,
  );
}

export function saveSettings(
  page: Page,
  changes: Partial<Settings>,
): Promise<void> {
  return page.evaluate(
    settings =>
      window.hexmilePreview.services.settingsStore.saveState(settings),
    changes,
  );
}

/** Captures the top screen in device-only mode and signed out, and then restores its access. */
export async function saveAccessStates(
  context: ScenarioContext,
  page: Page,
  screenName: string,
): Promise<void> {
  const captureScreen = createScreenCapture(context, page);
  await saveSettings(page, { deviceOnly: true });
  await captureScreen(
    `${screenName}-device-only`,
    t('account:access.deviceOnly.remedy'),
  );

  const sessionStore = await page.evaluateHandle(
    () => window.hexmilePreview.services.sessionStore,
  );
  const signedInState = await sessionStore.evaluate(store => store.getState());
  await sessionStore.evaluate(store => store.saveState({ account: null }));
  await saveSettings(page, { deviceOnly: false });
  await captureScreen(
    `${screenName}-signed-out`,
    t('account:access.signedOut.remedy'),
  );
  await sessionStore.evaluate(
    (store, state) => store.saveState(state),
    signedInState,
  );
}

/** Captures the top screen while `routeName` is offline, loading and failing. Removes all stubs. */
export async function saveRequestStates(
  context: ScenarioContext,
  page: Page,
  screenName: string,
  routeName: RouteName,
): Promise<void> {
  const captureScreen = createScreenCapture(context, page);
  await setOnline(page, false);
  await captureScreen(
    `${screenName}-offline`,
    new RegExp(t('account:query.offline', { age: '.+' })),
  );
  await setOnline(page, true);

  // A request stays pending if its handler does not answer it.
  await interceptRoute(page, routeName, () => {});
  await page.getByRole('progressbar').first().waitFor();
  await context.saveScreenshot(page, `${screenName}-loading`, {
    isLoading: true,
  });

  await stubError(page, routeName, 'internal_error');
  await captureScreen(`${screenName}-error`, t('account:query.errorTitle'));

  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Captures each state in which the top screen lacks current data of `routeName`. */
export async function saveServerStates(
  context: ScenarioContext,
  page: Page,
  screenName: string,
  routeName: RouteName,
): Promise<void> {
  await saveRequestStates(context, page, screenName, routeName);
  await saveAccessStates(context, page, screenName);
}
