import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { radii } from '../../../shared/constants/theme';
import { buildProfilePath } from '../utils/profilePath';

interface ScrubTrackProps {
  altitudesM: readonly number[] | null;
  width: number;
  color: string;
}

export const RAIL_HEIGHT = 4;
export const PROFILE_HEIGHT = 44;

const LINE_WIDTH = 1.5;
/** The space between the lowest point of the profile and the rail. */
const BASE_HEIGHT = 8;

/** The elevation profile above a rail, in one colour. */
export const ScrubTrack = memo(
  ({ altitudesM, width, color }: ScrubTrackProps) => {
    const gradientId = useId();
    const line =
      altitudesM &&
      buildProfilePath(altitudesM, {
        width,
        height: PROFILE_HEIGHT - BASE_HEIGHT - LINE_WIDTH,
      });
    return (
      <View style={[styles.track, { width }]}>
        {line && (
          <Svg width={width} height={PROFILE_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={color} stopOpacity={0.45} />
                <Stop offset={1} stopColor={color} stopOpacity={0.06} />
              </LinearGradient>
            </Defs>
            <G transform={`translate(0 ${LINE_WIDTH})`}>
              <Path
                d={`${line}V${PROFILE_HEIGHT}H0Z`}
                fill={`url(#${gradientId})`}
              />
              <Path
                d={line}
                fill="none"
                stroke={color}
                strokeWidth={LINE_WIDTH}
                strokeLinejoin="round"
              />
            </G>
          </Svg>
        )}
        <View style={[styles.rail, { backgroundColor: color }]} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, bottom: 0 },
  rail: { height: RAIL_HEIGHT, borderRadius: radii.full },
});
