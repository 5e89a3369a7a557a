import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import type { DriveEventType } from '../../../shared/types/driveStatistics';
import type { StatisticItem } from '../utils/statisticItems';

interface StatisticTileProps extends StatisticItem {
  onShowEvents(eventType: DriveEventType): void;
}

export function StatisticTile({
  label,
  icon,
  quantity,
  eventType,
  onShowEvents,
}: StatisticTileProps) {
  const { t } = useTranslation(['driveDetail', 'common']);
  const valueText = quantity
    ? `${quantity.value} ${quantity.unit ?? ''}`.trim()
    : t('common:notMeasured');
  const tileProps = {
    'aria-label': `${label}, ${valueText}`,
    style: styles.tile,
  };
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} color="textSecondary" />
      </View>
      <View style={styles.text}>
        <View style={styles.value}>
          {quantity ? (
            <NumberText {...quantity} />
          ) : (
            <Text
              variant="control"
              color="textMuted"
              maxFontSizeMultiplier={1.4}
            >
              {valueText}
            </Text>
          )}
          {eventType && <Icon name="map-marker" size={16} color="accent" />}
        </View>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      </View>
    </>
  );

  return eventType ? (
    <Touchable
      {...tileProps}
      accessibilityHint={t('showOnMapHint')}
      onPress={() => onShowEvents(eventType)}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible {...tileProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '50%',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  icon: { marginTop: spacing.xs },
  text: { flex: 1 },
  value: {
    minHeight: 29,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
