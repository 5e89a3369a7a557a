import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import {
  isStepApplicable,
  listSteps,
  type OnboardingStep,
} from '../utils/onboardingSteps';

export type StepDirection = 'forward' | 'backward';

/** Holds the current step. Android's back button returns to the previous one. */
export function useOnboardingSteps() {
  const { backButton, permissions, permissionStore } = useServices();
  const isFocused = useIsFocused();
  const steps = useMemo(
    () => listSteps(permissions.operatingSystem),
    [permissions],
  );
  const [step, setStep] = useState<OnboardingStep>('automaticRecording');
  const [entryDirection, setEntryDirection] =
    useState<StepDirection>('forward');
  const stepIndex = steps.indexOf(step);

  const changeStep = useCallback(
    (direction: StepDirection) => {
      const candidates =
        direction === 'forward'
          ? steps.slice(stepIndex + 1)
          : steps.slice(0, stepIndex).reverse();
      const { statuses } = permissionStore.getState();
      const targetStep = candidates.find(candidate =>
        isStepApplicable(candidate, statuses),
      );
      if (targetStep) {
        setStep(targetStep);
        setEntryDirection(direction);
      }
    },
    [permissionStore, stepIndex, steps],
  );

  useEffect(() => {
    if (isFocused && stepIndex > 0) {
      return backButton.intercept(() => changeStep('backward'));
    }
  }, [backButton, changeStep, isFocused, stepIndex]);

  return {
    step,
    stepIndex,
    stepCount: steps.length,
    entryDirection,
    changeStep,
  };
}
