import { StyleSheet, View } from 'react-native';
import type { ListedDriver } from '../../../common/api';
import { Text } from '../components/Text';
import { spacing } from '../constants/theme';
import { DriverAvatar } from './DriverAvatar';
import { useDriverLabels } from './useDriverLabels';

interface DriverIdentityProps {
  driver: ListedDriver;
  /** Replaces the car's name. */
  subtitle?: string;
}

/** A driver's avatar, name and car. It fills the remaining width of a row. */
export function DriverIdentity({ driver, subtitle }: DriverIdentityProps) {
  const { isOwn, name, carName } = useDriverLabels(driver);
  const caption = subtitle ?? carName;

  return (
    <View style={styles.identity}>
      <DriverAvatar driver={driver} color={isOwn ? 'accent' : undefined} />
      <View style={styles.text}>
        <Text variant="row" numberOfLines={1}>
          {name}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
