import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/constants/theme';
import {
  useServerAccess,
  useVisibility,
} from '../../../shared/hooks/useSession';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useAccountRefresh, useSetHidePublic } from '../../account';
import { SwitchRow } from './SwitchRow';

export function HidePublicRow() {
  const { t } = useTranslation('settings');
  const visibility = useVisibility();
  const serverAccess = useServerAccess();
  const setHidePublicAction = useSetHidePublic();
  const refreshAction = useAccountRefresh();
  const hidePublic = useSettings(settings => settings.hidePublic);

  // A switch would state one of the two values.
  if (visibility === 'unknown' && !setHidePublicAction.isPending) {
    return (
      <ListRow
        leading={<Icon name="help-circle" color="warning" />}
        title={t('hidePublic.title')}
        subtitle={t('hidePublic.unconfirmed')}
        trailing={
          refreshAction.isPending ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name="refresh" color="accent" />
          )
        }
        onPress={refreshAction.run}
      />
    );
  }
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
