import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { applyOpacity, colors, spacing } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useServices';
import {
  RequirementSheet,
  useDetectionStatus,
  useLocationAction,
} from '../../permissions';

/** It is secondary while drives record by themselves. */
export function StartRecordingButton() {
  const { t } = useTranslation('recording');
  const { recorder } = useServices();
  const startAction = useLocationAction(() => recorder.startManualDrive());
  const isSecondary = useDetectionStatus() === 'on';

  return (
    <>
      <Button
        label={t('start')}
        icon="record-circle-outline"
        variant={isSecondary ? 'secondary' : 'primary'}
        isCompact={isSecondary}
        isLoading={startAction.isPending}
        onPress={startAction.run}
        style={isSecondary ? styles.secondary : styles.primary}
      />
      <RequirementSheet {...startAction.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  secondary: {
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 4px 16px ${applyOpacity(colors.background, 0.7)}`,
  },
  primary: {
    paddingHorizontal: spacing.xxl,
    boxShadow: `0 4px 24px ${applyOpacity(colors.accent, 0.35)}`,
  },
});
