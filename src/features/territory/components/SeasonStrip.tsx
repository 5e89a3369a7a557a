import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SeasonSummary } from '../../../../common/api';
import {
  isConnectionError,
  isPermanentRejection,
} from '../../../services/api/ApiError';
import { cardStyles } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { useStaleDataAge } from '../../../shared/hooks/useStaleDataAge';
import { useSeasonStrip } from '../hooks/useSeasonStrip';
import { formatOrdinal, formatStanding } from '../utils/seasonText';
import { MAX_PANEL_FONT_SCALE } from './PanelCaption';
import { SeasonChangesBanner } from './SeasonChangesBanner';
import { SeasonCountdown } from './SeasonCountdown';

interface StripRowProps {
  title: string;
  caption: string | null;
  /** Aligned to the right. */
  children: ReactNode;
}

interface SeasonFiguresProps {
  season: SeasonSummary;
  /** Set while `season` cannot be refreshed. */
  staleAge: string | null;
}

const SKELETON_HEIGHT = 61;
const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_PANEL_FONT_SCALE,
};

function StripRow({ title, caption, children }: StripRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text {...LINE_PROPS} variant="row">
          {title}
        </Text>
        <Text
          {...LINE_PROPS}
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
        >
          {caption}
        </Text>
      </View>
      <View style={styles.figures}>{children}</View>
    </View>
  );
}

function SeasonFigures({ season, staleAge }: SeasonFiguresProps) {
  const { t } = useTranslation(['territory', 'common', 'account']);
  const { formatArea } = useFormatters();
  const staleReason = useIsOnline() ? 'refreshFailed' : 'offline';
  const { cityRanking } = season;
  const standing = formatStanding(season) ?? formatArea(season.areaM2).text;

  return (
    <StripRow
      title={
        cityRanking
          ? t('strip.rank', {
              rank: formatOrdinal(cityRanking.rank),
              city: cityRanking.city.name,
            })
          : t('strip.title')
      }
      caption={
        staleAge
          ? t(`account:query.${staleReason}`, { age: staleAge })
          : standing
      }
    >
      <Text {...LINE_PROPS} variant="row" color="accent">
        {t('common:cellCount', { count: season.cellCount })}
      </Text>
      <SeasonCountdown endsAt={season.endsAt} />
    </StripRow>
  );
}

/** The driver's season, and what has changed in it. Renders nothing for a driver outside the game. */
export function SeasonStrip() {
  const { t } = useTranslation(['territory', 'account']);
  const navigation = useAppNavigation();
  const access = useServerAccess();
  const { query, changes } = useSeasonStrip();
  const staleAge = useStaleDataAge(query);
  const { data: season, error } = query;

  if (access !== 'ready' || isPermanentRejection(error)) {
    return null;
  }
  if (!season && !error) {
    return (
      <Skeleton>
        <SkeletonBlock height={SKELETON_HEIGHT} borderRadius={radii.card} />
      </Skeleton>
    );
  }
  return (
    <Touchable
      testID="season-strip"
      accessibilityHint={t('strip.hint')}
      onPress={() => navigation.navigate('Territory', { tab: 'season' })}
      style={[cardStyles.card, styles.card]}
    >
      {changes && <SeasonChangesBanner changes={changes} />}
      {season ? (
        <SeasonFigures season={season} staleAge={staleAge} />
      ) : (
        <StripRow
          title={t('strip.title')}
          caption={t(
            isConnectionError(error)
              ? 'account:query.offlineTitle'
              : 'account:query.errorTitle',
          )}
        >
          <Icon name="cloud-off-outline" color="textMuted" />
        </StripRow>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm + 1,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
