import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useEntry } from '../hooks/driveQueries';
import { getEntryTitle } from '../utils/entryTitles';

interface TripLinkProps {
  tripId: string;
}

/** Leads from a drive to its trip, or back to it. */
export function TripLink({ tripId }: TripLinkProps) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  const trip = useEntry(tripId).data;

  return (
    <Card style={styles.card}>
      <ListRow
        icon="link-variant"
        title={t('partOfTrip')}
        subtitle={trip ? getEntryTitle(trip) : undefined}
        onPress={() =>
          navigation.navigate('TripDetail', { tripId }, { pop: true })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
