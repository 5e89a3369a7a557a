import { useTranslation } from 'react-i18next';
import { resolveRequirement } from '../../../services/permissions/resolveRequirement';
import { Button } from '../../../shared/components/Button';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import type { PermissionStep } from '../utils/onboardingSteps';

interface PermissionButtonProps {
  step: PermissionStep;
  /** Called after the system prompt, whatever the answer. */
  onAnswered(): void;
}

export function PermissionButton({ step, onAnswered }: PermissionButtonProps) {
  const { t } = useTranslation(['onboarding', 'permissions']);
  const services = useServices();
  const requestAction = useAsyncAction(async () => {
    await resolveRequirement(services, { name: step, status: 'denied' });
    onAnswered();
  });

  return (
    <Button
      // Apple's guidelines reserve "Allow" for the system prompt.
      label={
        services.permissions.operatingSystem === 'ios'
          ? t('continue')
          : t(`permissions:requirements.${step}.request`)
      }
      isLoading={requestAction.isPending}
      onPress={requestAction.run}
    />
  );
}
