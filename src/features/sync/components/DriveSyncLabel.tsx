import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useServerAccess } from '../../../shared/hooks/useSession';
import type { Drive } from '../../../shared/types/drive';
import { SYNC_STATUS_ICONS } from '../constants/syncStatusIcons';
import { useSyncStatus } from '../hooks/useSyncStatus';

interface DriveSyncLabelProps {
  drive: Drive;
}

const TAKEOVER_ICON = {
  name: 'flag-variant',
  color: 'otherCellColor',
} as const;

/** One line for a drive's row. The state that the user expects of every drive gets no line. */
export function DriveSyncLabel({ drive }: DriveSyncLabelProps) {
  const { t } = useTranslation('sync');
  const status = useSyncStatus(drive);
  const isSyncExpected = useServerAccess() === 'ready';
  const takenOverCellCount = drive.takenOverCellCount ?? 0;
  const isSkipped = drive.syncState === 'skipped' && status !== 'unconfirmed';

  if (
    (status === 'sent' && takenOverCellCount === 0) ||
    status === 'sentBeforeSignOut' ||
    (isSkipped && !isSyncExpected)
  ) {
    return null;
  }
  const icon = status === 'sent' ? TAKEOVER_ICON : SYNC_STATUS_ICONS[status];
  return (
    <View style={styles.label}>
      <Icon {...icon} size={14} />
      <Text
        variant="small"
        color={icon.color}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {status === 'sent'
          ? t('takenOver.label', { count: takenOverCellCount })
          : t(`status.${status}.title`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 2,
  },
  text: { flexShrink: 1 },
});
