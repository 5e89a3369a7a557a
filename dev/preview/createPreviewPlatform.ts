import { getAdapter } from 'axios';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { DeviceLocale } from '../../src/shared/types/device';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeAppleSignInButton } from '../fakes/FakeAppleSignInButton';
import { MapLibreMapView } from '../fakes/map/MapLibreMapView';
import { SqlJsExecutor } from '../fakes/SqlJsExecutor';
import { SvgGradientView } from '../fakes/SvgGradientView';
import { restoreStores } from '../installation/installationSnapshot';
import { PreviewClock } from './PreviewClock';
import { PreviewSafeAreaProvider } from './PreviewSafeAreaProvider';
import type { PreviewState } from './previewStorage';
import { renderViewToPng } from './renderViewToPng';
import { selectBrowserFiles } from './selectBrowserFiles';

export type PreviewPlatform = Awaited<ReturnType<typeof createPreviewPlatform>>;

function readBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    countryCode: new Intl.Locale(locale).maximize().region ?? 'US',
    uses24HourClock: !hour12,
  };
}

/** Returns the fakes, connected to the browser and filled with `state`. */
export async function createPreviewPlatform({
  databaseBytes,
  device,
}: PreviewState) {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const platform = createFakePlatform({
    clock: new PreviewClock(device.clockOffsetMs),
    sqlExecutor: new SqlJsExecutor(new sqlJs.Database(databaseBytes)),
    httpAdapter: getAdapter('xhr'),
  });
  restoreStores(platform, device.stores);
  Object.assign(platform.driveSensor.state, device.sensorState);

  platform.imageCapture.renderImage = renderViewToPng;
  platform.filePicker.selectFiles = async () => {
    const files = await selectBrowserFiles({ multiple: true });
    return Promise.all(
      files.map(async file => ({
        name: file.name,
        bytes: new Uint8Array(await file.arrayBuffer()),
      })),
    );
  };
  document.addEventListener('visibilitychange', () =>
    platform.appLifecycle.setForeground(!document.hidden),
  );
  const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion)');

  return {
    ...platform,
    animationSupport: {
      hasNativeDriver: false,
      isMotionReduced: () => reducedMotionQuery.matches,
    },
    deviceLocale: readBrowserLocale(),
    webBrowser: {
      async openUrl(url: string) {
        window.open(url);
      },
    },
    AppleSignInButton: FakeAppleSignInButton,
    GradientView: SvgGradientView,
    MapView: MapLibreMapView,
    SafeAreaProvider: PreviewSafeAreaProvider,
  };
}
