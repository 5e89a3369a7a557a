import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import type { DayStyle } from '../utils/dayStyles';

interface DayHexagonProps {
  size: number;
  dayStyle: DayStyle;
  children?: ReactNode;
}

export function DayHexagon({ size, dayStyle, children }: DayHexagonProps) {
  return (
    <View>
      <Svg width={size} height={size}>
        <Path
          d={createHexagonPath(size / 2, size / 2, size / 2 - 1)}
          strokeLinejoin="round"
          {...dayStyle.paint}
        />
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
