import { Directory, File, Paths } from 'expo-file-system';

const SHARED_DIRECTORY_NAME = 'shared';
/** expo-document-picker and expo-image-picker copy the user's files into these. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

/** The file must outlive the share sheet, because on Android the recipient reads it later. */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteCachedFiles(): void {
  for (const name of [SHARED_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
