import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { Screen } from '../../../shared/components/Screen';
import { PrivacyTopicCard } from '../components/PrivacyTopicCard';

// docs/privacy.md states the same facts in technical terms. Change both together.
const TOPICS = [
  { key: 'phone', icon: 'cellphone-lock', color: 'success' },
  { key: 'server', icon: 'cloud-upload', color: 'accent' },
  { key: 'drivers', icon: 'account-multiple', color: 'clubCellColor' },
  { key: 'parking', icon: 'shield-home', color: 'success' },
  { key: 'maps', icon: 'map', color: 'otherCellColor' },
  { key: 'controls', icon: 'tune-variant', color: 'accent' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('privacy.title')}>
      <MessageState
        isCompact
        icon="shield-check"
        title={t('privacy.headline')}
        message={t('privacy.summary')}
      />
      {TOPICS.map(({ key, ...badge }) => (
        <PrivacyTopicCard
          key={key}
          {...badge}
          title={t(`privacy.${key}.title`)}
          paragraphs={t(`privacy.${key}.paragraphs`, { returnObjects: true })}
        />
      ))}
    </Screen>
  );
}
