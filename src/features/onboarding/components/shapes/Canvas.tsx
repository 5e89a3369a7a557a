import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../utils/canvas';

/** One SVG layer of an illustration. */
export function Canvas({ children }: PropsWithChildren) {
  return (
    <Svg
      width={CANVAS_WIDTH}
      height={CANVAS_HEIGHT}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
