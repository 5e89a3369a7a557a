import { useRef } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  createProjection,
  panCamera,
  zoomCamera,
  type Size,
} from '../../../domain/geometry/camera';
import type { MapViewProps } from '../../types/map';
import { clamp } from '../../utils/numbers';
import type { FlatCameraControls } from './useFlatCamera';

const FLING_DURATION_MS = 450;
/** A cubic ease-out that starts at the release velocity covers this much time at that velocity. */
const FLING_TRAVEL_S = FLING_DURATION_MS / 3000;
const MAX_FLING_OFFSET = 400;
const DOUBLE_TAP_SCALE = 2;
const DOUBLE_TAP_DURATION_MS = 250;
const DOUBLE_TAP_TIMEOUT_MS = 250;
const MAX_TAP_DISTANCE = 10;

interface FlatMapGestureOptions extends Pick<
  MapViewProps,
  'isInteractive' | 'onPress'
> {
  size: Size;
}

function computeFlingOffset(velocity: number): number {
  return clamp(velocity * FLING_TRAVEL_S, -MAX_FLING_OFFSET, MAX_FLING_OFFSET);
}

/** Combines pan with inertia, pinch, double tap to zoom, and tap. */
export function useFlatMapGesture(
  { getCamera, moveCamera, animateCamera, stopAnimation }: FlatCameraControls,
  { size, isInteractive, onPress }: FlatMapGestureOptions,
) {
  const hasPinched = useRef(false);
  const pan = usePanGesture({
    testID: 'flat-map-pan',
    enabled: isInteractive,
    averageTouches: true,
    onBegin: () => {
      hasPinched.current = false;
    },
    onUpdate: event => {
      stopAnimation();
      moveCamera(
        panCamera(getCamera(), { x: event.changeX, y: event.changeY }),
      );
    },
    onDeactivate: event => {
      const offset = hasPinched.current
        ? { x: 0, y: 0 }
        : {
            x: computeFlingOffset(event.velocityX),
            y: computeFlingOffset(event.velocityY),
          };
      animateCamera(panCamera(getCamera(), offset), FLING_DURATION_MS);
    },
  });
  const pinch = usePinchGesture({
    testID: 'flat-map-pinch',
    enabled: isInteractive,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      hasPinched.current = true;
      stopAnimation();
      moveCamera(
        zoomCamera(getCamera(), scaleChange, { x: focalX, y: focalY }, size),
      );
    },
    onDeactivate: () => animateCamera(getCamera(), 0),
  });
  const doubleTap = useTapGesture({
    testID: 'flat-map-double-tap',
    enabled: isInteractive,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_TIMEOUT_MS,
    onActivate: event =>
      animateCamera(
        zoomCamera(getCamera(), DOUBLE_TAP_SCALE, event, size),
        DOUBLE_TAP_DURATION_MS,
      ),
  });
  const tap = useTapGesture({
    testID: 'flat-map-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event =>
      onPress(createProjection(getCamera(), size).unproject(event)),
  });
  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
  );
}
