import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

const LINKS = [
  {
    routeName: 'CityStandings',
    labelKey: 'cities.title',
    icon: 'city-variant',
    color: 'otherCellColor',
  },
  {
    routeName: 'ClubStandings',
    labelKey: 'clubStandings',
    icon: 'shield-star',
    color: 'clubCellColor',
  },
] as const;

/** The entries to the rankings of cities and of clubs. */
export function StandingsLinks() {
  const { t } = useTranslation('leaderboards');
  const navigation = useAppNavigation();

  return (
    <View style={styles.links}>
      {LINKS.map(({ routeName, labelKey, icon, color }) => (
        <Touchable
          key={routeName}
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(routeName)}
          style={[
            styles.link,
            { borderColor: applyOpacity(colors[color], 0.35) },
          ]}
        >
          <Icon name={icon} size={20} color={color} />
          <Text
            variant="captionStrong"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(labelKey)}
          </Text>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.sm,
  },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  label: { flexGrow: 1, flexShrink: 1, marginLeft: spacing.sm },
});
