import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { shareCardGradient } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useServices';
import { CARD_MARGINS_PX, CARD_SIZE } from '../utils/cardLayout';
import { CARD_VIEW_SIZE, convertToPoints } from '../utils/cardUnits';

interface CardFrameProps {
  /** Covers the whole card, behind `header` and `footer`. */
  artwork: ReactNode;
  header: ReactNode;
  footer: ReactNode;
}

/** The background and the margins of every card. */
export function CardFrame({ artwork, header, footer }: CardFrameProps) {
  const { GradientView } = useServices();
  return (
    <>
      <GradientView
        colors={shareCardGradient}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>{artwork}</View>
      <View style={styles.content}>
        {header}
        <View>{footer}</View>
      </View>
    </>
  );
}

/** An `Svg` of the card's size, whose units are pixels of the saved image. */
export function CardCanvas({ children }: { children: ReactNode }) {
  return (
    <Svg
      {...CARD_VIEW_SIZE}
      viewBox={`0 0 ${CARD_SIZE.widthPx} ${CARD_SIZE.heightPx}`}
    >
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: convertToPoints(CARD_MARGINS_PX.top),
    paddingHorizontal: convertToPoints(CARD_MARGINS_PX.side),
    paddingBottom: convertToPoints(CARD_MARGINS_PX.bottom),
  },
});
