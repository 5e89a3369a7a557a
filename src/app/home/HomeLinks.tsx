import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFriendRequestCount } from '../../features/friends';
import { cardStyles } from '../../shared/components/Card';
import { Icon, type IconName } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { colors, radii, spacing } from '../../shared/constants/theme';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';

interface HomeLinkProps {
  routeName: 'Territory' | 'Leaderboards' | 'Friends' | 'Clubs';
  icon: IconName;
  requestCount?: number;
}

const MAX_BADGE_COUNT = 99;

function HomeLink({ routeName, icon, requestCount = 0 }: HomeLinkProps) {
  const { t } = useTranslation('drives');
  const navigation = useAppNavigation();
  const label = t(`links.${routeName}`);

  return (
    <Touchable
      aria-label={
        requestCount > 0
          ? `${label}, ${t('requestCount', { count: requestCount })}`
          : label
      }
      onPress={() => navigation.navigate(routeName)}
      style={[cardStyles.card, styles.link]}
    >
      <Icon name={icon} size={24} color="accent" />
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      {requestCount > 0 && (
        <View style={styles.badge}>
          <Text variant="small" color="textOnAccent" allowFontScaling={false}>
            {requestCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : requestCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function HomeLinks() {
  const requestCount = useFriendRequestCount();
  return (
    <View style={styles.row}>
      <HomeLink routeName="Territory" icon="hexagon-multiple" />
      <HomeLink routeName="Leaderboards" icon="podium" />
      <HomeLink
        routeName="Friends"
        icon="account-multiple"
        requestCount={requestCount}
      />
      <HomeLink routeName="Clubs" icon="shield-star" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  // With a `minWidth` above the content's width, Yoga would leave part of the row empty.
  link: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + 2,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.error,
    borderRadius: radii.full,
  },
});
