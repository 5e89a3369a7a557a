import { cellToLatLng } from 'h3-js';
import type { Page } from 'playwright-core';
import { offsetCoordinate } from '../../../common/geo';
import { computeMetersPerPoint } from '../../../src/domain/geometry/mercator';
import { en } from '../../../src/i18n/locales/en';
import { DISTRICT_ZOOM } from '../../../src/services/territory/cameraTargets';
import { sizes, spacing } from '../../../src/shared/constants/theme';
import { pressControl } from './pageActions';

/** Keeps the position marker from covering the cell, in points. */
const MARKER_OFFSET = 90;

/** Centres the season or all-time tab beside `cellId` with the locate button, and taps the cell. */
export async function pressTerritoryCell(
  page: Page,
  cellId: string,
  locateLabel = en.territory.locate,
): Promise<void> {
  const [latitude, longitude] = cellToLatLng(cellId);
  const offsetM =
    MARKER_OFFSET * computeMetersPerPoint(latitude, DISTRICT_ZOOM);
  await page.evaluate(
    coordinate => {
      window.hexmilePreview.platform.foregroundLocation.coordinate = coordinate;
    },
    offsetCoordinate({ latitude, longitude }, -offsetM, 0),
  );
  await pressControl(page, locateLabel);

  const tabs = (await page.getByRole('tablist').boundingBox())!;
  const panel = (await page.getByTestId('territory-panel').boundingBox())!;
  const mapTop = tabs.y + tabs.height + spacing.sm + sizes.touchTarget;
  await page.mouse.click(
    panel.x + panel.width / 2 + MARKER_OFFSET,
    (mapTop + panel.y) / 2,
  );
}
