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
      return api.put('/saved-cafes/{cafe_id}', {
        path: { cafe_id: mutation.cafe.id },
        body: { state: mutation.state },
      });
    case 'setCafeNote':
      return api.patch('/saved-cafes/{cafe_id}', {
        path: { cafe_id: mutation.cafeId },
        body: { note: mutation.note },
      });
    case 'unsaveCafe':
      return api.delete('/saved-cafes/{cafe_id}', { path: { cafe_id: mutation.cafeId } });
    case 'createVisit':
      return api.post('/visits', {
        body: { ...mutation.fields, id: mutation.visitId, cafeId: mutation.cafe.id },
      });
    case 'updateVisit':
      return api.patch('/visits/{visit_id}', {
        path: { visit_id: mutation.visitId },
        body: mutation.changes,
      });
    case 'deleteVisit':
      return api.delete('/visits/{visit_id}', { path: { visit_id: mutation.visitId } });
    case 'addPhoto':
      return api.post('/visits/{visit_id}/photos', {
        path: { visit_id: mutation.visitId },
        body: createPhotoForm(mutation.photo, photoFiles),
      });
    case 'deletePhoto':
      return api.delete('/visits/{visit_id}/photos/{photo_id}', {
        path: { visit_id: mutation.visitId, photo_id: mutation.photoId },
      });
    case 'setFollow': {
      const options = { path: { profile_id: mutation.profile.id } };
      return mutation.isFollowing
        ? api.put('/follows/{profile_id}', options)
        : api.delete('/follows/{profile_id}', options);
    }
    case 'setFollower': {
      const options = { path: { profile_id: mutation.profile.id } };
      return mutation.isApproved
        ? api.put('/followers/{profile_id}', options)
        : api.delete('/followers/{profile_id}', options);
    }
    case 'setBlock': {
      const options = { path: { profile_id: mutation.profile.id } };
      return mutation.isBlocked
        ? api.put('/blocks/{profile_id}', options)
        : api.delete('/blocks/{profile_id}', options);
    }
    case 'setLike': {
      const options = { path: { visit_id: mutation.visitId } };
      return mutation.isLiked
        ? api.put('/visits/{visit_id}/like', options)
        : api.delete('/visits/{visit_id}/like', options);
    }
    case 'addComment':
      return api.post('/visits/{visit_id}/comments', {
        path: { visit_id: mutation.visitId },
        body: { id: mutation.commentId, text: mutation.text },
      });
    case 'deleteComment':
      return api.delete('/comments/{comment_id}', { path: { comment_id: mutation.commentId } });
    case 'report':
      return api.post('/reports', { body: mutation.report });
  }
}
