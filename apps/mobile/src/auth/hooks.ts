import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSession } from './SessionProvider';
import { isOnboarded } from './useAccount';

export type SessionStatus = 'signedOut' | 'onboarding' | 'signedIn';

export function useSessionStatus(): SessionStatus {
  const me = useStore(useSession().store, (state) => state.me);
  if (!me) return 'signedOut';
  return isOnboarded(me) ? 'signedIn' : 'onboarding';
}

/** Whether the server, rather than the member, ended the last sign-in. */
export function useIsSessionExpired(): boolean {
  return useStore(useSession().store, (state) => state.isExpired);
}

export function useRequestCode() {
  return useMutation({ mutationFn: useSession().requestCode });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: useSession().verifyCode });
}

export function useUpdateMe() {
  return useMutation({ mutationFn: useSession().updateMe });
}

/** The returned function works offline and deletes all that the phone holds of the account. */
export function useSignOut(): () => void {
  return useSession().signOut;
}
