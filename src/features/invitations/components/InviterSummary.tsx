import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { DriverDetails } from '../../../../common/api';
import { NumberText } from '../../../shared/components/NumberText';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { radii, spacing } from '../../../shared/constants/theme';
import { SIDE_COLORS } from '../../../shared/game/comparison';
import { DriverAvatar } from '../../../shared/game/DriverAvatar';
import { useProfile } from '../../../shared/hooks/useSession';
import { DriverCard } from '../../friends';

interface InviterSummaryProps {
  inviter: DriverDetails;
  isOwn: boolean;
}

/** The avatars shrink with the screen, which keeps the card visible on a short one. */
const AVATAR_TO_SCREEN_HEIGHT_RATIO = 0.095;
/** A longer headline is set in a smaller size. */
const MAX_TITLE_LENGTH = 27;

export function InviterSummary({ inviter, isOwn }: InviterSummaryProps) {
  const { t } = useTranslation(['invitations', 'friends', 'leaderboards']);
  const profile = useProfile();
  const avatarSize = Math.round(
    useSafeAreaFrame().height * AVATAR_TO_SCREEN_HEIGHT_RATIO,
  );
  const { displayName: name, car, relation, standing, isHidden } = inviter;

  function getText(): [headline: string, message: string] {
    if (isOwn) {
      return [
        t('own.headline'),
        t(profile?.hidePublic ? 'own.hiddenMessage' : 'own.message'),
      ];
    }
    return isHidden
      ? [t('hidden.headline'), t('hidden.message')]
      : [
          t(`driver.headlines.${relation}`, { name }),
          t(`friends:relations.${relation}`),
        ];
  }

  const [headline, message] = getText();
  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.centeredRow}>
        {profile && (
          <DriverAvatar
            driver={profile}
            size={avatarSize}
            color={SIDE_COLORS.own}
          />
        )}
        {!isOwn && (
          <>
            <NumberText
              value={t('leaderboards:versus')}
              size={22}
              color="textMuted"
            />
            <DriverAvatar
              driver={inviter}
              size={avatarSize}
              color={SIDE_COLORS.rival}
            />
          </>
        )}
      </View>
      <Text
        role="heading"
        variant={headline.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        align="center"
      >
        {headline}
      </Text>
      {!isHidden && <DriverCard car={car} standing={standing} />}
      <Text
        variant={isHidden ? 'body' : 'caption'}
        color="textSecondary"
        align="center"
      >
        {message}
      </Text>
    </View>
  );
}

export function InviterSkeleton() {
  return (
    <Skeleton style={styles.summary}>
      <View style={styles.centeredRow}>
        <SkeletonBlock width={72} height={72} borderRadius={radii.full} />
        <SkeletonBlock width={72} height={72} borderRadius={radii.full} />
      </View>
      <View style={styles.centeredRow}>
        <SkeletonBlock width="64%" height={28} />
      </View>
      <SkeletonBlock height={280} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  centeredRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
