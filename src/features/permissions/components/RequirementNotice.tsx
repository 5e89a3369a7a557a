import type { Requirement } from '../../../services/permissions/requirements';
import { resolveRequirement } from '../../../services/permissions/resolveRequirement';
import { Notice } from '../../../shared/components/Notice';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useRequirementContent } from '../hooks/useRequirementContent';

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
