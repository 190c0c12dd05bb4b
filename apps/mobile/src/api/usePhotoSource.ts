import type { ImageSource } from 'expo-image';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/useAccount';
import { useDevice } from '@/device';
import { isPendingPhoto, type LocalPhoto } from '@/offline/types';

import { getAuthorizationHeaders } from './transport';

export type PhotoSize = 'thumbnail' | 'full';

interface PhotoSource {
  /** Null until the access token has been read from the keychain. */
  source: ImageSource | null;
  /** Renews an expired access token, which changes `source` and so reloads the image. */
  onError: () => void;
}

export function usePhotoSource(photo: LocalPhoto, size: PhotoSize): PhotoSource {
  const { apiUrl, photoFiles } = useDevice();
  const { credentials } = useAccount();
  const accessToken = useStore(credentials.store, (state) => state.tokens?.accessToken);
  const onError = credentials.checkAccessToken;

  if (isPendingPhoto(photo)) return { source: { uri: photoFiles.getUri(photo.fileName) }, onError };
  if (!accessToken) return { source: null, onError };

  const uri = `${apiUrl}/photos/${photo.storageKey}${size === 'thumbnail' ? '/thumbnail' : ''}`;
  return { source: { uri, cacheKey: uri, headers: getAuthorizationHeaders(accessToken) }, onError };
}
