import { useTranslation } from 'react-i18next';
import { Button } from '../../src/shared/components/Button';
import type { AppleSignInButtonProps } from '../../src/shared/types/account';

export function FakeAppleSignInButton({ onPress }: AppleSignInButtonProps) {
  const { t } = useTranslation('account');
  return (
    <Button
      variant="inverted"
      icon="apple"
      label={t('signIn.apple')}
      onPress={onPress}
    />
  );
}
