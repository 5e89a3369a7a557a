import { useInlineApiAction } from '../hooks/useApiAction';
import { ConfirmationSheet } from './ConfirmationSheet';

interface ApiConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Confirms a destructive request. It is visible while mounted. */
export function ApiConfirmationSheet({
  onConfirm,
  ...sheetProps
}: ApiConfirmationSheetProps) {
  const confirmAction = useInlineApiAction(async () => {
    await onConfirm();
    sheetProps.onClose();
  });
  return (
    <ConfirmationSheet
      {...sheetProps}
      isVisible
      isPending={confirmAction.isPending}
      errorMessage={confirmAction.errorMessage}
      onConfirm={confirmAction.run}
    />
  );
}
