import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Screen } from '../../../shared/components/Screen';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

interface DriveUnavailableProps {
  /** False if the drive was read and does not exist. */
  isError: boolean;
  onRetry(): void;
}

/** Replaces a screen whose drive cannot be shown. */
export function DriveUnavailable({ isError, onRetry }: DriveUnavailableProps) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  return (
    <Screen>
      {isError ? (
        <ReadErrorState onRetry={onRetry} />
      ) : (
        <MessageState
          icon="map-marker-off"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: navigation.popToTop }}
        />
      )}
    </Screen>
  );
}
