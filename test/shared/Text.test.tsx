import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { Text } from '../../src/shared/components/Text';
import { typography } from '../../src/shared/constants/theme';

it.each([
  [1.2, typography.body.lineHeight],
  [2, undefined],
])(
  'with maxFontSizeMultiplier 1.2 and font scale %d sets lineHeight to %s',
  (fontScale, expectedLineHeight) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(<Text maxFontSizeMultiplier={1.2}>Drives</Text>);

    const style = StyleSheet.flatten(screen.getByText('Drives').props.style);
    expect(style.lineHeight).toBe(expectedLineHeight);
  },
);
