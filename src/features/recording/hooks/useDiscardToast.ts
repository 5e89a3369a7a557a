import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../shared/hooks/useServices';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useToast } from '../../../shared/hooks/useToast';

/** Explains why a manual or interrupted drive was discarded. */
export function useDiscardToast(): void {
  const { t } = useTranslation('recording');
  const { recordingStore } = useServices();
  const showToast = useToast();
  const units = useSettings(settings => settings.units);
  const discardReason = useStore(recordingStore, state => state.discardReason);

  useEffect(() => {
    if (discardReason) {
      showToast(
        discardReason === 'distance_too_short'
          ? t(`discarded.distance_too_short.${units}`)
          : t(`discarded.${discardReason}`),
        'info',
      );
      recordingStore.setState({ discardReason: null });
    }
  }, [discardReason, recordingStore, showToast, t, units]);
}
