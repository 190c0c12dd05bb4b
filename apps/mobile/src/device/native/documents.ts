import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from '../types';

/** Accepts every type, because providers label CSV and GeoJSON files inconsistently. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const { uri, name, size, mimeType } = asset;
  // Android refuses to upload a form part that has no type.
  const file = { uri, name, type: mimeType ?? 'application/octet-stream' };
  return { name, sizeBytes: size ?? null, file };
}
