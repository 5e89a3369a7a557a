import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Club, Driver } from '../../../../common/api';
import { Notice } from '../../../shared/components/Notice';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { ServerList } from '../../../shared/game/ServerList';
import { getUserId } from '../../../shared/utils/drivers';
import { useDriverDetails } from '../../friends';
import { MemberRow } from './MemberRow';
import { RemoveMemberSheet } from './RemoveMemberSheet';

interface ClubMembersProps {
  club: Club;
  /** The query that returned `club`. */
  query: UseQueryResult<Club>;
  header: ReactNode;
}

export function ClubMembers({ club, ...listProps }: ClubMembersProps) {
  const { t } = useTranslation('clubs');
  const { openDriver, driverSheet } = useDriverDetails();
  const [selectedMember, setSelectedMember] = useState<Driver | null>(null);
  const memberToRemove = club.members.find(
    member => member.userId === selectedMember?.userId,
  );
  // The member has left in the meantime.
  if (selectedMember && !memberToRemove) {
    setSelectedMember(null);
  }
  const hiddenMemberCount = club.memberCount - club.members.length;

  return (
    <>
      <ServerList
        {...listProps}
        items={club.members}
        keyExtractor={getUserId}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            onPress={openDriver}
            onRemove={
              club.viewerRole === 'owner' && !item.isOwner
                ? setSelectedMember
                : undefined
            }
          />
        )}
        ListFooterComponent={
          hiddenMemberCount > 0 ? (
            <Notice
              icon="eye-off"
              color="textSecondary"
              message={t('club.hiddenMemberCount', {
                count: hiddenMemberCount,
              })}
            />
          ) : null
        }
      >
        <SectionHeading title={t('memberCount', { count: club.memberCount })} />
      </ServerList>
      {driverSheet}
      {memberToRemove && (
        <RemoveMemberSheet
          clubId={club.id}
          member={memberToRemove}
          query={listProps.query}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
