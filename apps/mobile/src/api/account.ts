import { useMutation } from '@tanstack/react-query';

import { useSignOut } from '@/auth/hooks';

import { useApi } from './useApi';

export function useDeleteAccount({ onDeleted }: { onDeleted: () => void }) {
  const api = useApi();
  const signOut = useSignOut();
  return useMutation({
    mutationFn: (handle: string) => api.delete('/me', { query: { handle } }),
    onSuccess: () => {
      signOut();
      onDeleted();
    },
  });
}
