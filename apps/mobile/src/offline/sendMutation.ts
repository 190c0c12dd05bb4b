import type { ApiClient } from '@/api/client';
import { RequestError } from '@/api/errors';
import type { PhotoFileStore } from '@/device';

import type { Mutation, PendingPhoto } from './types';

function createPhotoForm(photo: PendingPhoto, photoFiles: PhotoFileStore): FormData {
  const file = photoFiles.getFormFile(photo.fileName);
  if (!file) throw new RequestError(400, 'missing_file', 'This photo is no longer on your phone.');
  const form = new FormData();
  form.append('id', photo.id);
  // React Native's FormData also takes `{ uri, name, type }`, which the DOM types lack.
  form.append('file', file as Blob);
  return form;
}

/** Every request here is idempotent, so a mutation may be sent any number of times. */
export function sendMutation(
  api: ApiClient,
  photoFiles: PhotoFileStore,
  mutation: Mutation,
): Promise<unknown> {
  switch (mutation.type) {
    case 'addCafe':
      return api.post('/cafes', { body: mutation.cafe });
    case 'saveCafe':
      return api.put('/saved-cafes/{cafeId}', {
        path: { cafeId: mutation.cafe.id },
        body: { state: mutation.state },
      });
    case 'setCafeNote':
      return api.patch('/saved-cafes/{cafeId}', {
        path: { cafeId: mutation.cafeId },
        body: { note: mutation.note },
      });
    case 'unsaveCafe':
      return api.delete('/saved-cafes/{cafeId}', { path: { cafeId: mutation.cafeId } });
    case 'createVisit':
      return api.post('/visits', {
        body: { ...mutation.fields, id: mutation.visitId, cafeId: mutation.cafe.id },
      });
    case 'updateVisit':
      return api.patch('/visits/{id}', { path: { id: mutation.visitId }, body: mutation.changes });
    case 'deleteVisit':
      return api.delete('/visits/{id}', { path: { id: mutation.visitId } });
    case 'addPhoto':
      return api.post('/visits/{id}/photos', {
        path: { id: mutation.visitId },
        body: createPhotoForm(mutation.photo, photoFiles),
      });
    case 'deletePhoto':
      return api.delete('/visits/{id}/photos/{photoId}', {
        path: { id: mutation.visitId, photoId: mutation.photoId },
      });
    case 'setFollow': {
      const options = { path: { profileId: mutation.profile.id } };
      return mutation.isFollowing
        ? api.put('/follows/{profileId}', options)
        : api.delete('/follows/{profileId}', options);
    }
    case 'setFollower': {
      const options = { path: { profileId: mutation.profile.id } };
      return mutation.isApproved
        ? api.put('/followers/{profileId}', options)
        : api.delete('/followers/{profileId}', options);
    }
    case 'setBlock': {
      const options = { path: { profileId: mutation.profile.id } };
      return mutation.isBlocked
        ? api.put('/blocks/{profileId}', options)
        : api.delete('/blocks/{profileId}', options);
    }
    case 'setLike': {
      const options = { path: { id: mutation.visitId } };
      return mutation.isLiked
        ? api.put('/visits/{id}/like', options)
        : api.delete('/visits/{id}/like', options);
    }
    case 'addComment':
      return api.post('/visits/{id}/comments', {
        path: { id: mutation.visitId },
        body: { id: mutation.commentId, text: mutation.text },
      });
    case 'deleteComment':
      return api.delete('/comments/{id}', { path: { id: mutation.commentId } });
    case 'report':
      return api.post('/reports', { body: mutation.report });
  }
}
