import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
} from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { formatElapsedTime } from '../../../shared/utils/quantityFormatters';
import type { ActiveDrive } from '../../../store/recordingStore';
import { useElapsedTimeS } from '../hooks/useElapsedTimeS';

interface RecordingBannerProps {
  drive: ActiveDrive;
}

export function RecordingBanner({ drive }: RecordingBannerProps) {
  const { t } = useTranslation('recording');
  const { recorder, recordingStore } = useServices();
  const hasStorageError = useStore(
    recordingStore,
    state => state.hasStorageError,
  );
  const elapsedTimeS = useElapsedTimeS(drive.startedAtMs);
  const stopAction = useAsyncAction(() => recorder.stopDrive());

  return (
    <View style={styles.banner}>
      <View style={styles.status}>
        <Icon name="circle" size={10} color="error" />
        <Text role="heading" variant="label">
          {t('recording')}
        </Text>
      </View>
      <NumberText size={76} value={formatElapsedTime(elapsedTimeS)} />
      {/* Stop stays above the position of Start recording, so that a double tap cannot press both. */}
      <Button
        label={t('stop')}
        icon="stop"
        variant="destructive"
        isLoading={stopAction.isPending}
        onPress={stopAction.run}
        style={styles.stopButton}
      />
      <Text
        color={hasStorageError ? 'warning' : 'textSecondary'}
        align="center"
      >
        {hasStorageError
          ? t('storageError.banner')
          : t(`hint.${drive.startMode}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    padding: spacing.lg + spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.45),
    boxShadow: `0 0 32px ${applyOpacity(colors.accent, 0.18)}`,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stopButton: {
    alignSelf: 'stretch',
    minHeight: 64,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
  },
});
