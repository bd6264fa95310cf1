import type { PickedFile, SharedFile } from './types';

/** The object URL of the last download. The browser may read it after `shareFile` has returned. */
let downloadUrl: string | undefined;

export async function readFileBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** Adds `file` as the part named "file". */
export async function appendFile(formData: FormData, file: PickedFile): Promise<void> {
  formData.append('file', await (await fetch(file.uri)).blob(), file.fileName);
}

/** Downloads the file. */
export async function shareFile({ fileName, mime, content }: SharedFile): Promise<void> {
  deleteSharedFiles();
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  downloadUrl = URL.createObjectURL(new Blob([part], { type: mime }));
  const link = document.createElement('a');
  link.href = downloadUrl;
  link.download = fileName;
  link.click();
}

/** Releases the copy made by `shareFile`. */
export function deleteSharedFiles(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
}
