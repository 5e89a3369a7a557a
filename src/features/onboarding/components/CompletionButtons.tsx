import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useSessionStatus, useSignOut } from '../../../shared/hooks/useSession';

/** A sign-in link can be opened at any step, so the last one handles every session status. */
const GAME_BUTTONS = {
  signedOut: { labelKey: 'signIn', routeNames: ['Drives', 'SignIn'] },
  expired: { labelKey: 'signIn', routeNames: ['Drives', 'SignIn'] },
  profileMissing: {
    labelKey: 'continueSignedIn',
    routeNames: ['Drives', 'ProfileForm'],
  },
  ready: { labelKey: 'continueSignedIn', routeNames: ['Drives'] },
} as const;

export function CompletionButtons() {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const { onboardingStore } = useServices();
  const signOut = useSignOut();
  const sessionStatus = useSessionStatus();
  const hasAccount = sessionStatus !== 'signedOut';
  const gameButton = GAME_BUTTONS[sessionStatus];

  const completeAction = useAsyncAction(async (choice: 'game' | 'device') => {
    if (choice === 'device' && hasAccount) {
      await signOut();
    }
    await onboardingStore.saveState({ isComplete: true });
    const routeNames =
      choice === 'game' ? gameButton.routeNames : (['Drives'] as const);
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({ name })),
    });
  });

  return (
    <>
      <Button
        label={t(gameButton.labelKey)}
        onPress={() => completeAction.run('game')}
      />
      <Button
        variant="secondary"
        label={t(hasAccount ? 'signOutAndContinue' : 'continueOnDevice')}
        onPress={() => completeAction.run('device')}
      />
    </>
  );
}
