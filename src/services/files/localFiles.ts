import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, SharedFile } from './types';

const SHARE_DIRECTORY_NAME = 'shared-files';
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#]/g;

export function readFileBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Adds `file` as the part named "file". `expo/fetch` takes a `File`, and rejects React Native's `{uri}` parts. */
export async function appendFile(formData: FormData, file: PickedFile): Promise<void> {
  formData.append('file', new File(file.uri));
}

/** Opens the share sheet, from which the user previews, saves or sends the file. */
export async function shareFile({ fileName, mime, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName.replace(RESERVED_CHARACTERS, '_'));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
}

/** Deletes the copies made by `shareFile`, which the receiving app may still be reading when the sheet closes. */
export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
