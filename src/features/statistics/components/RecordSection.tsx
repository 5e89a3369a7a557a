import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardStyles } from '../../../shared/components/Card';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing, type ColorName } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type {
  DriveRecord,
  RecordField,
} from '../../../shared/types/periodStatistics';
import { getEntryTitle } from '../../drives';
import { formatTotal } from '../utils/formatTotal';
import { Grid } from './Grid';

interface RecordSectionProps {
  records: readonly DriveRecord[];
}

const RECORD_ICONS: Record<RecordField, { name: IconName; color: ColorName }> =
  {
    distanceM: { name: 'road-variant', color: 'accent' },
    elevGainM: { name: 'slope-uphill', color: 'gold' },
    maxAltM: { name: 'image-filter-hdr', color: 'clubCellColor' },
    newCellCount: { name: 'hexagon-multiple', color: 'success' },
  };

function RecordTile({ field, value, drive }: DriveRecord) {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const icon = RECORD_ICONS[field];
  const label = t(`records.${field}`);
  const total = formatTotal(field, value, formatters);
  const title = getEntryTitle(drive);
  const day = formatters.formatDay(drive.day, 'short');

  return (
    <Touchable
      aria-label={[label, total.text, title, day].join(', ')}
      onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })}
      style={[cardStyles.card, styles.tile]}
    >
      <View style={styles.header}>
        <HexBadge size={40} color={icon.color}>
          <Icon {...icon} size={20} />
        </HexBadge>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <NumberText {...total} size={30} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {day}
      </Text>
    </Touchable>
  );
}

export function RecordSection({ records }: RecordSectionProps) {
  const { t } = useTranslation('statistics');
  return (
    <View>
      <SectionHeading title={t('records.title')} />
      <View style={styles.tiles}>
        <Grid columnCount={2} rowGap={spacing.sm}>
          {records.map(record => (
            <RecordTile key={record.field} {...record} />
          ))}
        </Grid>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { marginHorizontal: -spacing.xs },
  tile: { flexGrow: 1, marginHorizontal: spacing.xs, paddingRight: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  title: { marginTop: spacing.xs },
});
