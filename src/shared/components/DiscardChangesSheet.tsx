import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  hasUnsavedChanges: boolean;
}

/** Asks for confirmation before the screen closes with unsaved input. */
export function DiscardChangesSheet({
  hasUnsavedChanges,
}: DiscardChangesSheetProps) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // iOS can freeze if it presents a modal while a cancelled back swipe is still animating.
  useEffect(() => {
    if (hasUnsavedChanges) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [hasUnsavedChanges, navigation]);

  return (
    blockedAction && (
      <ConfirmationSheet
        isVisible
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
