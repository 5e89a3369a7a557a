import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface RowsSkeletonProps {
  /** Blocks above the rows. */
  children?: ReactNode;
}

const TITLE_WIDTHS = ['52%', '40%', '60%', '46%', '36%'] as const;

export function RowsSkeleton({ children }: RowsSkeletonProps) {
  return (
    <Skeleton style={styles.skeleton}>
      {children}
      {TITLE_WIDTHS.map(titleWidth => (
        <View key={titleWidth} style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.text}>
            <SkeletonBlock width={titleWidth} height={14} />
            <SkeletonBlock width="30%" height={10} />
          </View>
          <SkeletonBlock width={56} height={20} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  text: { flex: 1, gap: spacing.sm },
});
