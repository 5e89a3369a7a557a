import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NO_INSETS } from '../../../domain/geometry/camera';
import { EdgeFade } from '../../../shared/components/EdgeFade';
import { SCREEN_HEADER_HEIGHT } from '../../../shared/components/ScreenHeader';
import { mapColors, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { AppMap } from '../../../shared/map/components/AppMap';
import type { ScreenProps } from '../../../shared/types/navigation';
import { MapButtons } from '../components/MapButtons';
import { MIN_PANEL_HEIGHT } from '../components/MapPanel';
import { SeasonAccessChip } from '../components/SeasonAccessChip';
import { SeasonStatus } from '../components/SeasonStatus';
import { TerritoryHeader } from '../components/TerritoryHeader';
import { TerritoryPanel } from '../components/TerritoryPanel';
import { useTerritoryMap } from '../hooks/useTerritoryMap';

export function TerritoryScreen({
  navigation,
  route,
}: ScreenProps<'Territory'>) {
  const { t } = useTranslation('territory');
  const access = useServerAccess();
  const hasSeason = access === 'ready';
  const tab = hasSeason ? (route.params?.tab ?? 'season') : 'allTime';
  const map = useTerritoryMap(tab);

  const headerBottom = useSafeAreaInsets().top + SCREEN_HEADER_HEIGHT;
  const bottomPadding = useBottomPadding();
  const panelLayout = useLayoutSize();
  const bottomInset =
    bottomPadding + (panelLayout.size?.height ?? MIN_PANEL_HEIGHT);

  return (
    <View style={styles.screen}>
      {map.defaultTarget && (
        <AppMap
          ref={map.mapRef}
          accessibilityLabel={t(`map.${tab}`)}
          sources={map.sources}
          initialTarget={map.defaultTarget}
          insets={{
            ...NO_INSETS,
            top: headerBottom + sizes.touchTarget,
            bottom: bottomInset,
          }}
          onViewportChange={map.setViewport}
          onPress={map.handlePress}
        />
      )}
      <EdgeFade edge="top" height={headerBottom} />
      <EdgeFade edge="bottom" height={bottomInset} />
      <TerritoryHeader
        hasSeason={hasSeason}
        tab={tab}
        onTabChange={nextTab => navigation.setParams({ tab: nextTab })}
      />
      <View style={[styles.overlay, { top: headerBottom }]}>
        {tab === 'season' && <SeasonStatus season={map.season} />}
        {!hasSeason && <SeasonAccessChip access={access} />}
      </View>
      <View style={[styles.overlay, { bottom: bottomInset + spacing.lg }]}>
        <MapButtons mapRef={map.mapRef} />
      </View>
      <View
        onLayout={panelLayout.onLayout}
        style={[styles.overlay, { bottom: bottomPadding }]}
      >
        <TerritoryPanel tab={tab} map={map} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.land },
  overlay: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
