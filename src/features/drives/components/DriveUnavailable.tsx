import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Screen } from '../../../shared/components/Screen';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { HistoryEntry } from '../../../shared/types/history';

interface DriveUnavailableProps {
  entryType?: HistoryEntry['type'];
  /** False if the drive was read and does not exist. */
  isError: boolean;
  onRetry(): void;
}

/** Replaces a screen whose drive or trip cannot be shown. */
export function DriveUnavailable({
  entryType = 'drive',
  isError,
  onRetry,
}: DriveUnavailableProps) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  const group = entryType === 'trip' ? 'missingTrip' : 'missing';
  return (
    <Screen>
      {isError ? (
        <ReadErrorState onRetry={onRetry} />
      ) : (
        <MessageState
          icon="map-marker-off"
          title={t(`${group}.title`)}
          message={t(`${group}.message`)}
          action={{ label: t('missing.action'), onPress: navigation.popToTop }}
        />
      )}
    </Screen>
  );
}
