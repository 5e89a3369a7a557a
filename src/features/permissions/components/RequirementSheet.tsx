import type { Requirement } from '../../../services/permissions/requirements';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useRequirementContent } from '../hooks/useRequirementContent';

export interface RequirementSheetProps {
  /** Null hides the sheet. */
  requirement: Requirement | null;
  onResolve(requirement: Requirement): void;
  onClose(): void;
}

function VisibleRequirementSheet({
  requirement,
  onResolve,
  onClose,
}: RequirementSheetProps & { requirement: Requirement }) {
  const { title, message, actionLabel } = useRequirementContent(requirement);
  return (
    <ConfirmationSheet
      isVisible
      isDestructive={false}
      title={title}
      message={message}
      confirmLabel={actionLabel}
      onConfirm={() => onResolve(requirement)}
      onClose={onClose}
    />
  );
}

export function RequirementSheet({
  requirement,
  ...handlers
}: RequirementSheetProps) {
  return (
    requirement && (
      <VisibleRequirementSheet requirement={requirement} {...handlers} />
    )
  );
}
