import { useTranslation } from 'react-i18next';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useSetHidePublic } from '../../account';
import { SwitchRow } from './SwitchRow';

export function HidePublicRow() {
  const { t } = useTranslation('settings');
  const hidePublic = useSettings(settings => settings.hidePublic);
  const serverAccess = useServerAccess();
  const setHidePublicAction = useSetHidePublic();

  return (
    <SwitchRow
      icon="eye-off"
      title={t('hidePublic.title')}
      subtitle={t(`hidePublic.description.${serverAccess}`)}
      isOn={hidePublic}
      isPending={setHidePublicAction.isPending}
      isDisabled={serverAccess !== 'ready'}
      onChange={setHidePublicAction.run}
    />
  );
}
