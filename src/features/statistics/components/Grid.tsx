import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps {
  columnCount: number;
  rowGap?: number;
  /** Null leaves its position empty. */
  children: ReactNode[];
}

/** Fills columns of equal width row by row. */
export function Grid({ columnCount, rowGap, children }: GridProps) {
  const rowCount = Math.ceil(children.length / columnCount);
  return (
    <View style={{ rowGap }}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {children[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
