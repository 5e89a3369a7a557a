import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { usePageOpener, useSupportEmail } from '../../safety';
import { ExternalLinkRow } from './ExternalLinkRow';
import { SettingsSection } from './SettingsSection';

export function SupportSection() {
  const { t } = useTranslation('safety');
  const { webBrowser } = useServices();
  const openPage = usePageOpener();
  const supportEmail = useSupportEmail();
  const mailAction = useAsyncAction(() =>
    webBrowser.openUrl(`mailto:${supportEmail}`),
  );

  return (
    <SettingsSection title={t('support.title')}>
      <ExternalLinkRow
        icon="email"
        title={t('support.contact')}
        subtitle={supportEmail ?? t('support.contactOnWeb')}
        onPress={() =>
          supportEmail ? mailAction.run() : openPage('privacy', '#contact')
        }
      />
      <ExternalLinkRow
        icon="file-lock"
        title={t('pages.privacy')}
        onPress={() => openPage('privacy')}
      />
      <ExternalLinkRow
        icon="file-document"
        title={t('pages.terms')}
        onPress={() => openPage('terms')}
      />
    </SettingsSection>
  );
}
