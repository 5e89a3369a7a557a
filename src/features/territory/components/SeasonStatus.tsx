import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getApiErrorMessage } from '../../../services/api/apiMessages';
import { Notice } from '../../../shared/components/Notice';
import { StaleDataNotice } from '../../../shared/components/ServerQueryView';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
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

/** The legend, and the loading or error state of the season's cells. */
export function SeasonStatus({ season }: SeasonStatusProps) {
  return (
    <>
      <View style={styles.legend}>
        <OwnershipLegend />
      </View>
      <SeasonNotice season={season} />
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    pointerEvents: 'none',
  },
  loading: { alignSelf: 'center', pointerEvents: 'none' },
});
