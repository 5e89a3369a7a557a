import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Drive } from '../../../shared/types/drive';

interface PrivateCellNoteProps {
  drive: Drive;
}

/** Says how many cells the drive's upload left out. Renders nothing if there were none. */
export function PrivateCellNote({ drive }: PrivateCellNoteProps) {
  const { t } = useTranslation('sync');
  const { cellCount, privateCellCount, syncState } = drive;
  if (syncState !== 'sent' || !privateCellCount) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="shield-check" size={18} color="success" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {privateCellCount === cellCount
          ? t('privateCells.all')
          : t('privateCells.some', { count: privateCellCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
});
