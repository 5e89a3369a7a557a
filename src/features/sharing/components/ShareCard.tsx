import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  shareCardGradient,
} from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import type { Drive } from '../../../shared/types/drive';
import type { CardRoute } from '../utils/buildCardRoute';
import { buildCardContent } from '../utils/cardContent';
import {
  BLOCK_HEIGHTS_PX,
  CARD_MARGINS_PX,
  computeRouteInsetsPx,
  type CardVariant,
} from '../utils/cardLayout';
import { CARD_VIEW_SIZE, convertToPoints } from '../utils/cardUnits';
import { computeTitleLayout } from '../utils/titleLayout';
import { CardArtwork } from './CardArtwork';
import { CardHeader } from './CardHeader';
import { CardProfile } from './CardProfile';
import { CardStatisticGrid } from './CardStatisticGrid';
import { CardTotals } from './CardTotals';

interface ShareCardProps {
  /** The view to capture. */
  ref: Ref<View>;
  drive: Drive;
  route: CardRoute;
  variant: CardVariant;
}

const DIVIDER_MARGIN_PX = 12;

export const ShareCard = memo(function ShareCardContent({
  ref,
  drive,
  route,
  variant,
}: ShareCardProps) {
  const { GradientView } = useServices();
  const { distance, totals, statistics, ...header } = buildCardContent(
    drive,
    variant,
    useFormatters(),
  );
  const profile = route.elevationProfile;
  const titleLayout = computeTitleLayout(header.title);
  const insetsPx = computeRouteInsetsPx({
    variant,
    titleHeightPx: titleLayout.heightPx,
    hasSubtitle: header.subtitle !== null,
    hasProfile: profile !== null,
    statisticCount: statistics.length,
  });

  return (
    <View
      ref={ref}
      testID="share-card"
      accessible
      collapsable={false}
      style={styles.card}
    >
      <GradientView
        colors={shareCardGradient}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <CardArtwork route={route} variant={variant} insetsPx={insetsPx} />
      <View style={styles.content}>
        <CardHeader {...header} titleLayout={titleLayout} />
        <View>
          <CardTotals variant={variant} distance={distance} totals={totals} />
          {variant === 'detailed' && (
            <>
              {profile ? (
                <CardProfile profile={profile} />
              ) : (
                <View style={styles.divider} />
              )}
              <CardStatisticGrid statistics={statistics} />
            </>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    ...CARD_VIEW_SIZE,
    backgroundColor: colors.background,
  },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: convertToPoints(CARD_MARGINS_PX.top),
    paddingHorizontal: convertToPoints(CARD_MARGINS_PX.side),
    paddingBottom: convertToPoints(CARD_MARGINS_PX.bottom),
  },
  divider: {
    height: convertToPoints(BLOCK_HEIGHTS_PX.divider - DIVIDER_MARGIN_PX),
    marginBottom: convertToPoints(DIVIDER_MARGIN_PX),
    borderBottomWidth: convertToPoints(2),
    borderColor: applyOpacity(colors.textSecondary, 0.2),
  },
});
