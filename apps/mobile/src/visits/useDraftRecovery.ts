import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useVisitDraftStore } from '@/stores/visitDraftStore';

/** Reopens the visit form that was open when the app was killed, unless a link started the app. */
export function useDraftRecovery(): void {
  const [launchPath] = useState(usePathname());
  const takeOpenFormPath = useVisitDraftStore((state) => state.takeOpenFormPath);

  useEffect(() => {
    const formPath = launchPath === '/' ? takeOpenFormPath() : null;
    if (formPath) router.push(formPath);
  }, [launchPath, takeOpenFormPath]);
}
