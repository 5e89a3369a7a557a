import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CitySummary } from '../../../../common/api';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';

interface ProfileHeaderProps {
  /** An empty name shows a placeholder. */
  displayName: string;
  city: CitySummary | null;
}

const AVATAR_SIZE = 80;

/** A longer name would not fit on one line in the title size. */
const MAX_TITLE_LENGTH = 14;

export function ProfileHeader({ displayName, city }: ProfileHeaderProps) {
  const { t } = useTranslation('account');
  return (
    <View style={styles.header}>
      {displayName ? (
        <HexAvatar name={displayName} size={AVATAR_SIZE} color="accent" />
      ) : (
        <HexBadge size={AVATAR_SIZE} color="accent">
          <Icon name="steering" size={34} color="accent" />
        </HexBadge>
      )}
      <View style={styles.text}>
        <Text
          variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          color={displayName ? 'textPrimary' : 'textMuted'}
          numberOfLines={2}
        >
          {displayName || t('profile.namePlaceholder')}
        </Text>
        <Text color="textSecondary">{city?.name ?? t('profile.noCity')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
