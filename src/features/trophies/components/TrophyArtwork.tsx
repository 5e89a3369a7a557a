import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrophyKind } from '../../../../common/api';
import type { ColorName } from '../../../shared/constants/theme';
import { Medal } from './Medal';
import { CrownAboveSkyline, Globe, StarsAbovePodium } from './trophyShapes';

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

const TROPHY_SHAPES: Record<TrophyKind, ComponentType> = {
  city_top_area: CrownAboveSkyline,
  city_top3_area: StarsAbovePodium,
  most_cells_season: Globe,
};

export function TrophyArtwork({
  kind,
  size,
  isWon = true,
}: TrophyArtworkProps) {
  const Shape = TROPHY_SHAPES[kind];
  return (
    <View style={!isWon && styles.notWon}>
      <Medal size={size} color={isWon ? TROPHY_COLORS[kind] : 'textMuted'}>
        <Shape />
      </Medal>
    </View>
  );
}

const styles = StyleSheet.create({ notWon: { opacity: 0.35 } });
