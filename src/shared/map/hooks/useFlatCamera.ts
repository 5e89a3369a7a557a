import { useEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { interpolateCoordinate } from '../../../../common/geo';
import {
  computeCenterOffset,
  isSameView,
} from '../../../domain/geometry/camera';
import type { MapCamera } from '../../types/map';
import { startFrameLoop } from '../utils/frameLoop';

/** An interactive flat map is drawn this many points beyond each edge of its view. */
export const OVERSCAN = 96;

const REDRAW_OFFSET = 1.5 * OVERSCAN;
const REDRAW_ZOOM_DIFFERENCE = 0.6;
/** A longer transition would redraw the map on every frame, so the camera jumps instead. */
const MAX_ANIMATED_REDRAW_COUNT = 6;

const easeOut = Easing.out(Easing.cubic);

/** Returns the distance between two cameras in multiples of the distance that needs a redraw. */
function countRedraws(from: MapCamera, to: MapCamera): number {
  const { x, y } = computeCenterOffset(to, from.center);
  return Math.max(
    Math.hypot(x, y) / REDRAW_OFFSET,
    Math.abs(to.zoom - from.zoom) / REDRAW_ZOOM_DIFFERENCE,
  );
}

/**
 * `camera` changes on every frame of a movement. The SVG is drawn for `drawnCamera`, which follows
 * in large steps, and a transform makes up the difference.
 */
export function useFlatCamera(
  initialCamera: MapCamera,
  onIdle: (camera: MapCamera) => void,
) {
  const [camera, setCamera] = useState(initialCamera);
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  const latestCamera = useRef(initialCamera);
  const stopFrameLoop = useRef<() => void>(undefined);

  useEffect(() => () => stopFrameLoop.current?.(), []);

  function getCamera(): MapCamera {
    return latestCamera.current;
  }

  function moveCamera(nextCamera: MapCamera) {
    latestCamera.current = nextCamera;
    setCamera(nextCamera);
    setDrawnCamera(drawn =>
      countRedraws(drawn, nextCamera) >= 1 ? nextCamera : drawn,
    );
  }

  function stopAnimation() {
    stopFrameLoop.current?.();
  }

  function finishMovement(finalCamera: MapCamera) {
    stopAnimation();
    moveCamera(finalCamera);
    setDrawnCamera(drawn =>
      isSameView(drawn, finalCamera) ? drawn : finalCamera,
    );
    onIdle(finalCamera);
  }

  function animateCamera(to: MapCamera, durationMs: number) {
    const from = getCamera();
    if (
      durationMs === 0 ||
      isSameView(from, to) ||
      countRedraws(from, to) > MAX_ANIMATED_REDRAW_COUNT
    ) {
      finishMovement(to);
      return;
    }
    let elapsedMs = 0;
    stopAnimation();
    stopFrameLoop.current = startFrameLoop(frameDurationMs => {
      elapsedMs += frameDurationMs;
      if (elapsedMs >= durationMs) {
        finishMovement(to);
        return;
      }
      const fraction = easeOut(elapsedMs / durationMs);
      moveCamera({
        center: interpolateCoordinate(from.center, to.center, fraction),
        zoom: from.zoom + (to.zoom - from.zoom) * fraction,
      });
    });
  }

  return {
    camera,
    drawnCamera,
    controls: { getCamera, moveCamera, animateCamera, stopAnimation },
  };
}

export type FlatCameraControls = ReturnType<typeof useFlatCamera>['controls'];
