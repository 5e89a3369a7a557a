import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CitySummary } from '../../../../common/api';
import { Card } from '../../../shared/components/Card';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { applyOpacity, colors, spacing } from '../../../shared/constants/theme';

interface LeaderboardPreviewProps {
  /** An empty name shows a placeholder. */
  displayName: string;
  city: CitySummary | null;
}

const AVATAR_SIZE = 56;

function OtherDriverRow() {
  return (
    <Card style={[styles.row, styles.otherRow]}>
      <HexBadge size={36} color="textMuted">
        {null}
      </HexBadge>
      <View style={[styles.text, styles.otherText]}>
        <SkeletonBlock width="55%" height={10} />
        <SkeletonBlock width="35%" height={8} />
      </View>
      <SkeletonBlock width={40} height={14} />
    </Card>
  );
}

/** Shows the profile form's values as other drivers will see them. */
export function LeaderboardPreview({
  displayName,
  city,
}: LeaderboardPreviewProps) {
  const { t } = useTranslation('account');
  return (
    <View aria-hidden style={styles.preview}>
      <Text variant="label" color="textMuted" align="center">
        {t('profileForm.preview')}
      </Text>
      <OtherDriverRow />
      <Card style={[styles.row, styles.ownRow]}>
        {displayName ? (
          <HexAvatar name={displayName} size={AVATAR_SIZE} color="accent" />
        ) : (
          <HexBadge size={AVATAR_SIZE} color="accent">
            <Icon name="steering" size={26} color="accent" />
          </HexBadge>
        )}
        <View style={styles.text}>
          <Text
            variant="heading"
            color={displayName ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
          >
            {displayName || t('profile.namePlaceholder')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {city?.name ?? t('profile.noCity')}
          </Text>
        </View>
        <Icon name="trending-up" color="success" />
      </Card>
      <OtherDriverRow />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  ownRow: {
    borderColor: colors.accent,
    boxShadow: `0 0 32px ${applyOpacity(colors.accent, 0.16)}`,
  },
  otherRow: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    opacity: 0.6,
  },
  text: { flex: 1 },
  otherText: { gap: spacing.sm },
});
