import { createContext, use } from 'react';

import type { Me } from '@/api/types';

import type { Account } from './account';

export type OnboardedMe = Me & { displayName: string; handle: string };

export const AccountContext = createContext<{ account: Account; me: OnboardedMe } | null>(null);

export function isOnboarded(me: Me): me is OnboardedMe {
  return me.displayName !== null && me.handle !== null;
}

function useAccountContext() {
  const context = use(AccountContext);
  if (!context) throw new Error('Account hooks must be called inside an AccountProvider.');
  return context;
}

export function useAccount(): Account {
  return useAccountContext().account;
}

/** The signed-in member's profile, also while offline. */
export function useMe(): OnboardedMe {
  return useAccountContext().me;
}
