import type { PickedDocument, RemoteFile } from '@/device';

function pickFiles(attributes: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function pickPhotos(maxCount: number): Promise<string[]> {
  const files = await pickFiles({ accept: 'image/*', multiple: maxCount > 1 });
  return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
}

export async function pickDocument(): Promise<PickedDocument | null> {
  const [file] = await pickFiles({});
  return file ? { name: file.name, sizeBytes: file.size, file } : null;
}

export function saveDownload(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export async function saveRemoteFile({ url, headers, fileName }: RemoteFile): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  saveDownload(URL.createObjectURL(await response.blob()), fileName);
}
