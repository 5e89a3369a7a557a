import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClubMember, Driver } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { RowCard } from '../../../shared/components/RowCard';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { DriverIdentity } from '../../../shared/game/DriverIdentity';
import { useDriverLabels } from '../../../shared/game/useDriverLabels';

interface MemberRowProps {
  member: ClubMember;
  onPress(member: Driver): void;
  /** Adds a remove button. */
  onRemove?(member: Driver): void;
}

export const MemberRow = memo(function MemberRowContent({
  member,
  onPress,
  onRemove,
}: MemberRowProps) {
  const { t } = useTranslation('clubs');
  const { name } = useDriverLabels(member);
  return (
    <RowCard
      isDisabled={member.isHidden}
      onPress={() => onPress(member)}
      actions={
        onRemove && (
          <IconButton
            isPlain
            icon="account-remove-outline"
            color="textSecondary"
            accessibilityLabel={t('removeMember.action', { name })}
            onPress={() => onRemove(member)}
          />
        )
      }
    >
      <DriverIdentity driver={member} />
      {member.isOwner && (
        <>
          <Icon name="crown" size={16} color="gold" />
          <Text
            variant="captionStrong"
            color="gold"
            maxFontSizeMultiplier={1.2}
            style={styles.ownerLabel}
          >
            {t('club.owner')}
          </Text>
        </>
      )}
    </RowCard>
  );
});

const styles = StyleSheet.create({ ownerLabel: { marginRight: spacing.xs } });
