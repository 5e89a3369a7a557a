import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useIsRecording } from '../../../shared/hooks/useIsRecording';
import { useServices } from '../../../shared/hooks/useServices';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { logRejection } from '../../../shared/utils/logError';
import { useInvitationLinks } from '../hooks/useInvitationLinks';
import { useIsSetupOpen } from '../hooks/useIsSetupOpen';

/** Opens the pending invitation: once to say what it needs, and again when the driver can answer it. */
export function InvitationPrompt() {
  const { invitationStore } = useServices();
  const navigation = useAppNavigation();
  const { pendingInvitation, wasOffered } = useStore(invitationStore);
  const canAnswer = useServerAccess() === 'ready';
  const isRecording = useIsRecording();
  const isSetupOpen = useIsSetupOpen();
  const shouldOpen = !isRecording && !isSetupOpen && (canAnswer || !wasOffered);

  useInvitationLinks(isSetupOpen);
  useEffect(() => {
    if (pendingInvitation && shouldOpen) {
      navigation.navigate('Invitation', pendingInvitation, { pop: true });
      logRejection(
        'Marking the invitation as shown',
        invitationStore.saveState(
          canAnswer ? { pendingInvitation: null } : { wasOffered: true },
        ),
      );
    }
  }, [canAnswer, invitationStore, navigation, pendingInvitation, shouldOpen]);

  return null;
}
