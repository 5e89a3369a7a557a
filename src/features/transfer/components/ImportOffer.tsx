import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useHasAccountHistory } from '../hooks/exportStatusQueries';

interface ImportOfferProps {
  illustration: ReactNode;
  /** The message of the empty drive list. */
  children: ReactNode;
}

/** An account with history gets an explanation in place of `illustration`, and anyone else a link. */
export function ImportOffer({ illustration, children }: ImportOfferProps) {
  const { t } = useTranslation('transfer');
  const navigation = useAppNavigation();
  const { data: hasAccountHistory } = useHasAccountHistory();
  const openTransfer = () => navigation.navigate('Transfer');
  return (
    <>
      {hasAccountHistory ? (
        <Card style={styles.card}>
          <ListRow
            icon="tray-arrow-down"
            title={t('offer.title')}
            subtitle={t('offer.message')}
            onPress={openTransfer}
          />
        </Card>
      ) : (
        illustration
      )}
      {children}
      {!hasAccountHistory && (
        <Button
          isCompact
          variant="text"
          icon="tray-arrow-down"
          label={t('offer.action')}
          onPress={openTransfer}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, marginBottom: spacing.lg },
  link: { alignSelf: 'center', marginBottom: -spacing.md },
});
