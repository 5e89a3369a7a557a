import { StyleSheet, View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import type { MapDrawing } from '../utils/buildMapDrawing';
import { convertBoxToStyle, convertToPoints } from '../utils/cardUnits';
import { TILE_PX } from '../utils/mapCardLayout';
import { TOWN_LABEL_PX } from '../utils/townLabels';
import { CardCanvas } from './CardFrame';
import { CardGlow } from './CardGlow';
import { CardText } from './CardText';
import { CardTownLabels } from './CardTownLabels';

interface MapCardArtworkProps {
  drawing: MapDrawing;
}

/** Stacked translucent strokes approximate a blur on any phone. */
const GLOW_WIDTHS_PX = [44, 28, 14];

/** Every cell has the same colour, because brighter cells would lead to the driver's home. */
export function MapCardArtwork({ drawing }: MapCardArtworkProps) {
  const { insetsPx, backdropLayers, labels, tiles } = drawing;
  const cellPath = [drawing, ...tiles].map(part => part.cellPath).join('');

  return (
    <>
      <CardCanvas>
        <CardGlow insetsPx={insetsPx} />
        <G
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeLinejoin="round"
        >
          {backdropLayers.map((layer, index) => (
            <Path key={index} {...layer} />
          ))}
          {tiles.map(({ box }) => (
            <Rect
              key={box.left}
              x={box.left}
              y={box.top}
              width={box.right - box.left}
              height={TILE_PX.height}
              rx={36}
              fill={colors.background}
              fillOpacity={0.45}
              stroke={colors.textSecondary}
              strokeOpacity={0.2}
            />
          ))}
          {GLOW_WIDTHS_PX.map(widthPx => (
            <Path
              key={widthPx}
              d={cellPath}
              fill="none"
              strokeWidth={widthPx}
              strokeOpacity={0.05}
            />
          ))}
          <Path
            d={cellPath}
            fillOpacity={0.9}
            stroke={colors.background}
            strokeOpacity={0.4}
          />
        </G>
      </CardCanvas>
      <CardTownLabels labels={labels} />
      {tiles.map(({ box, townName }) => (
        <View key={box.left} style={[styles.tile, convertBoxToStyle(box)]}>
          <CardText sizePx={TOWN_LABEL_PX.fontSize} font="semiBold">
            {townName}
          </CardText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: convertToPoints(20),
  },
});
