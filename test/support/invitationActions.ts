import { getInvitationPath, type Invitation } from '../../common/invitations';
import { runInAsyncAct } from './actScope';
import type { TestPlatform } from './createTestPlatform';

export function createInvitationUrl(invitation: Invitation): string {
  return `https://hexmile.test/${getInvitationPath(invitation)}`;
}

export function openUrl(platform: TestPlatform, url: string): Promise<void> {
  return runInAsyncAct(async () => platform.appLinks.openUrl(url));
}

export function openInvitation(
  platform: TestPlatform,
  invitation: Invitation,
): Promise<void> {
  return openUrl(platform, createInvitationUrl(invitation));
}

/** Returns the link at the end of the last shared text. */
export function getSharedUrl(platform: TestPlatform): string {
  return platform.shareSheet.sharedTexts.at(-1)!.split(' ').at(-1)!;
}
