import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../../shared/constants/theme';
import { getAvatarColor } from '../../../shared/utils/avatar';
import {
  createCrestPaths,
  CREST_VIEW_BOX_SIZE,
} from '../utils/createCrestPaths';

interface ClubCrestProps {
  name: string;
  size: number;
  /** Defaults to a colour derived from `name`. */
  color?: ColorName;
}

const SHIELD_PATH = 'M50 3L91 15V47C91 71 74 87 50 97C26 87 9 71 9 47V15Z';

/** A shield with a pattern of cells that is derived from the club's name. */
export function ClubCrest({
  name,
  size,
  color = getAvatarColor(name),
}: ClubCrestProps) {
  const { allCells, litCells } = createCrestPaths(name);
  const fill = colors[color];
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${CREST_VIEW_BOX_SIZE} ${CREST_VIEW_BOX_SIZE}`}
      >
        <Path
          d={SHIELD_PATH}
          fill={fill}
          fillOpacity={0.12}
          stroke={fill}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d={allCells} fill={fill} fillOpacity={0.2} />
        <Path d={litCells} fill={fill} />
      </Svg>
    </View>
  );
}
