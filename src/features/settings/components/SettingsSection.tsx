import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { RowSeparator } from './RowSeparator';

interface SettingsSectionProps {
  title?: string;
  /** One child per row. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View>
      {title ? (
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <RowSeparator />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  card: { paddingVertical: spacing.xs },
});
