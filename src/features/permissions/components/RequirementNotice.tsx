import { Notice } from '../../../shared/components/Notice';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useRequirementContent } from '../hooks/useRequirementContent';
import { resolveRequirement } from '../services/resolveRequirement';
import type { Requirement } from '../utils/requirements';

interface RequirementNoticeProps {
  requirement: Requirement;
}

export function RequirementNotice({ requirement }: RequirementNoticeProps) {
  const services = useServices();
  const { actionLabel, ...content } = useRequirementContent(requirement);
  const resolveAction = useAsyncAction(() =>
    resolveRequirement(services, requirement),
  );

  return (
    <Notice
      {...content}
      action={{
        label: actionLabel,
        isLoading: resolveAction.isPending,
        onPress: resolveAction.run,
      }}
    />
  );
}
