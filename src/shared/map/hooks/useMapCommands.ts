import { useEffect, useEffectEvent, useRef } from 'react';
import type { Coordinate } from '../../../../common/geo';
import {
  computeViewport,
  isSameView,
  resolveCamera,
  type Size,
} from '../../../domain/geometry/camera';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../hooks/useServices';
import type {
  CameraTarget,
  CameraTransition,
  MapCamera,
  MapInsets,
  MapViewHandle,
  MapViewport,
} from '../../types/map';
import { ORNAMENT_HEIGHT } from '../utils/ornamentPosition';

const DEFAULT_TRANSITION_MS = 600;

export interface MapCommands extends MapViewHandle {
  /** Eases to `target` and reports the new viewport at once. A `durationMs` of 0 jumps. */
  showTarget(target: CameraTarget, durationMs?: number): void;
}

interface MapCommandOptions {
  initialTarget: CameraTarget;
  size: Size;
  insets: MapInsets;
  onViewportChange?(viewport: MapViewport): void;
}

interface CommandedState {
  target: CameraTarget;
  progress: number;
  marker: Coordinate | null;
}

/** Forwards commands to the mounted map, and records them for a map that loads later. */
export function useMapCommands({
  initialTarget,
  size,
  insets,
  onViewportChange,
}: MapCommandOptions) {
  const mapRef = useRef<MapViewHandle>(null);
  const state = useRef<CommandedState>({
    target: initialTarget,
    progress: 0,
    marker: null,
  }).current;
  const { animationSupport } = useServices();
  // A hidden native map runs no animation, so it jumps to its target instead.
  const isVisible = useIsScreenVisible();

  function getCamera(): MapCamera {
    const bottom =
      insets.bottom + ('bounds' in state.target ? ORNAMENT_HEIGHT : 0);
    return resolveCamera(state.target, size, { ...insets, bottom });
  }

  function applyTarget(transition?: CameraTransition) {
    const camera = getCamera();
    mapRef.current?.setCamera(camera, transition);
    onViewportChange?.(computeViewport(camera, size));
  }

  const restoreTarget = useEffectEvent(() => {
    if (!('camera' in state.target)) {
      applyTarget();
    }
  });
  useEffect(
    () => restoreTarget(),
    [
      isVisible,
      size.width,
      size.height,
      insets.top,
      insets.right,
      insets.bottom,
      insets.left,
    ],
  );

  const commands: MapCommands = {
    showTarget(target, durationMs = DEFAULT_TRANSITION_MS) {
      state.target = target;
      const isAnimated =
        isVisible && durationMs > 0 && !animationSupport.isMotionReduced();
      applyTarget(isAnimated ? { durationMs, easing: 'ease' } : undefined);
    },
    setCamera(camera, transition) {
      state.target = { camera };
      mapRef.current?.setCamera(camera, transition);
    },
    setProgress(progress) {
      state.progress = progress;
      mapRef.current?.setProgress(progress);
    },
    setMarker(marker) {
      state.marker = marker;
      mapRef.current?.setMarker(marker);
    },
  };

  return {
    mapRef,
    commands,
    getCamera,
    restoreState() {
      mapRef.current?.setCamera(getCamera());
      mapRef.current?.setProgress(state.progress);
      mapRef.current?.setMarker(state.marker);
    },
    /** Keeps later layout changes from moving the camera. */
    releaseTarget() {
      state.target = { camera: getCamera() };
    },
    recordCamera(camera: MapCamera) {
      if (!isSameView(camera, getCamera())) {
        state.target = { camera };
        onViewportChange?.(computeViewport(camera, size));
      }
    },
  };
}
