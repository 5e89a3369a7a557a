import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinate } from '../../../../common/geo';
import { NO_INSETS } from '../../../domain/geometry/camera';
import { Card } from '../../../shared/components/Card';
import { EdgeFade } from '../../../shared/components/EdgeFade';
import {
  SCREEN_HEADER_HEIGHT,
  ScreenHeader,
} from '../../../shared/components/ScreenHeader';
import {
  colors,
  mapColors,
  radii,
  sizes,
} from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import {
  AppMap,
  type AppMapHandle,
} from '../../../shared/map/components/AppMap';
import type {
  CameraTarget,
  MapLayer,
  MapSource,
  MapViewport,
} from '../../../shared/types/map';
import { useLocalSource } from '../../territory';

interface PlaceMapLayoutProps {
  title?: string;
  mapRef?: Ref<AppMapHandle>;
  mapLabel: string;
  /** The map mounts once it is set. */
  initialTarget: CameraTarget | null | undefined;
  sources: readonly MapSource[];
  onViewportChange?(viewport: MapViewport): void;
  onMapPress?(coordinate: Coordinate): void;
  /** The content of the panel, which has no padding. */
  children: ReactNode;
}

/** Faint all-time cells show the driver's roads, which the flat map would otherwise lack. */
const DRIVEN_CELL_LAYERS: MapLayer[] = [
  {
    id: 'driven-cells-fill',
    type: 'fill',
    color: colors.ownCellColor,
    opacity: 0.07,
  },
  {
    id: 'driven-cells-outline',
    type: 'line',
    color: colors.ownCellColor,
    opacity: 0.14,
    width: 0.75,
  },
];

/** A full map of the all-time cells and `sources`, under a header and a floating panel. */
export function PlaceMapLayout({
  title,
  mapRef,
  mapLabel,
  initialTarget,
  sources,
  onViewportChange,
  onMapPress,
  children,
}: PlaceMapLayoutProps) {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const cellSource = useLocalSource(viewport).data;
  const drivenCellSources = useMemo(
    () => (cellSource ? [{ ...cellSource, layers: DRIVEN_CELL_LAYERS }] : []),
    [cellSource],
  );
  const headerBottom = useSafeAreaInsets().top + SCREEN_HEADER_HEIGHT;
  const marginBottom = useBottomPadding();
  const panelLayout = useLayoutSize();
  const bottomInset = marginBottom + (panelLayout.size?.height ?? 0);

  return (
    <View style={styles.screen}>
      {initialTarget && (
        <AppMap
          ref={mapRef}
          accessibilityLabel={mapLabel}
          sources={[...drivenCellSources, ...sources]}
          initialTarget={initialTarget}
          insets={{ ...NO_INSETS, top: headerBottom, bottom: bottomInset }}
          onViewportChange={nextViewport => {
            setViewport(nextViewport);
            onViewportChange?.(nextViewport);
          }}
          onPress={onMapPress}
        />
      )}
      <EdgeFade
        edge="top"
        height={headerBottom + sizes.touchTarget}
        middleOpacity={0.9}
      />
      <EdgeFade edge="bottom" height={bottomInset} />
      <ScreenHeader isFloating title={title} />
      <Card
        onLayout={panelLayout.onLayout}
        style={[styles.panel, { marginBottom }]}
      >
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: mapColors.land,
  },
  panel: {
    maxHeight: '60%',
    marginHorizontal: sizes.screenMargin,
    padding: 0,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderColor: colors.border,
  },
});
