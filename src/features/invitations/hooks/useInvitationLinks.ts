import { useTranslation } from 'react-i18next';
import {
  isInvitationUrl,
  parseInvitationUrl,
} from '../../../../common/invitations';
import { useAppLinks } from '../../../shared/hooks/useAppLinks';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';

/** Stores each opened invitation link as the pending invitation. */
export function useInvitationLinks(isSetupOpen: boolean): void {
  const { t } = useTranslation('invitations');
  const { invitationStore } = useServices();
  const showToast = useToast();

  const storeAction = useAsyncAction(async (url: string) => {
    const pendingInvitation = parseInvitationUrl(url);
    if (pendingInvitation) {
      await invitationStore.saveState({ pendingInvitation, wasOffered: false });
      if (isSetupOpen) {
        showToast(t('saved'), 'info');
      }
    } else if (isInvitationUrl(url)) {
      showToast(t('incompleteLink'), 'error');
    }
  });
  useAppLinks(storeAction.run);
}
