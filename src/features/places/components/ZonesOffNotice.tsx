import { useTranslation } from 'react-i18next';
import { Notice, type NoticeProps } from '../../../shared/components/Notice';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useSettings } from '../../../shared/hooks/useSettings';

/** Offers to enable `hideParking`. Renders nothing while it is enabled. */
export function ZonesOffNotice({ style }: Pick<NoticeProps, 'style'>) {
  const { t } = useTranslation('places');
  const { settingsStore } = useServices();
  const hideParking = useSettings(settings => settings.hideParking);
  const enableAction = useAsyncAction(() =>
    settingsStore.saveState({ hideParking: true }),
  );

  return hideParking ? null : (
    <Notice
      icon="shield-off-outline"
      title={t('zonesOff.title')}
      message={t('zonesOff.message')}
      action={{ label: t('zonesOff.action'), onPress: enableAction.run }}
      style={style}
    />
  );
}
