import type { Selections } from '@/imports/selections';

import { createAccountStore } from './createAccountStore';

interface ImportState {
  importId: string | null;
  selections: Selections;
  startImport: (importId: string) => void;
  closeImport: () => void;
  updateSelections: (changes: Selections) => void;
}

/** The import under review. It is persisted, so that leaving the screen loses no choice. */
export const useImportStore = createAccountStore<ImportState>('import', (set) => ({
  importId: null,
  selections: {},
  startImport: (importId) => set({ importId, selections: {} }),
  closeImport: () => set({ importId: null, selections: {} }),
  updateSelections: (changes) =>
    set(({ selections }) => ({ selections: { ...selections, ...changes } })),
}));
