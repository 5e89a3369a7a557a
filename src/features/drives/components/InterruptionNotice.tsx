import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { isInterruption } from '../../../domain/drives/driveEnd';
import { Notice } from '../../../shared/components/Notice';
import type { Drive } from '../../../shared/types/drive';

interface InterruptionNoticeProps {
  drive: Drive;
  style?: StyleProp<ViewStyle>;
}

/** Shows why `drive` was cut short and the remedy. Renders nothing for other drives. */
export function InterruptionNotice({ drive, style }: InterruptionNoticeProps) {
  const { t } = useTranslation('drives');
  const reason = drive.endReason;

  return (
    isInterruption(reason) && (
      <Notice
        icon={reason === 'battery_saver' ? 'battery-alert' : 'alert'}
        title={t(`interruption.${reason}.title`)}
        message={t(`interruption.${reason}.remedy`)}
        style={style}
      />
    )
  );
}
