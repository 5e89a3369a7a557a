import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Club } from '../../../../common/api';
import { hasErrorCode } from '../../../services/api/ApiError';
import { MessageState } from '../../../shared/components/MessageState';
import { RowsSkeleton } from '../../../shared/components/RowsSkeleton';
import { ServerQueryView } from '../../../shared/components/ServerQueryView';
import { SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, sizes } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

interface ClubStatusProps {
  query: UseQueryResult<Club>;
}

/** The states in which there is no club to show: loading, failed and deleted. */
export function ClubStatus({ query }: ClubStatusProps) {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasErrorCode(query.error, 'not_found') ? (
        <MessageState
          icon="shield-off"
          title={t('club.notFound.title')}
          message={t('club.notFound.message')}
          action={{
            label: t('club.notFound.action'),
            onPress: () => navigation.popTo('Clubs'),
          }}
        />
      ) : (
        <ServerQueryView
          query={query}
          skeleton={
            <RowsSkeleton>
              <SkeletonBlock height={176} borderRadius={radii.card} />
              <SkeletonBlock
                height={sizes.touchTarget}
                borderRadius={radii.full}
              />
            </RowsSkeleton>
          }
        >
          {() => null}
        </ServerQueryView>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
});
