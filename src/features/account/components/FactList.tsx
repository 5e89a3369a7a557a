import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing, type ColorName } from '../../../shared/constants/theme';

interface FactListProps {
  facts: { icon: IconName; text: string }[];
  iconColor: ColorName;
}

/** Short statements, each after an icon. */
export function FactList({ facts, iconColor }: FactListProps) {
  return (
    <View style={styles.list}>
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={20} color={iconColor} />
          <Text color="textSecondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
