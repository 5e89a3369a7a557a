import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii } from '../../../shared/constants/theme';
import {
  THUMBNAIL_SIZE,
  type RouteThumbnail,
} from '../../../shared/types/drive';

interface RouteThumbnailViewProps {
  /** Empty while the drive is finalizing. */
  thumbnail: RouteThumbnail;
  isMuted: boolean;
}

const VIEW_SIZE = 68;
const MARGIN = 22;
const VIEW_BOX = [
  -MARGIN,
  -MARGIN,
  THUMBNAIL_SIZE + 2 * MARGIN,
  THUMBNAIL_SIZE + 2 * MARGIN,
].join(' ');

export function RouteThumbnailView({
  thumbnail,
  isMuted,
}: RouteThumbnailViewProps) {
  const start = thumbnail[0];
  const end = thumbnail.at(-1);
  const points = thumbnail.join(' ');

  return (
    <View style={styles.frame}>
      {start && end ? (
        <Svg width={VIEW_SIZE} height={VIEW_SIZE} viewBox={VIEW_BOX}>
          <G
            fill="none"
            stroke={isMuted ? colors.textMuted : colors.accent}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Polyline points={points} strokeWidth={14} strokeOpacity={0.14} />
            <Polyline points={points} strokeWidth={4.2} />
          </G>
          <Circle
            cx={start[0]}
            cy={start[1]}
            r={6}
            fill={colors.background}
            stroke={colors.textPrimary}
            strokeWidth={3}
          />
          <Circle cx={end[0]} cy={end[1]} r={6.5} fill={colors.textPrimary} />
        </Svg>
      ) : (
        <Icon name="progress-clock" size={28} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: VIEW_SIZE,
    height: VIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    borderRadius: radii.input,
  },
});
