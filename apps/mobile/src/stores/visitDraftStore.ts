import type { VisitDraft } from '@/visits/visitDraft';

import { createAccountStore } from './createAccountStore';

export type VisitFormPath = `/cafes/${string}/log-visit` | `/visits/${string}/edit`;

interface VisitDraftState {
  drafts: Partial<Record<VisitFormPath, VisitDraft>>;
  /** Set at launch only if the app was killed in a form, because closing a form clears it. */
  openFormPath: VisitFormPath | null;
  getDraft: (path: VisitFormPath) => VisitDraft | undefined;
  storeDraft: (path: VisitFormPath, draft: VisitDraft) => void;
  removeDraft: (path: VisitFormPath) => void;
  /** Returns `openFormPath` and clears it. */
  takeOpenFormPath: () => VisitFormPath | null;
}

export const useVisitDraftStore = createAccountStore<VisitDraftState>(
  'visitDrafts',
  (set, get) => ({
    drafts: {},
    openFormPath: null,
    getDraft: (path) => get().drafts[path],
    storeDraft(path, draft) {
      set({ drafts: { ...get().drafts, [path]: draft }, openFormPath: path });
    },
    removeDraft(path) {
      set({ drafts: { ...get().drafts, [path]: undefined }, openFormPath: null });
    },
    takeOpenFormPath() {
      const { openFormPath } = get();
      set({ openFormPath: null });
      return openFormPath;
    },
  }),
);
