import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

/** Asks a driver without a home city to choose one. */
export function NoCityState() {
  const { t } = useTranslation('leaderboards');
  const navigation = useAppNavigation();
  return (
    <MessageState
      isCompact
      icon="map-marker-question"
      title={t('noCity.title')}
      message={t('noCity.message')}
      action={{
        label: t('noCity.action'),
        onPress: () => navigation.navigate('ProfileForm'),
      }}
    />
  );
}
