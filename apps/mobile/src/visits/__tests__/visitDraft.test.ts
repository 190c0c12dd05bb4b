import { buildPendingPhoto, buildVisit, buildVisitFields } from '@/testing/builders';

import {
  buildPhotoMutations,
  buildUpdateMutations,
  createDraft,
  hasDraftChanges,
} from '../visitDraft';
import { toFormValues } from '../visitForm';

describe('hasDraftChanges', () => {
  it.each([
    ['an edit that was undone', { edits: { cupScore: 4 } }, false],
    ['a photo that is being added', { isAwaitingPhotos: true }, true],
    ['an edit', { edits: { cupScore: 5 } }, true],
    ['an added photo', { addedPhotos: [buildPendingPhoto()] }, true],
    ['a removed photo', { removedPhotoIds: ['photo-1'] }, true],
  ])('classifies %s', (_name, content, expected) => {
    const original = toFormValues(buildVisitFields({ cupScore: 4 }));

    expect(hasDraftChanges({ ...createDraft(), ...content }, original)).toBe(expected);
  });
});

describe('buildUpdateMutations', () => {
  it('queues nothing for unchanged fields', () => {
    expect(buildUpdateMutations(buildVisit(), buildVisitFields())).toEqual([]);
  });
});

describe('buildPhotoMutations', () => {
  it('deletes before it adds', () => {
    const draft = {
      ...createDraft(),
      addedPhotos: [buildPendingPhoto()],
      removedPhotoIds: ['old'],
    };

    const types = buildPhotoMutations(draft, 'visit-1').map((mutation) => mutation.type);

    expect(types).toEqual(['deletePhoto', 'addPhoto']);
  });
});
