import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { RemoteFile } from '../types';
import { prepareSharedFile } from './cachedFiles';

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function shareView(view: View, baseName: string): Promise<void> {
  // The library's temporary file has a random name, which the recipient would see.
  const image = await captureRef({ current: view }, { format: 'png', result: 'base64' });
  const file = prepareSharedFile(`${baseName}.png`);
  file.write(image, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png' });
}

export async function shareRemoteFile({ url, headers, fileName, mimeType }: RemoteFile) {
  const destination = prepareSharedFile(fileName);
  const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
