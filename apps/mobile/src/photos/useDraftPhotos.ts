import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount } from '@/auth/useAccount';
import { useDevice } from '@/device';
import type { LocalPhoto } from '@/offline/types';
import { listDraftPhotos, type VisitDraft } from '@/visits/visitDraft';
import { MAX_PHOTO_COUNT } from '@/visits/visitForm';

export type DraftPhotos = ReturnType<typeof useDraftPhotos>;

/** Adds photos to a visit's draft and removes them, together with their files. */
export function useDraftPhotos(
  draft: VisitDraft,
  setDraft: (update: (draft: VisitDraft) => VisitDraft) => void,
  visitPhotos: LocalPhoto[],
) {
  const { camera, photoFiles } = useDevice();
  const { releasePhotoFiles } = useAccount().localData;
  const isMountedRef = useRef(false);
  const [error, setError] = useState<string | null>(null);
  const photos = listDraftPhotos(draft, visitPhotos);
  const remainingCount = Math.max(0, MAX_PHOTO_COUNT - photos.length);

  function showPhotoError() {
    setError('That photo couldn’t be added. Try again, or choose another.');
  }

  async function storePhoto(uri: string) {
    const id = randomUUID();
    const fileName = `${id}.jpg`;
    const photo = { id, fileName, ...(await photoFiles.save(uri, fileName)) };
    if (isMountedRef.current) {
      setDraft((current) => ({ ...current, addedPhotos: [...current.addedPhotos, photo] }));
    } else {
      releasePhotoFiles([fileName]);
    }
  }

  async function storePhotos(uris: string[]) {
    // One at a time, because a decoded camera photo takes tens of megabytes.
    for (const uri of uris.slice(0, remainingCount)) await storePhoto(uri).catch(showPhotoError);
    // Older Android pickers ignore the selection limit.
    if (uris.length > remainingCount) setError(`A visit can have up to ${MAX_PHOTO_COUNT} photos.`);
  }

  function receivePhotos(selection: Promise<string[]>) {
    void selection
      .then(storePhotos)
      .catch(showPhotoError)
      .finally(() => setDraft((current) => ({ ...current, isAwaitingPhotos: false })));
  }

  function requestPhotos(selection: Promise<string[]>) {
    setError(null);
    setDraft((current) => ({ ...current, isAwaitingPhotos: true }));
    receivePhotos(selection);
  }

  const recoverInterruptedPhotos = useEffectEvent(() => {
    if (draft.isAwaitingPhotos) receivePhotos(camera.getPendingPhotos());
  });
  useEffect(() => {
    isMountedRef.current = true;
    recoverInterruptedPhotos();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function removePhoto(photoId: string) {
    const addedPhoto = draft.addedPhotos.find((photo) => photo.id === photoId);
    setDraft((current) =>
      addedPhoto
        ? { ...current, addedPhotos: current.addedPhotos.filter((photo) => photo !== addedPhoto) }
        : { ...current, removedPhotoIds: [...current.removedPhotoIds, photoId] },
    );
    if (addedPhoto) releasePhotoFiles([addedPhoto.fileName]);
  }

  return {
    photos,
    remainingCount,
    isAwaitingPhotos: draft.isAwaitingPhotos,
    error,
    takePhoto: () => requestPhotos(camera.takePhoto()),
    pickPhotos: () => requestPhotos(camera.pickPhotos(remainingCount)),
    removePhoto,
  };
}
