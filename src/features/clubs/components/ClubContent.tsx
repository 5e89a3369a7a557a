import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CLUB_MEMBERS, type Club } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/constants/theme';
import { useInviteAction } from '../../../shared/game/useInviteAction';
import { ClubIdentityCard } from './ClubIdentityCard';
import { ClubLeaderboard } from './ClubLeaderboard';
import { ClubMembers } from './ClubMembers';
import { ClubTotals } from './ClubTotals';

interface ClubContentProps {
  club: Club;
  /** The query that returned `club`. */
  query: UseQueryResult<Club>;
}

const TABS = ['leaderboard', 'members'] as const;
type ClubTab = (typeof TABS)[number];

export function ClubContent({ club, query }: ClubContentProps) {
  const { t } = useTranslation('clubs');
  const [tab, setTab] = useState<ClubTab>('leaderboard');
  const inviteAction = useInviteAction(club);
  const isMember = club.viewerRole !== 'none';

  const header = (
    <View style={styles.header}>
      <ClubIdentityCard
        name={club.name}
        caption={t(`club.captions.${club.viewerRole}`, {
          city: club.city.name,
        })}
        isOwn={isMember}
      >
        <ClubTotals club={club} />
        {isMember && club.memberCount < MAX_CLUB_MEMBERS && (
          <Button isCompact variant="secondary" {...inviteAction} />
        )}
      </ClubIdentityCard>
      <SegmentedControl<ClubTab>
        options={TABS.map(value => ({ value, label: t(`club.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        accessibilityLabel={t('club.sections')}
      />
    </View>
  );
  return tab === 'leaderboard' ? (
    <ClubLeaderboard club={club} header={header} />
  ) : (
    <ClubMembers club={club} query={query} header={header} />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.xs },
});
