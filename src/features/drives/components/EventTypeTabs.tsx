import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type {
  DriveEventType,
  DriveStatistics,
} from '../../../shared/types/driveStatistics';
import { EVENT_TYPES } from '../utils/eventTypes';

interface EventTypeTabsProps {
  statistics: DriveStatistics;
  /** Null selects the route without events. */
  selectedType: DriveEventType | null;
  onSelect(eventType: DriveEventType | null): void;
}

interface Tab {
  eventType: DriveEventType | null;
  icon: IconName;
  caption: string;
  accessibilityLabel: string;
}

/** Shows a tab for the route, and one for each type of event that occurred. */
export function EventTypeTabs({
  statistics,
  selectedType,
  onSelect,
}: EventTypeTabsProps) {
  const { t } = useTranslation('driveDetail');
  const { formatNumber } = useFormatters();
  const tabs: Tab[] = [
    {
      eventType: null,
      icon: 'map-marker-path',
      caption: t('map.route'),
      accessibilityLabel: t('map.route'),
    },
  ];
  for (const eventType of Object.keys(EVENT_TYPES) as DriveEventType[]) {
    const { statistic, icon } = EVENT_TYPES[eventType];
    const count = statistics[statistic];
    if (count) {
      tabs.push({
        eventType,
        icon,
        caption: formatNumber(count),
        accessibilityLabel: t(`eventCount.${eventType}`, { count }),
      });
    }
  }

  return (
    tabs.length > 1 && (
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ eventType, icon, caption, accessibilityLabel }) => {
          const isSelected = eventType === selectedType;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={icon}
              role="tab"
              aria-label={accessibilityLabel}
              aria-selected={isSelected}
              onPress={() => onSelect(eventType)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={20} color={color} />
              <Text
                variant="small"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {caption}
              </Text>
            </Touchable>
          );
        })}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  selectedTab: {
    backgroundColor: colors.surfaceAccent,
    borderColor: colors.accent,
  },
});
