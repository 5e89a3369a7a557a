import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useServices } from '../../../shared/hooks/useServices';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import { startFrameLoop } from '../../../shared/map/utils/frameLoop';
import { clamp } from '../../../shared/utils/numbers';
import { useUnseenCells } from './cellQueries';

/** Lets the camera arrive at the new drive first. */
const REVEAL_DELAY_MS = 600;
const REVEAL_DURATION_MS = 1800;

/** Calls `onProgress` with values from 0 to 1. Returns a function that stops the animation. */
function startRevealAnimation(
  onProgress: (progress: number) => void,
): () => void {
  let elapsedMs = 0;
  const stopAnimation = startFrameLoop(frameDurationMs => {
    elapsedMs += frameDurationMs;
    const progress = clamp(
      (elapsedMs - REVEAL_DELAY_MS) / REVEAL_DURATION_MS,
      0,
      1,
    );
    if (progress === 1) {
      stopAnimation();
    }
    onProgress(progress);
  });
  return stopAnimation;
}

/**
 * Returns the IDs of the new cells that the driver has not seen, if any, and reveals them through
 * `setProgress` once the map is ready and visible. They count as seen when the screen is next hidden.
 */
export function useNewCellHighlight(
  mapRef: RefObject<AppMapHandle | null>,
  isMapReady: boolean,
): string[] | undefined {
  const { animationSupport } = useServices();
  const { unseenCells, markAllSeen } = useUnseenCells();
  const isVisible = useIsScreenVisible() && isMapReady;

  useEffect(() => {
    const setProgress = (progress: number) =>
      mapRef.current?.setProgress(progress);
    if (!unseenCells) {
      setProgress(0);
    } else if (animationSupport.isMotionReduced()) {
      setProgress(1);
    } else if (isVisible) {
      return startRevealAnimation(setProgress);
    }
  }, [animationSupport, isVisible, mapRef, unseenCells]);

  const endHighlight = useEffectEvent(markAllSeen);
  useEffect(() => {
    if (isVisible) {
      return () => endHighlight();
    }
  }, [isVisible]);

  return unseenCells?.cellIds;
}
