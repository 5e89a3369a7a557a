import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useHasAccountHistory } from '../hooks/exportStatusQueries';

/** For a phone without drives. An account's cells come back at sign-in, but its drives do not. */
export function ImportOffer() {
  const { t } = useTranslation('transfer');
  const navigation = useAppNavigation();
  const audience = useHasAccountHistory().data ? 'returning' : 'new';
  return (
    <Card style={styles.card}>
      <ListRow
        icon="tray-arrow-down"
        title={t(`offer.${audience}.title`)}
        subtitle={t(`offer.${audience}.message`)}
        onPress={() => navigation.navigate('Transfer')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
