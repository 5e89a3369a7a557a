import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getApiErrorMessage } from '../../../services/api/apiMessages';
import { Notice } from '../../../shared/components/Notice';
import { StaleDataNotice } from '../../../shared/components/ServerQueryView';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatRemainingTime } from '../../../shared/game/formatRemainingTime';
import { useSeasonCountdown } from '../../../shared/game/useSeasonCountdown';
import { useServerRefetch } from '../../../shared/hooks/useApiQuery';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import type { SeasonTerritory } from '../hooks/seasonQueries';
import { MapBadge } from './MapBadge';
import { OwnershipLegend } from './OwnershipLegend';

interface SeasonStatusProps {
  season: SeasonTerritory;
}

/** Larger text would push a notice's button under the bottom panel. */
const MAX_NOTICE_FONT_SCALE = 1.2;

function SeasonCountdown({ endsAt }: { endsAt: string }) {
  const remainingMs = useSeasonCountdown(endsAt);
  return (
    <MapBadge>
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {formatRemainingTime(remainingMs)}
      </Text>
    </MapBadge>
  );
}

function SeasonNotice({
  season: { seasonQuery, tileQuery },
}: SeasonStatusProps) {
  const { t } = useTranslation(['territory', 'common']);
  const refetch = useServerRefetch();
  // A badge that appeared on every pan would flicker.
  const isLoadingSlowly =
    useDebouncedValue(tileQuery.isLoading) && tileQuery.isLoading;

  if (isLoadingSlowly) {
    return (
      <View style={styles.loading}>
        <MapBadge>
          <ActivityIndicator color={colors.accent} />
          <Text variant="small" color="textSecondary">
            {t('season.loading')}
          </Text>
        </MapBadge>
      </View>
    );
  }
  if (tileQuery.isLoadingError) {
    return (
      <Notice
        icon="cloud-alert"
        title={t('season.loadError')}
        message={getApiErrorMessage(tileQuery.error)}
        action={{ label: t('common:retry'), onPress: refetch }}
        maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
      />
    );
  }
  const { dataUpdatedAt, error } = seasonQuery.error ? seasonQuery : tileQuery;
  return (
    <StaleDataNotice
      query={{ data: null, dataUpdatedAt, error, refetch }}
      maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
    />
  );
}

/** The legend, the time left, and the loading or error state of the season's cells. */
export function SeasonStatus({ season }: SeasonStatusProps) {
  const endsAt = season.seasonQuery.data?.endsAt;
  return (
    <>
      <View style={styles.row}>
        <OwnershipLegend />
        {endsAt ? <SeasonCountdown endsAt={endsAt} /> : null}
      </View>
      <SeasonNotice season={season} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
    pointerEvents: 'none',
  },
  loading: { alignSelf: 'center', pointerEvents: 'none' },
});
