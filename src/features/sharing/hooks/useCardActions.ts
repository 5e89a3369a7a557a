import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { logError, logRejection } from '../../../shared/utils/logError';
import { CARD_SIZE } from '../utils/cardLayout';

const SHARED_FILE_NAME = 'Hexmile.png';

/** Saves or sends the view that receives `cardRef`. */
export function useCardActions() {
  const { t } = useTranslation('sharing');
  const { fileSystem, imageCapture, permissions, photoLibrary, shareSheet } =
    useServices();
  const showToast = useToast();
  const cardRef = useRef<View>(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  /** Does nothing if the screen has closed, which can happen during the permission prompt. */
  async function captureCard(consumeFile: (path: string) => Promise<unknown>) {
    if (!cardRef.current) {
      return;
    }
    const path = await imageCapture.captureView(cardRef.current, CARD_SIZE);
    try {
      await consumeFile(path);
    } finally {
      logRejection(`Deleting ${path}`, fileSystem.deleteFile(path));
    }
  }

  const saveAction = useAsyncAction(
    async () => {
      if (
        (await permissions.requestPermission('photoLibraryAdd')) !== 'granted'
      ) {
        setIsPermissionDenied(true);
        return;
      }
      await captureCard(async path => {
        await photoLibrary.saveImage(path);
        showToast(t('save.done'));
      });
    },
    error => {
      logError('Saving the share card', error);
      showToast(t('save.error'), 'error');
    },
  );

  const sendAction = useAsyncAction(
    () =>
      captureCard(path =>
        shareSheet.shareFile(path, 'image/png', SHARED_FILE_NAME),
      ),
    error => {
      logError('Sending the share card', error);
      showToast(t('send.error'), 'error');
    },
  );

  return {
    cardRef,
    saveAction,
    sendAction,
    isPermissionDenied,
    dismissDenial: () => setIsPermissionDenied(false),
  };
}
