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

export function HomeHeader() {
  const { t } = useTranslation(['drives', 'search']);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const hasMap = useLocalCellCount().data !== 0;
  const titleBarBottom = insets.top + SCREEN_HEADER_HEIGHT;

  return (
    <View>
      <View
        style={{
          height:
            titleBarBottom +
            (hasMap
              ? Math.round(frame.height * MAP_HEIGHT_FRACTION)
              : sizes.touchTarget + spacing.sm),
        }}
      >
        {hasMap && (
          <>
            <HomeMap topInset={titleBarBottom} />
            <EdgeFade edge="top" height={titleBarBottom + spacing.lg} />
            <EdgeFade edge="bottom" height={spacing.xxl} />
          </>
        )}
        <View style={[styles.titleBar, { marginTop: insets.top }]}>
          <Logo size={30} />
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.title}
          >
            {t('title')}
          </Text>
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
        <View
          style={[
            styles.status,
            hasMap ? styles.statusOnMap : styles.statusAlone,
          ]}
        >
          <DetectionStatusChip />
        </View>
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
    height: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  title: { flexGrow: 1, flexShrink: 0 },
  status: { position: 'absolute', bottom: spacing.sm },
  // The map's attribution is on the left.
  statusOnMap: { right: sizes.screenMargin },
  statusAlone: { left: sizes.screenMargin },
  summary: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
