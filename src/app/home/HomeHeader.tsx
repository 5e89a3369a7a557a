import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { AccountNotice, ProfileButton } from '../../features/account';
import { LifetimeTotals } from '../../features/drives';
import {
  DetectionStatusChip,
  PermissionBanner,
} from '../../features/permissions';
import { StorageErrorNotice } from '../../features/recording';
import {
  HomeMap,
  SeasonStrip,
  useLocalCellCount,
} from '../../features/territory';
import { EdgeFade } from '../../shared/components/EdgeFade';
import { IconButton } from '../../shared/components/IconButton';
import { Logo } from '../../shared/components/Logo';
import { SCREEN_HEADER_HEIGHT } from '../../shared/components/ScreenHeader';
import { Text } from '../../shared/components/Text';
import { sizes, spacing } from '../../shared/constants/theme';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { HomeLinks } from './HomeLinks';

const MAP_HEIGHT_FRACTION = 0.21;

function TitleBar({ hasMap }: { hasMap: boolean }) {
  const { t } = useTranslation(['drives', 'search']);
  const navigation = useAppNavigation();

  return (
    <View style={styles.titleBar}>
      <View style={styles.titleAndStatus}>
        <View style={styles.title}>
          <Logo size={30} />
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {t('title')}
          </Text>
        </View>
        {!hasMap && <DetectionStatusChip />}
      </View>
      {hasMap && (
        <IconButton
          icon="magnify"
          accessibilityLabel={t('search:title')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
      <IconButton
        icon="cog"
        accessibilityLabel={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      <ProfileButton />
    </View>
  );
}

export function HomeHeader() {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const hasMap = useLocalCellCount().data !== 0;
  const titleBarBottom = insets.top + SCREEN_HEADER_HEIGHT;
  const paddingBottom = hasMap
    ? Math.round(frame.height * MAP_HEIGHT_FRACTION)
    : spacing.sm;

  return (
    <View>
      <View style={{ paddingTop: insets.top, paddingBottom }}>
        {hasMap && (
          <>
            <HomeMap topInset={titleBarBottom} />
            <EdgeFade edge="top" height={titleBarBottom + spacing.lg} />
            <EdgeFade edge="bottom" height={spacing.xxl} />
          </>
        )}
        <TitleBar hasMap={hasMap} />
        {hasMap && (
          <View style={styles.mapStatus}>
            <DetectionStatusChip />
          </View>
        )}
      </View>
      <View style={styles.summary}>
        <LifetimeTotals />
        <SeasonStrip />
        <HomeLinks />
        <StorageErrorNotice />
        <PermissionBanner />
        <AccountNotice />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  // The status wraps below the title on a narrow screen, where it would otherwise be truncated.
  titleAndStatus: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The map's attribution is on the left.
  mapStatus: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: spacing.sm,
  },
  summary: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
