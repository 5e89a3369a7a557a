import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NO_INSETS } from '../../../domain/geometry/camera';
import { EdgeFade } from '../../../shared/components/EdgeFade';
import { colors, sizes } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { AppMap } from '../../../shared/map/components/AppMap';
import type { MapStatus } from '../../../shared/map/hooks/useMapFallback';
import type { HistoryEntry } from '../../../shared/types/history';
import { usePlaybackStore } from '../hooks/usePlaybackStore';
import { useReplayMap } from '../hooks/useReplayMap';
import type { Replay } from '../utils/buildReplay';
import { sampleCamera } from '../utils/sampleReplay';
import { MapLoadingOverlay } from './MapLoadingOverlay';
import { ReplayHeader } from './ReplayHeader';
import { ReplayPanel } from './ReplayPanel';

interface ReplayPlayerProps {
  entry: HistoryEntry;
  replay: Replay;
}

/** Does not re-render during playback: frames reach the map and the panel through the store. */
export function ReplayPlayer({ entry, replay }: ReplayPlayerProps) {
  const { t } = useTranslation('replay');
  const [{ fallbackReason, isLoading }, setMapStatus] = useState<MapStatus>({
    fallbackReason: null,
    isLoading: true,
  });
  const playbackStore = usePlaybackStore(isLoading);
  const mapRef = useReplayMap(replay, playbackStore, fallbackReason !== null);
  const header = useLayoutSize();
  const footer = useLayoutSize();
  const footerHeight = footer.size?.height ?? 0;
  const paddingBottom = useBottomPadding();

  return (
    <View style={styles.screen}>
      <AppMap
        ref={mapRef}
        accessibilityLabel={t('mapLabel')}
        styleName="satellite"
        sources={replay.sources}
        initialTarget={{ camera: sampleCamera(replay, 0) }}
        insets={{
          ...NO_INSETS,
          top: header.size?.height ?? 0,
          bottom: footerHeight,
        }}
        isInteractive={false}
        onStatusChange={setMapStatus}
      />
      <EdgeFade edge="bottom" height={footerHeight} />
      {isLoading && <MapLoadingOverlay />}
      <View onLayout={header.onLayout}>
        <ReplayHeader
          entry={entry}
          fallbackReason={fallbackReason}
          onRetry={() => mapRef.current?.retryLoad()}
        />
      </View>
      <View
        onLayout={footer.onLayout}
        style={[styles.footer, { paddingBottom }]}
      >
        <ReplayPanel
          entry={entry}
          replay={replay}
          playbackStore={playbackStore}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.background,
  },
  footer: { paddingHorizontal: sizes.screenMargin },
});
