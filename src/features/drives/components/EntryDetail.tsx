import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { hasFinalizationFailed } from '../../../domain/drives/finalizationAttempts';
import { isFinalizingEntry } from '../../../domain/trips/historyEntries';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useServices } from '../../../shared/hooks/useServices';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import type { DriveEntry, HistoryEntry } from '../../../shared/types/history';
import { useRouteMap } from '../hooks/driveQueries';
import { getEntryTitle } from '../utils/entryTitles';
import { CollapsingHeader } from './CollapsingHeader';
import { DriveDetailSkeleton } from './DriveDetailSkeleton';
import { DriveStatisticSections } from './DriveStatisticSections';
import { DriveUnavailable } from './DriveUnavailable';
import { EntryHeading } from './EntryHeading';
import { EntrySummary } from './EntrySummary';
import { FinalizationErrorNotice } from './FinalizationErrorNotice';
import { GapNotice } from './GapNotice';
import { RoutePreview } from './RoutePreview';

export interface MenuProps {
  isMenuVisible: boolean;
  onCloseMenu(): void;
}

interface EntryDetailProps {
  entryId: string;
  entryType: HistoryEntry['type'];
  /** Shown above the statistics. */
  introduction?: ReactNode;
  /** Shown below the elevation chart. */
  itinerary?: ReactNode;
  /** Shown below the statistics. */
  children?: ReactNode;
  /** Renders the overflow menu and the sheets that it opens. */
  renderActions(menuProps: MenuProps): ReactNode;
}

const MAP_HEIGHT_FRACTION = 0.45;

function FinalizationStatus({ drive }: { drive: DriveEntry }) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  if (hasFinalizationFailed(drive)) {
    return (
      <FinalizationErrorNotice drive={drive} onDeleted={navigation.goBack} />
    );
  }
  return (
    <>
      <Notice
        icon="progress-clock"
        color="accent"
        title={t('finalizing.title')}
        message={t('finalizing.message')}
      />
      <DriveDetailSkeleton />
    </>
  );
}

/** The map, figures and actions that the details of a drive and of a trip share. */
export function EntryDetail({
  entryId,
  entryType,
  introduction,
  itinerary,
  children,
  renderActions,
}: EntryDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { animationSupport } = useServices();
  const { entry, content: routeMap, isError, retryLoad } = useRouteMap(entryId);
  const mapRef = useRef<AppMapHandle>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const closeMenu = useCallback(() => setIsMenuVisible(false), []);
  const mapHeight = Math.round(useSafeAreaFrame().height * MAP_HEIGHT_FRACTION);
  const paddingBottom = useBottomPadding();

  if (isError || entry === null) {
    return (
      <DriveUnavailable
        entryType={entryType}
        isError={isError}
        onRetry={retryLoad}
      />
    );
  }
  const isFinalizing = entry !== undefined && isFinalizingEntry(entry);
  const isDone = entry !== undefined && !isFinalizing;

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isMenuVisible}
        style={styles.screen}
      >
        <Animated.ScrollView
          scrollEventThrottle={16}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
            { useNativeDriver: animationSupport.hasNativeDriver },
          )}
        >
          <RoutePreview
            mapRef={mapRef}
            routeMap={routeMap}
            isFinalizing={isFinalizing}
            height={mapHeight}
            scrollOffset={scrollOffset}
            onPress={() => navigation.navigate('RouteMap', { entryId })}
          />
          <View style={[styles.panel, { paddingBottom }]}>
            {entry ? <EntryHeading entry={entry} /> : <DriveDetailSkeleton />}
            {isFinalizing && <FinalizationStatus drive={entry} />}
            {isDone && (
              <>
                <EntrySummary entry={entry} />
                {introduction}
                <GapNotice statistics={entry} />
                <DriveStatisticSections
                  statistics={entry}
                  elevationProfile={routeMap?.elevationProfile}
                  onSelectPoint={point => mapRef.current?.setMarker(point)}
                  onShowEvents={eventType =>
                    navigation.navigate('RouteMap', { entryId, eventType })
                  }
                >
                  {itinerary}
                </DriveStatisticSections>
                {children}
              </>
            )}
          </View>
        </Animated.ScrollView>
        <CollapsingHeader
          title={entry && getEntryTitle(entry)}
          mapHeight={mapHeight}
          scrollOffset={scrollOffset}
          action={
            isDone && (
              <IconButton
                icon="dots-horizontal"
                accessibilityLabel={t('moreActions')}
                onPress={() => setIsMenuVisible(true)}
              />
            )
          }
        />
      </View>
      {isDone && renderActions({ isMenuVisible, onCloseMenu: closeMenu })}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.lg + spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
});
