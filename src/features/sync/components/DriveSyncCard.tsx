import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CELLS_PER_UPLOAD } from '../../../../common/cells';
import { translateErrorBody } from '../../../services/api/apiMessages';
import { Card } from '../../../shared/components/Card';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import type { Drive } from '../../../shared/types/drive';
import { SYNC_STATUS_ICONS } from '../constants/syncStatusIcons';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { DriveSyncAction } from './DriveSyncAction';
import { PrivateCellNote } from './PrivateCellNote';

interface DriveSyncCardProps {
  drive: Drive;
}

/** Explains whether a drive's cells count in the season, and offers the next step. */
export function DriveSyncCard({ drive }: DriveSyncCardProps) {
  const { t } = useTranslation('sync');
  const status = useSyncStatus(drive);

  if (drive.status !== 'done' || drive.needsConfirmation) {
    return null;
  }

  function getMessage(): string {
    if (status === 'sent' && drive.takenOverCellCount) {
      return t('takenOver.message', { count: drive.takenOverCellCount });
    }
    return status === 'rejected' && drive.syncError
      ? translateErrorBody(drive.syncError)
      : t(`status.${status}.message`);
  }

  const icon = SYNC_STATUS_ICONS[status];
  const canClaimCells =
    status === 'sent' || status === 'skipped' || drive.syncState === 'pending';
  const publicCellCount = drive.cellCount - (drive.privateCellCount ?? 0);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <HexBadge size={48} color={icon.color}>
          <Icon {...icon} />
        </HexBadge>
        {/* A flattened view cannot be a live region. */}
        <View collapsable={false} aria-live="polite" style={styles.text}>
          <Text variant="row">{t(`status.${status}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {getMessage()}
          </Text>
        </View>
      </View>
      {canClaimCells && publicCellCount > MAX_CELLS_PER_UPLOAD && (
        <Text variant="caption" color="textMuted">
          {t('cellLimit', {
            limit: MAX_CELLS_PER_UPLOAD,
            total: drive.cellCount,
          })}
        </Text>
      )}
      <PrivateCellNote drive={drive} />
      {/* A day's total never decreases, so sending such a drive again cannot succeed. */}
      {drive.syncError?.code !== 'daily_limit_reached' && (
        <DriveSyncAction driveId={drive.id} status={status} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
