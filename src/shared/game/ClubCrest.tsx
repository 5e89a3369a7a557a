import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { Icon } from '../components/Icon';
import { colors } from '../constants/theme';
import { createHexagonPath } from '../utils/hexagonPath';
import type { Crest } from './selectCrest';

interface ClubCrestProps {
  crest: Crest;
  size: number;
}

const SHIELD_PATH = 'M50 3L91 15V48C91 72 74 88 50 98C26 88 9 72 9 48V15Z';
const HEXAGON_PATH = createHexagonPath(50, 50, 28);

export function ClubCrest({ crest, size }: ClubCrestProps) {
  const clipPathId = useId();
  const color = colors[crest.color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <ClipPath id={clipPathId}>
            <Path d={SHIELD_PATH} />
          </ClipPath>
        </Defs>
        <Path
          d={crest.patternPath}
          clipPath={`url(#${clipPathId})`}
          fill={color}
          fillOpacity={0.55}
        />
        <Path
          d={SHIELD_PATH}
          fill={color}
          fillOpacity={0.2}
          stroke={color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d={HEXAGON_PATH}
          fill={colors.surface}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon
          name={crest.icon}
          size={Math.round(size * 0.35)}
          color={crest.color}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
