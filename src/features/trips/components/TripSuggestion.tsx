import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useToast } from '../../../shared/hooks/useToast';
import type { DriveEntry } from '../../../shared/types/history';
import { formatTimeRange } from '../../drives';
import { useTripMutations } from '../hooks/tripQueries';

interface TripSuggestionProps {
  /** Oldest first. */
  drives: DriveEntry[];
}

const LINE_COLOR = applyOpacity(colors.accent, 0.35);

export function TripSuggestion({ drives }: TripSuggestionProps) {
  const { t } = useTranslation(['trips', 'drives']);
  const { combineDrives, dismissSuggestion } = useTripMutations();
  const timeRange = formatTimeRange(drives, useFormatters());
  const showToast = useToast();
  const driveIds = drives.map(drive => drive.id);
  const combineAction = useAsyncAction(() =>
    combineDrives(driveIds, () => showToast(t('suggestion.done'))),
  );
  const dismissAction = useAsyncAction(() => dismissSuggestion(driveIds));

  return (
    <View style={styles.suggestion}>
      <View style={styles.text}>
        <Text variant="control" maxFontSizeMultiplier={1.4}>
          {t('suggestion.title')}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
        >
          {`${t('drives:driveCount', { count: drives.length })} · ${timeRange}`}
        </Text>
      </View>
      <Button
        isCompact
        variant="text"
        label={t('suggestion.combine')}
        isLoading={combineAction.isPending}
        onPress={combineAction.run}
        style={styles.button}
      />
      <IconButton
        isPlain
        icon="close"
        color="textMuted"
        accessibilityLabel={t('suggestion.dismiss')}
        onPress={dismissAction.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs + 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: LINE_COLOR,
  },
  text: { flex: 1 },
  button: { paddingHorizontal: spacing.sm },
});
