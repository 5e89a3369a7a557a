import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { applyOpacity, colors, spacing } from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';

export function StartRecordingButton() {
  const { t } = useTranslation('recording');
  const { recorder } = useServices();
  const startAction = useAsyncAction(() => recorder.startManualDrive());

  return (
    <Button
      label={t('start')}
      icon="record-circle-outline"
      isLoading={startAction.isPending}
      onPress={startAction.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.xxl,
    boxShadow: `0 4px 24px ${applyOpacity(colors.accent, 0.35)}`,
  },
});
