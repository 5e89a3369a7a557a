import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../shared/components/Chip';
import { useAccessAction } from '../../../shared/hooks/useAccessAction';
import type { ServerAccess } from '../../../shared/hooks/useSession';

interface SeasonAccessChipProps {
  access: Exclude<ServerAccess, 'ready'>;
}

/** Says how to get the season map, and leads there. */
export function SeasonAccessChip({ access }: SeasonAccessChipProps) {
  const { t } = useTranslation('territory');
  const action = useAccessAction(access);
  return (
    action && (
      <Chip
        icon={
          access === 'deviceOnly' ? 'shield-lock-outline' : 'flag-checkered'
        }
        iconColor="accent"
        label={t(`season.access.${access}`)}
        onPress={action.onPress}
        style={styles.chip}
      />
    )
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
