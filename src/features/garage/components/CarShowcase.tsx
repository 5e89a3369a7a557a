import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CarModel } from '../../../../common/api';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { formatCarName } from '../../../shared/utils/drivers';
import { getBodyStyle } from '../utils/getBodyStyle';
import { CarIllustration } from './CarIllustration';

interface CarShowcaseProps {
  car: CarModel | null;
  /** A control beside the car's name. */
  action?: ReactNode;
}

/** A card with the driver's car. */
export function CarShowcase({ car, action }: CarShowcaseProps) {
  const { t } = useTranslation('garage');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View
          accessible
          aria-label={`${t('ownCar')}, ${car ? formatCarName(car) : t('noCar')}`}
          style={styles.name}
        >
          <Text variant="label" color={car ? 'accent' : 'textMuted'}>
            {car?.make ?? t('ownCar')}
          </Text>
          <Text variant="title">{car?.model ?? t('noCar')}</Text>
        </View>
        {action}
      </View>
      <CarIllustration bodyStyle={car && getBodyStyle(car)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
