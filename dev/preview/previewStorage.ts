import { clear, createStore, entries, setMany } from 'idb-keyval';
import { logRejection } from '../../src/shared/utils/logError';
import type { SensorSample } from '../../src/shared/types/sensorSample';
import type { FakeDriveSensorState } from '../fakes/FakeDriveSensor';
import {
  captureStores,
  type InstallationSnapshot,
  type StoresSnapshot,
} from '../installation/installationSnapshot';
import type { PreviewPlatform } from './createPreviewPlatform';
import type { DrivePlayer } from './DrivePlayer';

/** Each member is one IndexedDB entry, so that a small change does not rewrite the large ones. */
export interface PreviewState {
  databaseBytes: Uint8Array;
  playbackSamples: SensorSample[];
  device: {
    stores: StoresSnapshot;
    clockOffsetMs: number;
    sensorState?: FakeDriveSensorState;
  };
}

const SAVE_INTERVAL_MS = 250;

export const INSTALLATION_NAME = new URLSearchParams(
  window.location.search,
).has('fresh')
  ? 'fresh'
  : 'sample';

const browserStore = createStore(`hexmile-${INSTALLATION_NAME}`, 'state');

async function downloadInitialState(): Promise<PreviewState> {
  const response = await fetch(`/dev/installations/${INSTALLATION_NAME}`);
  const snapshot: InstallationSnapshot = await response.json();
  return {
    databaseBytes: Uint8Array.from(atob(snapshot.databaseBase64), character =>
      character.charCodeAt(0),
    ),
    playbackSamples: [],
    device: { stores: snapshot.stores, clockOffsetMs: 0 },
  };
}

export async function loadPreviewState(): Promise<PreviewState> {
  const storedEntries = await entries(browserStore);
  return storedEntries.length > 0
    ? Object.fromEntries(storedEntries)
    : downloadInitialState();
}

/** Returns a function that stops saving and deletes the saved state. */
export function savePreviewContinuously(
  platform: PreviewPlatform,
  player: DrivePlayer,
): () => Promise<void> {
  const { clock, driveSensor, sqlExecutor } = platform;
  let savedWriteCount: number | undefined;
  let savedSamples: SensorSample[] | undefined;

  async function saveChanges() {
    if (sqlExecutor.isInTransaction) {
      return;
    }
    const changes: Partial<PreviewState> = {
      device: structuredClone({
        stores: captureStores(platform),
        clockOffsetMs: clock.offsetMs,
        sensorState: driveSensor.state,
      }),
    };
    if (sqlExecutor.writeCount !== savedWriteCount) {
      savedWriteCount = sqlExecutor.writeCount;
      changes.databaseBytes = sqlExecutor.sqlJsDatabase.export();
    }
    if (player.samples !== savedSamples) {
      savedSamples = player.samples;
      changes.playbackSamples = player.samples;
    }
    // One transaction keeps the journal consistent with the database's cursor.
    await setMany(Object.entries(changes), browserStore);
  }

  const timer = setInterval(
    () => logRejection('Saving the preview state', saveChanges()),
    SAVE_INTERVAL_MS,
  );
  return () => {
    clearInterval(timer);
    return clear(browserStore);
  };
}
