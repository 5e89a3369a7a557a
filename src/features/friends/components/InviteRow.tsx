import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { TintedCard } from '../../../shared/components/TintedCard';
import { spacing } from '../../../shared/constants/theme';
import { useInviteAction } from '../../../shared/game/useInviteAction';

/** Shares the driver's invitation link. */
export function InviteRow() {
  const { t } = useTranslation('invitations');
  const { label, icon, onPress } = useInviteAction();
  return (
    <TintedCard color="accent" style={styles.card}>
      <ListRow
        leading={
          <HexBadge size={40} color="accent">
            <Icon name={icon} size={20} color="accent" />
          </HexBadge>
        }
        title={label}
        subtitle={t('share.hint')}
        onPress={onPress}
      />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
