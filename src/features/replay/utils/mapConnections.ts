import type { MapCommands } from '../../../shared/map/hooks/useMapCommands';
import type { Unsubscribe } from '../../../shared/types/subscription';
import type { Replay } from './buildReplay';
import {
  selectHasEnded,
  selectIsAdvancing,
  type PlaybackState,
  type PlaybackStore,
} from './playbackStore';
import { advancePosition } from './replayTiming';
import { sampleCamera, sampleCar } from './sampleReplay';

/** The map interpolates the camera natively between updates. */
const CAMERA_UPDATE_INTERVAL_MS = 100;
/** Longer than the interval, so that the camera keeps moving when an update is late. */
const CAMERA_TRANSITION = {
  durationMs: 2 * CAMERA_UPDATE_INTERVAL_MS,
  easing: 'linear',
} as const;
const OVERVIEW_TRANSITION_MS = 1800;

interface ReplayConnection {
  replay: Replay;
  playbackStore: PlaybackStore;
  getMap(): MapCommands | null;
}

/** Moves the marker and reveals the route as the playback position changes. */
export function connectCar({
  replay,
  playbackStore,
  getMap,
}: ReplayConnection): Unsubscribe {
  function updateCar({ position }: PlaybackState) {
    const { coordinate, routeFraction } = sampleCar(replay, position);
    getMap()?.setProgress(routeFraction);
    getMap()?.setMarker(position < 1 ? coordinate : null);
  }

  updateCar(playbackStore.getState());
  return playbackStore.subscribe(updateCar);
}

/** Makes the camera follow the car, and show the whole route once the replay has ended. */
export function connectChaseCamera({
  replay,
  playbackStore,
  getMap,
}: ReplayConnection): Unsubscribe {
  let nextUpdatePosition = 0;

  function jumpToCar({ position }: PlaybackState) {
    getMap()?.setCamera(sampleCamera(replay, position));
    nextUpdatePosition = position;
  }

  function followCar({ position, speed }: PlaybackState) {
    const targetPosition = advancePosition(
      position,
      CAMERA_TRANSITION.durationMs,
      speed,
    );
    getMap()?.setCamera(
      sampleCamera(replay, targetPosition),
      CAMERA_TRANSITION,
    );
    nextUpdatePosition = advancePosition(
      position,
      CAMERA_UPDATE_INTERVAL_MS,
      speed,
    );
  }

  function updateCamera(state: PlaybackState, previousState: PlaybackState) {
    if (selectHasEnded(state)) {
      if (!selectHasEnded(previousState)) {
        getMap()?.showTarget({ bounds: replay.bounds }, OVERVIEW_TRANSITION_MS);
      }
    } else if (
      !selectIsAdvancing(state) ||
      state.position < previousState.position
    ) {
      jumpToCar(state);
    } else if (
      state.position >= nextUpdatePosition ||
      state.speed !== previousState.speed
    ) {
      followCar(state);
    }
  }

  if (!selectHasEnded(playbackStore.getState())) {
    jumpToCar(playbackStore.getState());
  }
  return playbackStore.subscribe(updateCamera);
}
