import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** Shown at the trailing edge, such as a count. */
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
