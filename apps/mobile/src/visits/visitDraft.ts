import type { LocalPhoto, LocalVisit, Mutation, PendingPhoto, VisitFields } from '@/offline/types';

import type { VisitFormValues } from './visitForm';

export interface VisitDraft {
  /** Of an existing visit, only the touched fields, so that another device's other edits stay. */
  edits: Partial<VisitFormValues>;
  /** The draft owns these files until it is saved. */
  addedPhotos: PendingPhoto[];
  removedPhotoIds: string[];
  /** True from opening the camera or the picker until its photos are in `addedPhotos`. */
  isAwaitingPhotos: boolean;
}

export function createDraft(edits: VisitDraft['edits'] = {}): VisitDraft {
  return { edits, addedPhotos: [], removedPhotoIds: [], isAwaitingPhotos: false };
}

/** Returns the entries of `values` that differ from `original`. */
function pickChanges<Values extends object>(
  original: Values,
  values: Partial<Values>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== original[key]) changes[key] = values[key];
  }
  return changes;
}

export function hasDraftChanges(draft: VisitDraft, original: VisitFormValues): boolean {
  const editCount = Object.keys(pickChanges(original, draft.edits)).length;
  const changeCount = editCount + draft.addedPhotos.length + draft.removedPhotoIds.length;
  return changeCount > 0 || draft.isAwaitingPhotos;
}

/** Returns the photos that the visit will have once `draft` is saved. */
export function listDraftPhotos(draft: VisitDraft, visitPhotos: LocalPhoto[]): LocalPhoto[] {
  // While the saved form closes, the added photos are in `visitPhotos` too.
  const excludedIds = [...draft.removedPhotoIds, ...draft.addedPhotos.map((photo) => photo.id)];
  return [...visitPhotos.filter((photo) => !excludedIds.includes(photo.id)), ...draft.addedPhotos];
}

export function buildUpdateMutations(visit: LocalVisit, fields: VisitFields): Mutation[] {
  const changes = pickChanges<VisitFields>(visit, fields);
  const hasChanges = Object.keys(changes).length > 0;
  return hasChanges ? [{ type: 'updateVisit', visitId: visit.id, changes }] : [];
}

/** Deletions come first, because they make room under the photo limit. */
export function buildPhotoMutations(draft: VisitDraft, visitId: string): Mutation[] {
  return [
    ...draft.removedPhotoIds.map((photoId): Mutation => ({
      type: 'deletePhoto',
      visitId,
      photoId,
    })),
    ...draft.addedPhotos.map((photo): Mutation => ({ type: 'addPhoto', visitId, photo })),
  ];
}
