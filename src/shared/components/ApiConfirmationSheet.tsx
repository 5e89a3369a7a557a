import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { useInlineApiAction } from '../hooks/useApiAction';
import {
  useRefetchOnMount,
  type RefetchableQuery,
} from '../hooks/useRefetchOnMount';
import { BottomSheet } from './BottomSheet';
import { Confirmation } from './ConfirmationSheet';
import { ServerQueryView } from './ServerQueryView';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface ApiConfirmationSheetProps {
  /** The data that the request acts on. It is refetched before `message` is shown. */
  query: RefetchableQuery;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Confirms a destructive request against current data. It is visible while mounted. */
export function ApiConfirmationSheet({
  query,
  title,
  onConfirm,
  onClose,
  ...confirmationProps
}: ApiConfirmationSheetProps) {
  const refetchQuery = useRefetchOnMount(query);
  const confirmAction = useInlineApiAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <ServerQueryView
        isCompact
        query={refetchQuery}
        skeleton={
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={sizes.button} />
            <SkeletonBlock height={sizes.button} borderRadius={radii.full} />
            <SkeletonBlock height={sizes.button} borderRadius={radii.full} />
          </Skeleton>
        }
      >
        {() => (
          <Confirmation
            {...confirmationProps}
            isPending={confirmAction.isPending}
            errorMessage={confirmAction.errorMessage}
            onConfirm={confirmAction.run}
            onClose={onClose}
          />
        )}
      </ServerQueryView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
