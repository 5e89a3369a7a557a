import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AreaSeries } from '../../../shared/components/AreaSeries';
import { radii } from '../../../shared/constants/theme';
import {
  computeProfileDomain,
  createProfileProjection,
} from '../../../shared/utils/profileProjection';

interface ScrubTrackProps {
  /** One altitude per keyframe. */
  altitudesM: readonly number[] | null;
  width: number;
  color: string;
}

export const RAIL_HEIGHT = 4;
export const PROFILE_HEIGHT = 44;

const LINE_WIDTH = 1.5;
/** Leaves space between the lowest point of the profile and the rail. */
const LINE_FRAME = { left: 0, top: LINE_WIDTH, height: PROFILE_HEIGHT - 10 };
const KEYFRAMES_PER_VERTEX = 6;

/** The horizontal axis is replay time, so the keyframe index takes the role of the distance. */
function projectAltitudes(altitudesM: readonly number[], width: number) {
  const profile = altitudesM
    .filter((_, index) => index % KEYFRAMES_PER_VERTEX === 0)
    .map((altitudeM, index) => ({ altitudeM, distanceM: index }));
  const { projectPoint } = createProfileProjection(
    computeProfileDomain(profile),
    { ...LINE_FRAME, width },
  );
  return profile.map(projectPoint);
}

/** The elevation profile above a rail, in one colour. */
export const ScrubTrack = memo(
  ({ altitudesM, width, color }: ScrubTrackProps) => (
    <View style={[styles.track, { width }]}>
      {altitudesM && (
        <Svg width={width} height={PROFILE_HEIGHT}>
          <AreaSeries
            points={projectAltitudes(altitudesM, width)}
            baselineY={PROFILE_HEIGHT}
            lineWidth={LINE_WIDTH}
            color={color}
          />
        </Svg>
      )}
      <View style={[styles.rail, { backgroundColor: color }]} />
    </View>
  ),
);

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, bottom: 0 },
  rail: { height: RAIL_HEIGHT, borderRadius: radii.full },
});
