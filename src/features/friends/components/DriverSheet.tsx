import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../services/api/ApiError';
import { Notice } from '../../../shared/components/Notice';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { Text } from '../../../shared/components/Text';
import { DriverSafetySheet } from '../../safety';
import { useDriver } from '../hooks/friendQueries';
import { DriverCard, DriverCardSkeleton } from './DriverCard';
import { RelationButtons } from './RelationButtons';

type DriverSheetProps = Pick<
  ComponentProps<typeof DriverSafetySheet>,
  'driver' | 'initialStep' | 'onBlocked' | 'onClose'
>;

function SheetDetails({ driver, onClose }: DriverSheetProps) {
  const { t } = useTranslation('friends');
  const query = useDriver(driver.userId);

  if (hasErrorCode(query.error, 'not_found') || query.data?.isBlocked) {
    return (
      <Notice
        icon="account-off"
        color="textSecondary"
        message={t('driver.notFound')}
      />
    );
  }
  return (
    <ServerQueryView isCompact query={query} skeleton={<DriverCardSkeleton />}>
      {({ relation, standing }) => (
        <>
          <DriverCard
            car={driver.car}
            standing={standing}
            onClubPress={onClose}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t(`relations.${relation}`)}
          </Text>
          <RelationButtons
            driver={driver}
            relation={relation}
            onSuccess={onClose}
          />
        </>
      )}
    </ServerQueryView>
  );
}

/** Shows another driver, with the friend request actions that apply. It is visible while mounted. */
export function DriverSheet(props: DriverSheetProps) {
  return (
    <DriverSafetySheet {...props}>
      <SheetDetails {...props} />
    </DriverSafetySheet>
  );
}
