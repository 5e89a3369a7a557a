import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import {
  useDismissExportReminder,
  useExportStatus,
} from '../hooks/exportStatusQueries';

/** A row of the drive list. */
export function ExportReminder() {
  const { t } = useTranslation('transfer');
  const navigation = useAppNavigation();
  const { data: status } = useExportStatus();
  const dismissAction = useDismissExportReminder();

  if (!status?.isReminderDue) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Transfer')}
        style={styles.content}
      >
        <Icon name="tray-arrow-up" color="accent" />
        <View style={styles.text}>
          <Text variant="control">
            {t('reminder.title', { count: status.unexportedDriveCount })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('reminder.message')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        isPlain
        icon="close"
        color="textMuted"
        accessibilityLabel={t('reminder.dismiss')}
        onPress={dismissAction.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.sm,
    padding: 0,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
