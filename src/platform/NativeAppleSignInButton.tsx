import { AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';
import { sizes } from '../shared/constants/theme';
import type { AppleSignInButtonProps } from '../shared/types/account';

/** iOS supplies the logo, the translated title and the accessibility label. */
export function NativeAppleSignInButton({ onPress }: AppleSignInButtonProps) {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={sizes.button / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // React Native does not measure the native button.
  button: { height: sizes.button },
});
