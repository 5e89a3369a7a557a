import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '../../../shared/components/EdgeFade';
import { HexIllustration } from '../../../shared/components/HexIllustration';
import { IconButton } from '../../../shared/components/IconButton';
import {
  mapColors,
  radii,
  sizes,
  spacing,
} from '../../../shared/constants/theme';
import {
  AppMap,
  type AppMapHandle,
} from '../../../shared/map/components/AppMap';
import type { RouteMap } from '../utils/buildRouteMap';

interface RoutePreviewProps {
  mapRef: Ref<AppMapHandle>;
  /** Undefined while the route is loading. */
  routeMap: RouteMap | undefined;
  isFinalizing: boolean;
  /** Excludes the part under the next panel's rounded corners. */
  height: number;
  scrollOffset: Animated.Value;
  onPress(): void;
}

const PANEL_OVERLAP = radii.panel;

/** The map at the top of the detail. It scrolls at half speed, which keeps the route centred. */
export function RoutePreview({
  mapRef,
  routeMap,
  isFinalizing,
  height,
  scrollOffset,
  onPress,
}: RoutePreviewProps) {
  const { t } = useTranslation('driveDetail');
  const safeArea = useSafeAreaInsets();
  const translateY = scrollOffset.interpolate({
    inputRange: [0, height],
    outputRange: [0, height / 2],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.container, { height: height + PANEL_OVERLAP }]}>
      {isFinalizing && <HexIllustration icon="map-marker-path" />}
      {routeMap && (
        <>
          <Animated.View
            style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}
          >
            <AppMap
              ref={mapRef}
              accessibilityLabel={t('map.label')}
              sources={routeMap.sources}
              initialTarget={routeMap.overviewTarget}
              insets={{
                top: safeArea.top + spacing.xxl,
                right: 0,
                bottom: PANEL_OVERLAP,
                left: 0,
              }}
              isInteractive={false}
              onPress={onPress}
            />
          </Animated.View>
          <IconButton
            icon="arrow-expand"
            accessibilityLabel={t('map.open')}
            onPress={onPress}
            style={styles.expandButton}
          />
        </>
      )}
      <EdgeFade edge="top" height={safeArea.top + spacing.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -PANEL_OVERLAP,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
  },
  expandButton: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: PANEL_OVERLAP + spacing.md,
  },
});
