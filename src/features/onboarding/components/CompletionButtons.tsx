import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';

export function CompletionButtons() {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const { onboardingStore } = useServices();
  const completeAction = useAsyncAction(
    async (routeNames: ('Drives' | 'SignIn')[]) => {
      await onboardingStore.saveState({ isComplete: true });
      navigation.reset({
        index: routeNames.length - 1,
        routes: routeNames.map(name => ({ name })),
      });
    },
  );

  return (
    <>
      <Button
        label={t('signIn')}
        onPress={() => completeAction.run(['Drives', 'SignIn'])}
      />
      <Button
        variant="secondary"
        label={t('continueOnDevice')}
        onPress={() => completeAction.run(['Drives'])}
      />
    </>
  );
}
