import { useEffect, useState } from 'react';

import { useAccount } from '@/auth/useAccount';
import { useDiscardConfirmation } from '@/components/ui';
import { useVisitDraftStore, type VisitFormPath } from '@/stores/visitDraftStore';

import { hasDraftChanges, type VisitDraft } from './visitDraft';
import type { VisitFormValues } from './visitForm';

interface VisitDraftOptions {
  path: VisitFormPath;
  original: VisitFormValues;
  emptyDraft: VisitDraft;
  discardTitle: string;
}

/** A form's draft: stored on every change, restored on mount, and discarded only on confirmation. */
export function useVisitDraft({ path, original, emptyDraft, discardTitle }: VisitDraftOptions) {
  const { releasePhotoFiles } = useAccount().localData;
  const getDraft = useVisitDraftStore((state) => state.getDraft);
  const storeDraft = useVisitDraftStore((state) => state.storeDraft);
  const removeDraft = useVisitDraftStore((state) => state.removeDraft);
  const [restoredDraft] = useState(() => getDraft(path));
  const [draft, setDraft] = useState(restoredDraft ?? emptyDraft);
  const hasChanges = hasDraftChanges(draft, original);

  useEffect(() => {
    if (hasChanges) storeDraft(path, draft);
    else removeDraft(path);
  }, [draft, hasChanges, path, removeDraft, storeDraft]);

  const { skipConfirmation } = useDiscardConfirmation(hasChanges, {
    title: discardTitle,
    onDiscard: () => {
      removeDraft(path);
      releasePhotoFiles(draft.addedPhotos.map((photo) => photo.fileName));
    },
  });

  /** Call once the queue holds the draft's content and owns its photo files. */
  function releaseDraft() {
    removeDraft(path);
    skipConfirmation();
  }

  return { draft, setDraft, isRestored: restoredDraft !== undefined, releaseDraft };
}
