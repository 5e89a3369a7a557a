import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing, type ColorName } from '../../../shared/constants/theme';

interface PrivacyTopicCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  paragraphs: readonly string[];
}

export function PrivacyTopicCard({
  icon,
  color,
  title,
  paragraphs,
}: PrivacyTopicCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <HexBadge size={40} color={color}>
          <Icon name={icon} size={18} color={color} />
        </HexBadge>
        <Text role="heading" variant="row" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
