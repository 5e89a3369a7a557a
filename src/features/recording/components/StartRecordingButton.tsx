import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { applyOpacity, colors, spacing } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useServices';
import { RequirementSheet, useLocationAction } from '../../permissions';

export function StartRecordingButton() {
  const { t } = useTranslation('recording');
  const { recorder } = useServices();
  const startAction = useLocationAction(() => recorder.startManualDrive());

  return (
    <>
      <Button
        label={t('start')}
        icon="record-circle-outline"
        isLoading={startAction.isPending}
        onPress={startAction.run}
        style={styles.button}
      />
      <RequirementSheet {...startAction.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.xxl,
    boxShadow: `0 4px 24px ${applyOpacity(colors.accent, 0.35)}`,
  },
});
