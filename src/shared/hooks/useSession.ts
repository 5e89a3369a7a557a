import { useStore } from 'zustand';
import type { Account, Profile } from '../../../common/api';
import { getSessionStatus, type SessionStatus } from '../../store/sessionStore';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export type ServerAccess = SessionStatus | 'deviceOnly';

/** Returns the stored account, also offline, in device-only mode and after the session expired. */
export function useAccount(): Account | null {
  return useStore(useServices().sessionStore, state => state.account);
}

export function useProfile(): Profile | null {
  return useAccount()?.profile ?? null;
}

/** Returns whether strangers see the driver. It is `unknown` after a change without a response. */
export function useVisibility(): 'public' | 'hidden' | 'unknown' {
  return useStore(useServices().sessionStore, state => {
    if (state.isVisibilityUnconfirmed) {
      return 'unknown';
    }
    return state.account?.profile?.hidePublic ? 'hidden' : 'public';
  });
}

export function useSessionStatus(): SessionStatus {
  return useStore(useServices().sessionStore, getSessionStatus);
}

/** Returns `ready` if the game's routes can be used, and otherwise the reason why not. */
export function useServerAccess(): ServerAccess {
  const isDeviceOnly = useSettings(settings => settings.deviceOnly);
  const sessionStatus = useSessionStatus();
  return isDeviceOnly ? 'deviceOnly' : sessionStatus;
}

/** Returns the address for which this phone last requested a sign-in link. */
export function useSignInEmail(): string | null {
  return useStore(useServices().sessionStore, state => state.signInEmail);
}

export function useSignOut(): () => Promise<void> {
  return useServices().session.signOut;
}
