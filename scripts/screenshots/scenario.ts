import type { Page } from 'playwright-core';
import type { DevelopmentBackend } from '../../dev/backend/startDevelopmentBackend';
import type { Installation } from '../../dev/installation/createInstallation';

/** `sample` is the signed-in sample driver. `empty` has finished onboarding and has no drives. */
export type InstallationName = 'sample' | 'empty' | 'fresh';

export interface ScenarioContext {
  /** All scenarios share its seeded data, so one that changes data creates its own account. */
  backend: DevelopmentBackend;
  /** `arrange` edits the stored state before the app starts. */
  openApp(
    name: InstallationName,
    arrange?: (installation: Installation) => Promise<unknown>,
  ): Promise<Page>;
  saveImage(name: string, pngBytes: Uint8Array): Promise<void>;
  /** Waits for maps, and for skeletons and spinners unless `isLoading`, then saves a PNG. */
  saveScreenshot(
    page: Page,
    name: string,
    options?: { isLoading: boolean },
  ): Promise<void>;
}

/**
 * The `scenarios` export of each FEATURE.scenarios.ts. Scenarios find controls with i18next's `t`,
 * which uses the language of the run.
 */
export type Scenarios = Record<
  string,
  (context: ScenarioContext) => Promise<void>
>;
