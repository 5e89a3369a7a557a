import { createAppServices } from '../../src/app/createAppServices';
import type { AppServices } from '../../src/services/appServices';
import {
  createPreviewPlatform,
  type PreviewPlatform,
} from './createPreviewPlatform';
import { DrivePlayer } from './DrivePlayer';
import { loadPreviewState, savePreviewContinuously } from './previewStorage';

export interface Preview {
  platform: PreviewPlatform;
  services: AppServices;
  player: DrivePlayer;
  /** Deletes the stored state and reloads the page. */
  reset(): Promise<void>;
}

declare global {
  interface Window {
    /** For the Chromium tests, the screenshots and the browser's console. */
    hexmilePreview: Preview;
  }
}

/** Starts the simulated car with a manual recording, and parks it when that recording ends. */
function followManualRecordings(
  { recordingStore }: AppServices,
  player: DrivePlayer,
): void {
  recordingStore.subscribe((state, previousState) => {
    const isManual = state.activeDrive?.startMode === 'manual';
    const wasManual = previousState.activeDrive?.startMode === 'manual';
    if (isManual && !wasManual && !player.isPlaying) {
      player.playSelectedRoute();
    } else if (wasManual && !isManual) {
      player.parkCar();
    }
  });
}

export async function createPreview(): Promise<Preview> {
  const state = await loadPreviewState();
  const platform = await createPreviewPlatform(state);
  const services = createAppServices(platform);
  const player = new DrivePlayer(
    platform,
    services.recorder,
    state.playbackSamples,
  );
  followManualRecordings(services, player);
  const deleteSavedState = savePreviewContinuously(platform, player);

  return {
    platform,
    services,
    player,
    async reset() {
      await deleteSavedState();
      window.location.reload();
    },
  };
}
