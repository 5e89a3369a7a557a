import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { useServices } from '../../../../shared/hooks/useServices';
import type { GridCell, GroundPlane } from '../../utils/groundPlane';
import { ClaimedCells } from './ClaimedCells';

interface RevealedCellsProps {
  ground: GroundPlane;
  cells: readonly GridCell[];
}

const CELL_INTERVAL_MS = 70;
/** How many cells are fading in at the same time. */
const FADING_CELL_COUNT = 4;
/** Larger than any projected cell. */
const CELL_VIEW_SIZE = 56;

/** Fades `cells` in one by one. Each is a view, because the native driver cannot animate SVG props. */
export function RevealedCells({ ground, cells }: RevealedCellsProps) {
  const { animationSupport } = useServices();
  const finalIndex = cells.length + FADING_CELL_COUNT;
  const [revealedIndex] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (animationSupport.isMotionReduced()) {
      revealedIndex.setValue(finalIndex);
      return;
    }
    Animated.timing(revealedIndex, {
      toValue: finalIndex,
      duration: finalIndex * CELL_INTERVAL_MS,
      easing: Easing.linear,
      useNativeDriver: animationSupport.hasNativeDriver,
    }).start();
  }, [animationSupport, finalIndex, revealedIndex]);

  return cells.map((cell, index) => {
    const center = ground.projectPoint(ground.getCellCenter(cell));
    const left = Math.round(center.x - CELL_VIEW_SIZE / 2);
    const top = Math.round(center.y - CELL_VIEW_SIZE / 2);
    const opacity = revealedIndex.interpolate({
      inputRange: [index, index + FADING_CELL_COUNT],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
    return (
      <Animated.View
        key={cell.join()}
        style={[styles.cell, { left, top, opacity }]}
      >
        <Svg
          width={CELL_VIEW_SIZE}
          height={CELL_VIEW_SIZE}
          viewBox={`${left} ${top} ${CELL_VIEW_SIZE} ${CELL_VIEW_SIZE}`}
        >
          <ClaimedCells ground={ground} cells={[cell]} />
        </Svg>
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
