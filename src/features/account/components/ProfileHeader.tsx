import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../../../common/api';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';

interface ProfileHeaderProps {
  profile: Profile;
}

/** A longer name would not fit on one line in the title size. */
const MAX_TITLE_LENGTH = 14;

export function ProfileHeader({
  profile: { displayName, city },
}: ProfileHeaderProps) {
  const { t } = useTranslation('account');
  return (
    <View style={styles.header}>
      <HexAvatar name={displayName} size={80} color="accent" />
      <View style={styles.text}>
        <Text
          variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {displayName}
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
