import { useTranslation } from 'react-i18next';
import { MessageState } from './MessageState';

interface ReadErrorStateProps {
  onRetry(): void;
  isCompact?: boolean;
}

/** The error state of a query that reads SQLite. */
export function ReadErrorState({ onRetry, isCompact }: ReadErrorStateProps) {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="database-alert"
      color="error"
      title={t('readError.title')}
      message={t('readError.message')}
      action={{ label: t('retry'), variant: 'secondary', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
