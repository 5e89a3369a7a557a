import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { ExternalLinkRow } from './ExternalLinkRow';
import { SettingsSection } from './SettingsSection';

const DATA_CREDITS = [
  { key: 'mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'geoNames', url: 'https://www.geonames.org/about.html' },
  {
    key: 'vehicles',
    url: 'https://www.npmjs.com/package/@meterapp/vehicle-db',
  },
  { key: 'icons', url: 'https://pictogrammers.com/library/mdi/' },
] as const;

export function DataCreditsSection() {
  const { t } = useTranslation('settings');
  const { webBrowser } = useServices();
  const openAction = useAsyncAction((url: string) => webBrowser.openUrl(url));

  return (
    <SettingsSection title={t('credits.title')}>
      {DATA_CREDITS.map(({ key, url }) => (
        <ExternalLinkRow
          key={key}
          title={t(`credits.${key}.title`)}
          subtitle={t(`credits.${key}.attribution`)}
          onPress={() => openAction.run(url)}
        />
      ))}
    </SettingsSection>
  );
}
