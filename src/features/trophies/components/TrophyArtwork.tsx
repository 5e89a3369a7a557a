import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { TrophyKind } from '../../../../common/api';
import type { ColorName } from '../../../shared/constants/theme';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import { Medal } from './Medal';

interface TrophyArtworkProps {
  kind: TrophyKind;
  size: number;
  /** A trophy that the driver has not won is grey. */
  isWon?: boolean;
}

export const TROPHY_COLORS: Record<TrophyKind, ColorName> = {
  city_top_area: 'gold',
  city_top3_area: 'silver',
  most_cells_season: 'accent',
};

/** The centres of the cells that cross the globe. */
const GLOBE_CELLS = [
  [41.4, 70.7],
  [53.8, 70.7],
  [60, 60],
  [66.2, 49.3],
  [78.6, 49.3],
  [47.6, 60],
  [60, 38.6],
  [72.4, 60],
  [60, 81.4],
] as const;

const SHAPES_BY_KIND = {
  // A crown above a skyline.
  city_top_area: (
    <>
      <Path
        d="M18.4 84V78H27V72H37V82H43V76H52V69H66V80H72V73H83V81H90V76H101.6V84L60 108Z"
        fill="currentColor"
        fillOpacity={0.4}
      />
      <Path
        d="M55 73h3v4h-3ZM61 73h3v4h-3ZM55 81h3v4h-3ZM61 89h3v4h-3ZM30.500 76h3v4h-3ZM46 80h3v4h-3ZM46 88h3v4h-3ZM76 77h3v4h-3ZM76 85h3v4h-3Z"
        fill="currentColor"
      />
      <Path d="M41 56L36 37L50 45L60 29L70 45L84 37L79 56ZM41 59H79V63H41Z" />
      <Path
        d={
          createHexagonPath(35.5, 34.5, 3.4) +
          createHexagonPath(60, 26, 4) +
          createHexagonPath(84.5, 34.5, 3.4)
        }
      />
    </>
  ),
  // A star above a podium.
  city_top3_area: (
    <>
      <Path
        d="M29 70H48V86H29ZM72 76H91V86H72Z"
        fill="currentColor"
        fillOpacity={0.55}
      />
      <Path d="M50 60H70V86H50Z" />
      <Path d="M60 26L64.100 35.300L74.300 36.400L66.700 43.200L68.800 53.100L60 48L51.200 53.100L53.300 43.200L45.700 36.400L55.900 35.300Z" />
      <Path
        d={createHexagonPath(38.5, 60, 6) + createHexagonPath(81.5, 66, 6)}
        fill="currentColor"
      />
    </>
  ),
  // A globe with claimed cells.
  most_cells_season: (
    <>
      <Circle
        cx={60}
        cy={60}
        r={32}
        fill="currentColor"
        fillOpacity={0.14}
        stroke="currentColor"
        strokeWidth={2.5}
      />
      <G
        fill="none"
        stroke="currentColor"
        strokeOpacity={0.45}
        strokeWidth={1.5}
      >
        <Ellipse cx={60} cy={60} rx={17} ry={32} />
        <Path d="M28 60H92M60 28V92M34 41Q60 51 86 41M34 79Q60 69 86 79" />
      </G>
      <Path
        d={GLOBE_CELLS.slice(0, 5)
          .map(([x, y]) => createHexagonPath(x, y, 6.4))
          .join('')}
      />
    </>
  ),
};

export function TrophyArtwork({
  kind,
  size,
  isWon = true,
}: TrophyArtworkProps) {
  return (
    <View style={!isWon && styles.notWon}>
      <Medal size={size} color={isWon ? TROPHY_COLORS[kind] : 'textMuted'}>
        {SHAPES_BY_KIND[kind]}
      </Medal>
    </View>
  );
}

const styles = StyleSheet.create({ notWon: { opacity: 0.3 } });
