import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_FILE_SIZE_GB } from '../../../domain/gpx/transferLimits';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';

interface ImportCardProps {
  isPrimary: boolean;
  onImport(): void;
}

export function ImportCard({ isPrimary, onImport }: ImportCardProps) {
  const { t } = useTranslation('transfer');
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('import.title')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('import.message', { maxSizeGb: MAX_FILE_SIZE_GB })}
      </Text>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="tray-arrow-down"
        label={t('import.action')}
        onPress={onImport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
