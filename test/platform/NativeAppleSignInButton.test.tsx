import { render, screen } from '@testing-library/react-native';
import { NativeAppleSignInButton } from '../../src/platform/NativeAppleSignInButton';

it('renders the native "Continue with Apple" view at the size of a button', () => {
  render(<NativeAppleSignInButton onPress={jest.fn()} />);

  expect(screen.toJSON()).toMatchObject({
    type: 'RNAppleAuthButtonViewManagerWhiteContinue',
    props: { cornerRadius: 26, style: { height: 52 } },
  });
});

it('calls onPress for the native press event', () => {
  const onPress = jest.fn();
  render(<NativeAppleSignInButton onPress={onPress} />);

  screen.root.props.onPress();

  expect(onPress).toHaveBeenCalledTimes(1);
});
