import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { hasFinalizationFailed } from '../../../domain/drives/finalizationAttempts';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useServices } from '../../../shared/hooks/useServices';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DrivePlacesCard } from '../../places';
import { DriveSyncCard } from '../../sync';
import { CollapsingHeader } from '../components/CollapsingHeader';
import { DriveActions } from '../components/DriveActions';
import { DriveDetailSkeleton } from '../components/DriveDetailSkeleton';
import { DriveHeading } from '../components/DriveHeading';
import { DriveNotices } from '../components/DriveNotices';
import { DriveStatisticSections } from '../components/DriveStatisticSections';
import { DriveSummary } from '../components/DriveSummary';
import { DriveUnavailable } from '../components/DriveUnavailable';
import { FinalizationErrorNotice } from '../components/FinalizationErrorNotice';
import { RoutePreview } from '../components/RoutePreview';
import { useRouteMap } from '../hooks/useRouteMap';
import { getDriveTitle } from '../utils/getDriveTitle';

const MAP_HEIGHT_FRACTION = 0.45;

export function DriveDetailScreen({
  navigation,
  route,
}: ScreenProps<'DriveDetail'>) {
  const { driveId } = route.params;
  const { t } = useTranslation(['driveDetail', 'common']);
  const { animationSupport } = useServices();
  const { drive, routeMap, isError, retryLoad } = useRouteMap(driveId);
  const mapRef = useRef<AppMapHandle>(null);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const closeMenu = useCallback(() => setIsMenuVisible(false), []);
  const mapHeight = Math.round(useSafeAreaFrame().height * MAP_HEIGHT_FRACTION);
  const paddingBottom = useBottomPadding();
  const isDone = drive?.status === 'done';
  const isFinalizing = drive?.status === 'finalizing';
  const hasFailed = isFinalizing && hasFinalizationFailed(drive);

  if (isError || drive === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }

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
            onPress={() => navigation.navigate('RouteMap', { driveId })}
          />
          <View style={[styles.panel, { paddingBottom }]}>
            {drive && <DriveHeading drive={drive} />}
            {hasFailed && (
              <FinalizationErrorNotice
                drive={drive}
                onDeleted={navigation.goBack}
              />
            )}
            {isFinalizing && !hasFailed && (
              <Notice
                icon="progress-clock"
                color="accent"
                title={t('finalizing.title')}
                message={t('finalizing.message')}
              />
            )}
            {isDone ? (
              <>
                <DriveSummary drive={drive} />
                <DriveNotices drive={drive} />
                <DriveStatisticSections
                  drive={drive}
                  elevationProfile={routeMap?.elevationProfile}
                  onSelectPoint={point => mapRef.current?.setMarker(point)}
                  onShowEvents={eventType =>
                    navigation.navigate('RouteMap', { driveId, eventType })
                  }
                />
                <DrivePlacesCard driveId={driveId} />
                <DriveSyncCard drive={drive} />
              </>
            ) : (
              !hasFailed && <DriveDetailSkeleton />
            )}
          </View>
        </Animated.ScrollView>
        <CollapsingHeader
          title={drive && getDriveTitle(drive)}
          mapHeight={mapHeight}
          scrollOffset={scrollOffset}
          action={
            isDone && (
              <IconButton
                icon="dots-horizontal"
                accessibilityLabel={t('common:moreActions')}
                onPress={() => setIsMenuVisible(true)}
              />
            )
          }
        />
      </View>
      {isDone && (
        <DriveActions
          drive={drive}
          isMenuVisible={isMenuVisible}
          onCloseMenu={closeMenu}
        />
      )}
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
